import { sumBy } from "es-toolkit/math/sumBy";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { formatLocalDate, formatMinutes } from "../../domain/dateFormat";
import { Card, Text } from "../ui";

const CHART_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const SERIES = [
  { field: "plannedMinutes", label: "planned", tone: "calendarBlock" },
  { field: "focusedMinutes", label: "focused", tone: "growth" },
];

function describeDay(day) {
  const values = SERIES.map(({ field, label }) => `${formatMinutes(day[field])} ${label}`);
  return [formatLocalDate(day.date, "EEEE"), ...values].join(", ");
}

export function TimeChartCard({ days }) {
  const colors = useColors();
  const maxMinutes = Math.max(...days.flatMap((day) => [day.plannedMinutes, day.focusedMinutes]));

  function getBarStyle(minutes, tone) {
    return {
      backgroundColor: minutes > 0 ? colors[tone] : colors.border,
      height: Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * CHART_HEIGHT),
    };
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        Time
      </Text>
      <View style={styles.chart}>
        {days.map((day) => (
          <View
            accessible
            aria-label={describeDay(day)}
            key={day.date}
            role="img"
            style={styles.day}
          >
            <View style={styles.bars}>
              {SERIES.map(({ field, tone }) => (
                <View key={field} style={[styles.bar, getBarStyle(day[field], tone)]} />
              ))}
            </View>
            <Text color="textMuted" variant="caption">
              {formatLocalDate(day.date, "EEEEE")}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(({ field, label, tone }) => (
          <View key={field} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
            <Text color="textSecondary" variant="label">
              {formatMinutes(sumBy(days, (day) => day[field]))} {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chart: { flexDirection: "row" },
  day: { alignItems: "center", flex: 1, gap: 6 },
  bars: { alignItems: "flex-end", flexDirection: "row", gap: 3, height: CHART_HEIGHT },
  bar: { borderRadius: 4, width: 12 },
  legend: {
    columnGap: spacing.xl,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  legendEntry: { alignItems: "center", flexDirection: "row", gap: 6 },
  swatch: { borderRadius: radius.pill, height: 8, width: 8 },
});
