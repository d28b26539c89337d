import { clamp } from "es-toolkit/math/clamp";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { openSheet } from "../../context/sheets";
import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { EmptyState, ScreenScrollView } from "../ui";
import { FocusDial } from "./FocusDial";
import { FocusIllustration } from "./FocusIllustration";
import { FocusSetup } from "./FocusSetup";
import { TimerStatus } from "./TimerStatus";

const MIN_DIAL_SIZE = 150;
const MAX_DIAL_SIZE = 420;
/** The height of everything on the screen except the dial. */
const CONTROLS_HEIGHT = 500;
const LARGE_TEXT_CONTROLS_HEIGHT = 630;

export function FocusContent({ page, controller }) {
  const { timer, project } = page;
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { contentWidth, hasLargeText } = usePageLayout();
  const controlsHeight = hasLargeText ? LARGE_TEXT_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
  const freeHeight = height - insets.top - insets.bottom - controlsHeight;
  const dialSize = clamp(
    Math.min(freeHeight, contentWidth - spacing.hero),
    MIN_DIAL_SIZE,
    MAX_DIAL_SIZE,
  );

  if (!timer && !project) {
    return (
      <ScreenScrollView>
        <EmptyState
          action={{ label: "Plant a seed", icon: Plus, onPress: () => openSheet("projectForm") }}
          illustration={<FocusIllustration />}
          message="Each minute gives a project one point."
          title="Focus needs a tree to grow"
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <FocusDial project={project} size={dialSize} timer={timer} />
      {timer ? <TimerStatus page={page} /> : <FocusSetup controller={controller} page={page} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingBottom: spacing.xs, paddingTop: spacing.xs },
});
