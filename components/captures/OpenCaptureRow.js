import Split from "lucide-react-native/icons/split";
import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { getCaptureTitle } from "../../domain/captures/captureText";
import { Card, IconButton, memoizeRow, SwipeRow } from "../ui";
import { CapturePreview } from "./CapturePreview";

const ACCESSIBILITY_ACTIONS = [
  { name: "convert", label: "Sort" },
  { name: "menu", label: "Open menu" },
];

export const OpenCaptureRow = memoizeRow(function OpenCaptureRow({ capture, actions }) {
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
});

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
