import { memo } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

/** `options` is a list of `{value, label}`. */
export const SegmentedControl = memo(function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  const isGrid = usePageLayout().hasLargeText && options.length > 3;

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            aria-selected={isSelected}
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            role="tab"
            style={[styles.target, isGrid && styles.gridCell]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text color={isSelected ? "onPrimary" : "textSecondary"} variant="label">
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.raised,
    borderRadius: radius.md,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  target: { flexGrow: 1, minHeight: layout.touchTarget, padding: spacing.xs },
  gridCell: { flexBasis: "50%" },
  segment: {
    alignItems: "center",
    borderRadius: radius.sm,
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
