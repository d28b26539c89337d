import { View } from "react-native";

import { useServices } from "../../context/services";
import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `options` is a list of `{value, label}`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-selected={isSelected}
            key={option.value}
            label={option.label}
            onPress={() => selectOption(option)}
            role="tab"
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text color={isSelected ? "onPrimary" : "textSecondary"} variant="label">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.raised,
    borderRadius: radius.md,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  target: { flexGrow: 1, minHeight: layout.touchTarget, padding: spacing.xs },
  segment: {
    alignItems: "center",
    borderRadius: radius.sm,
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
