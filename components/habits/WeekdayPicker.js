import { xor } from "es-toolkit/array/xor";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { formatWeekday, listWeekdays } from "../../domain/habits/habitSchedule";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Selectable, Text } from "../ui";

const MIN_OUTSET = 6;

export function WeekdayPicker({ value, onChange }) {
  const styles = useStyles();
  const { firstWeekday } = useClock();
  const { contentWidth } = usePageLayout();
  // The targets touch each other and extend past the content. Padding aligns the days inside them to it.
  const outset = Math.max(MIN_OUTSET, (layout.minWeekRowWidth - contentWidth) / 2);

  return (
    <View
      aria-label="Days of the week"
      role="group"
      style={[styles.row, { marginHorizontal: -outset }]}
    >
      {listWeekdays(firstWeekday).map((weekday, index) => {
        const paddingRight = (outset * index) / 6;
        const isSelected = value.includes(weekday);
        return (
          <Selectable
            aria-checked={isSelected}
            key={weekday}
            label={formatWeekday(weekday, "EEEE")}
            onPress={() => onChange(xor(value, [weekday]).sort())}
            role="checkbox"
            style={[styles.target, { paddingLeft: outset - paddingRight, paddingRight }]}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                color={isSelected ? "onPrimary" : "textSecondary"}
                maxFontSizeMultiplier={1.5}
                variant="label"
              >
                {formatWeekday(weekday, "EEEEEE")}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  target: { width: `${100 / 7}%` },
  day: {
    alignItems: "center",
    backgroundColor: colors.raised,
    borderRadius: radius.md,
    flex: 1,
    justifyContent: "center",
    minHeight: layout.touchTarget,
  },
  selectedDay: { backgroundColor: colors.habit },
}));
