import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { TOAST_DURATION_MS, UNDO_DURATION_MS } from "../../constants/timing";
import { createThemedStyles } from "../../context/theme";
import { hideToast, useToastStore } from "../../context/toast";
import { motion, radius, shadows, spacing } from "../../design";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

/** Shows the message of the latest `showToast` call. */
export function Toast() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.action ? UNDO_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs.fast)}
      role="status"
      style={styles.toast}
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
    borderColor: colors.border,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
