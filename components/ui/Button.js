import { memo } from "react";
import { ActivityIndicator } from "react-native";

import { createThemedStyles, useColors } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CONTENT_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  danger: "danger",
  harvest: "onHarvestFill",
};

/** `leading` replaces `icon` with any element, such as a brand mark. */
export const Button = memo(function Button({
  label,
  icon,
  leading,
  variant = "primary",
  isLoading = false,
  isDisabled,
  onPress,
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const mark = icon ? <Icon color={color} icon={icon} /> : leading;

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled}
      label={label}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], leading && styles.wrapping, style]}
    >
      {isLoading ? <ActivityIndicator aria-label="Working" color={colors[color]} /> : mark}
      <Text align="center" color={color} style={styles.label} variant="bodyStrong">
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    borderRadius: radius.lg,
    flexDirection: "row",
    gap: spacing.sm,
    justifyContent: "center",
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // A label that needs two lines would push the mark to the edge, so the mark moves above it.
  wrapping: {
    alignContent: "center",
    flexWrap: "wrap",
    paddingVertical: spacing.md,
    rowGap: spacing.xs,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.raised, borderColor: colors.border, borderWidth: 1 },
  danger: { backgroundColor: colors.dangerSoft },
  harvest: { backgroundColor: colors.harvestFill },
}));
