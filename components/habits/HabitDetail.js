import Archive from "lucide-react-native/icons/archive";
import Flame from "lucide-react-native/icons/flame";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatLocalTime } from "../../domain/dateFormat";
import { formatWeekdays } from "../../domain/habits/habitSchedule";
import { formatRate } from "../../domain/habits/habitStats";
import { LinkedBlocks } from "../calendar";
import { ConflictNotice } from "../conflicts";
import { LinkedReminders } from "../reminders";
import { Banner, BelowFold, FullTitle, Icon, ScreenScrollView, StatsCard, Text } from "../ui";
import { DayGridCard } from "./DayGridCard";
import { LinkedProjectCard } from "./LinkedProjectCard";
import { WeekdayChartCard } from "./WeekdayChartCard";
import { YearHeatmapCard } from "./YearHeatmapCard";

export function HabitDetail({ detail, onPressDay, onRestore }) {
  const { habit, history, stats, project } = detail;
  const { firstWeekday, uses24HourClock } = useClock();
  const days = formatWeekdays(habit.weekdays, firstWeekday);
  const schedule = habit.remindAt
    ? `${days} at ${formatLocalTime(habit.remindAt, uses24HourClock)}`
    : days;
  const summaryStats = [
    { value: formatRate(stats.completionRate), label: "completion" },
    { value: stats.bestStreak, label: "best streak" },
    { value: stats.doneDayCount, label: stats.doneDayCount === 1 ? "day done" : "days done" },
  ];

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <FullTitle align="center" title={habit.name} />
      <View
        accessible
        aria-label={`${stats.currentStreak} day streak, ${schedule}`}
        role="img"
        style={styles.hero}
      >
        <View style={styles.streak}>
          <Icon color={stats.currentStreak > 0 ? "harvest" : "textMuted"} icon={Flame} size={40} />
          <Text variant="hero">{stats.currentStreak}</Text>
        </View>
        <Text align="center" color="textSecondary" variant="supporting">
          day streak · {schedule}
        </Text>
      </View>
      <ConflictNotice recordId={habit.id} />
      {habit.archived && (
        <Banner
          action={{ label: "Restore", onPress: onRestore }}
          icon={Archive}
          message="Archived. These days don't count against you."
        />
      )}
      <StatsCard stats={summaryStats} />
      <DayGridCard history={history} onPressDay={onPressDay} />
      {project && <LinkedProjectCard project={project} />}
      <YearHeatmapCard history={history} />
      <BelowFold>
        <WeekdayChartCard ratesByWeekday={stats.ratesByWeekday} />
        <LinkedBlocks itemId={habit.id} />
        <LinkedReminders itemId={habit.id} />
      </BelowFold>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hero: { alignItems: "center", paddingVertical: spacing.sm },
  streak: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
});
