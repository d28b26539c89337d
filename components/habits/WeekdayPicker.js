import { xor } from "es-toolkit/array/xor";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { formatWeekday, listWeekdays } from "../../domain/habits/habitSchedule";
import { Selectable, Text } from "../ui";

export function WeekdayPicker({ value, onChange }) {
  const styles = useStyles();
  const { firstWeekday } = useClock();

  return (
    <View aria-label="Days of the week" role="group" style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Selectable
            aria-checked={isSelected}
            key={weekday}
            label={formatWeekday(weekday, "EEEE")}
            onPress={() => onChange(xor(value, [weekday]).sort())}
            role="checkbox"
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              color={isSelected ? "onPrimary" : "textSecondary"}
              maxFontSizeMultiplier={1.5}
              variant="label"
            >
              {formatWeekday(weekday, "EEEEEE")}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: 5 },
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
