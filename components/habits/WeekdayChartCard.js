import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { formatWeekday, listWeekdays } from "../../domain/habits/habitSchedule";
import { formatRate } from "../../domain/habits/habitStats";
import { Card, Text } from "../ui";

const MAX_FONT_SCALE = 1.2;

export function WeekdayChartCard({ ratesByWeekday }) {
  const styles = useStyles();
  const weekdays = listWeekdays(useClock().firstWeekday);
  const spokenRates = weekdays
    .filter((weekday) => ratesByWeekday[weekday] !== null)
    .map((weekday) => `${formatWeekday(weekday, "EEEE")} ${formatRate(ratesByWeekday[weekday])}`);

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        By weekday
      </Text>
      <View
        accessible
        aria-label={`Completion by weekday: ${spokenRates.join(", ") || "no scheduled day yet"}`}
        role="img"
        style={styles.chart}
      >
        {weekdays.map((weekday) => (
          <View key={weekday} style={styles.column}>
            <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} variant="tab">
              {formatRate(ratesByWeekday[weekday])}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { height: `${(ratesByWeekday[weekday] ?? 0) * 100}%` }]} />
            </View>
            <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption">
              {formatWeekday(weekday, "EEE")}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: "row", marginTop: spacing.md },
  column: { alignItems: "center", flex: 1, gap: 6 },
  track: {
    backgroundColor: colors.raised,
    borderRadius: radius.sm,
    height: 84,
    justifyContent: "flex-end",
    overflow: "hidden",
    width: 24,
  },
  bar: { backgroundColor: colors.habit, borderRadius: radius.sm },
}));
