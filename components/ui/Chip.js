import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { Icon } from "./Icon";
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
  return (
    <Touchable
      aria-checked={isSelected}
      label={accessibilityLabel}
      role={isSelected === undefined ? "button" : "radio"}
      {...touchableProps}
      style={styles.target}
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
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    justifyContent: "center",
    maxWidth: 260,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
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
