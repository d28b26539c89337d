import Animated, { FadeIn } from "react-native-reanimated";

import { createThemedStyles } from "../../context/theme";
import { hideToast, setToastHeight, useToastStore } from "../../context/toast";
import { motion, radius, shadows, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

/** Shows the message of the latest `showToast` call at `position`, `{top}` or `{bottom}`. */
export function Toast({ position }) {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const { pagePadding } = usePageLayout();
  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs.fast)}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
      role="status"
      style={[styles.toast, position, { left: pagePadding, right: pagePadding }]}
    >
      <Text style={styles.message} variant="supporting">
        {toast.message}
      </Text>
      {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignItems: "center",
    backgroundColor: colors.raised,
    borderColor: colors.floatingBorder,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    position: "absolute",
  },
  message: { flex: 1, paddingVertical: 14 },
}));
