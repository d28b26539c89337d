import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Icon } from "./Icon";
import { Selectable } from "./Selectable";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** With `isSelected` set to a boolean, the chip is one choice of a group; otherwise a button. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  iconColor = "textSecondary",
  isSelected,
  ...touchableProps
}) {
  const styles = useStyles();
  const { hasLargeText, contentWidth } = usePageLayout();
  const isChoice = isSelected !== undefined;
  const Control = isChoice ? Selectable : Touchable;
  return (
    <Control
      aria-checked={isSelected}
      label={accessibilityLabel}
      role={isChoice ? "radio" : "button"}
      {...touchableProps}
      style={[styles.target, hasLargeText && { maxWidth: contentWidth }]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon color={isSelected ? "onPrimary" : iconColor} icon={icon} size={14} />}
        <Text
          color={isSelected ? "onPrimary" : "textSecondary"}
          numberOfLines={1}
          style={styles.label}
          variant="label"
        >
          {label}
        </Text>
      </View>
    </Control>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    justifyContent: "center",
    maxWidth: 260,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    alignItems: "center",
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    minHeight: 34,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
