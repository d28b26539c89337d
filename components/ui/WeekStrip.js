import { memo } from "react";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { layout, radius } from "../../design";
import { formatLocalDate, formatLongDate } from "../../domain/dateFormat";
import { listLocalDates } from "../../domain/dates";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

// Seven columns leave no room for larger text.
const MAX_FONT_SCALE = 1.35;

/** The seven days from `startDate`. */
export const WeekStrip = memo(function WeekStrip({ startDate, selectedDate, onSelect }) {
  const styles = useStyles();
  const { today } = useClock();

  return (
    <View aria-label="Day" role="radiogroup" style={styles.strip}>
      {listLocalDates(startDate, 7).map((date) => {
        const isSelected = date === selectedDate;
        return (
          <Selectable
            aria-checked={isSelected}
            key={date}
            label={formatLongDate(date)}
            onPress={() => onSelect(date)}
            role="radio"
            style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
          >
            <Text
              color={isSelected ? "onPrimary" : "textMuted"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
            >
              {formatLocalDate(date, "EEE")}
            </Text>
            <Text
              color={isSelected ? "onPrimary" : "text"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="cardTitle"
            >
              {formatLocalDate(date, "d")}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  strip: {
    alignSelf: "center",
    flexDirection: "row",
    minWidth: layout.minWeekRowWidth,
    width: "100%",
  },
  day: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radius.lg,
    borderWidth: 1,
    flex: 1,
    justifyContent: "center",
    minHeight: layout.rowHeight + 2,
  },
  today: { borderColor: colors.controlBorder },
  selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
