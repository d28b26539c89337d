import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { isDoneState, isScheduledState } from "../../domain/habits/habitHistory";
import { formatCount } from "../../domain/text";
import { Card, ProgressRing, Text } from "../ui";

function getTitle(doneCount, scheduledCount, isToday) {
  if (scheduledCount === 0) return "Nothing scheduled";
  if (doneCount === scheduledCount) return "All done";
  if (!isToday) return `${doneCount} of ${scheduledCount} done`;
  if (doneCount === 0) return "A fresh day";
  if (doneCount * 2 === scheduledCount) return "Halfway there";
  return doneCount * 2 < scheduledCount ? "A good start" : "Nearly there";
}

function getMessage(projectCount, openCount, isToday) {
  if (projectCount > 0)
    return `${formatCount(projectCount, "tree")} watered${isToday ? " today" : ""}`;
  if (openCount === 0) return "Your streaks are safe";
  return isToday ? `${formatCount(openCount, "habit")} to go` : "You can still check one off";
}

export function DayProgressCard({ habits, date }) {
  const isToday = date === useClock().today;
  const states = habits.map((habit) => habit.recentStates[date]);
  const scheduledCount = states.filter(isScheduledState).length;
  const doneCount = states.filter((state) => state === "done").length;
  const linkedDoneHabits = habits.filter(
    (habit) => habit.projectTitle && isDoneState(habit.recentStates[date]),
  );
  const projectCount = new Set(linkedDoneHabits.map((habit) => habit.projectId)).size;

  return (
    <Card accessible style={styles.card}>
      <ProgressRing ratio={doneCount / Math.max(scheduledCount, 1)} size={54} tone="habit">
        <Text allowFontScaling={false} variant="captionStrong">
          {scheduledCount > 0 ? `${doneCount}/${scheduledCount}` : "–"}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="cardTitle">{getTitle(doneCount, scheduledCount, isToday)}</Text>
        <Text color="textSecondary" variant="supporting">
          {getMessage(projectCount, scheduledCount - doneCount, isToday)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.lg, paddingVertical: 14 },
  texts: { flex: 1 },
});
