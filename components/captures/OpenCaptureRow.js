import { isEqual } from "es-toolkit/predicate/isEqual";
import Split from "lucide-react-native/icons/split";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { getCaptureTitle } from "../../domain/captures/captureText";
import { Card, IconButton, SwipeRow } from "../ui";
import { CapturePreview } from "./CapturePreview";

const ACCESSIBILITY_ACTIONS = [
  { name: "convert", label: "Sort" },
  { name: "menu", label: "Open menu" },
];

function OpenCaptureRowContent({ capture, actions }) {
  const openConversion = () => actions.openConversion(capture);
  const openMenu = () => actions.openMenu(capture);

  return (
    <SwipeRow icon={Split} label="Sort" onSwipe={openConversion} style={styles.row} tone="growth">
      <Card style={styles.card}>
        <CapturePreview
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          capture={capture}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "convert" ? openConversion() : openMenu()
          }
          onLongPress={openMenu}
          onPress={() => actions.openCapture(capture)}
        />
        <IconButton
          icon={Split}
          label={`Sort ${getCaptureTitle(capture)}`}
          onPress={openConversion}
          variant="plain"
        />
      </Card>
    </SwipeRow>
  );
}

// Each read returns new objects, so captures are compared by value.
export const OpenCaptureRow = memo(OpenCaptureRowContent, isEqual);

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  card: {
    alignItems: "center",
    flexDirection: "row",
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: 0,
  },
});
