import Check from "lucide-react-native/icons/check";
import Flame from "lucide-react-native/icons/flame";
import Undo2 from "lucide-react-native/icons/undo-2";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatLocalTime } from "../../domain/dateFormat";
import { isDoneState } from "../../domain/habits/habitHistory";
import { formatWeekdays } from "../../domain/habits/habitSchedule";
import { joinCaption } from "../../domain/text";
import { openItem } from "../../hooks/common/itemActions";
import { Badge, Card, Checkbox, memoizeRow, SwipeRow, Text, Touchable } from "../ui";
import { RecentDayMarks } from "./RecentDayMarks";

function buildCaption(habit, state, { firstWeekday, uses24HourClock }) {
  if (state === "skipped") return "Rest day";
  const showsProject = habit.projectTitle && state !== "unscheduled";
  return joinCaption([
    showsProject ? `Waters ${habit.projectTitle}` : formatWeekdays(habit.weekdays, firstWeekday),
    habit.remindAt && formatLocalTime(habit.remindAt, uses24HourClock),
  ]);
}

/** A habit summary with its check button for `date`. A swipe does the same as the button. */
export const HabitRow = memoizeRow(function HabitRow({ habit, date, onSetDone }) {
  const state = habit.recentStates[date];
  const caption = buildCaption(habit, state, useClock());
  const isDone = isDoneState(state);
  const canCheck = Boolean(state) && !habit.archived;

  const card = (
    <Card style={styles.card}>
      <Touchable
        label={`${habit.name}, ${caption}, ${habit.currentStreak} day streak`}
        onPress={() => openItem({ type: "habit", id: habit.id })}
        style={styles.body}
      >
        <View style={styles.texts}>
          <Text
            color={habit.archived ? "textSecondary" : "text"}
            numberOfLines={2}
            variant="cardTitle"
          >
            {habit.name}
          </Text>
          <Text color="textMuted" numberOfLines={2} variant="caption">
            {caption}
          </Text>
          {!habit.archived && <RecentDayMarks states={Object.values(habit.recentStates)} />}
        </View>
        {habit.currentStreak > 0 && (
          <Badge icon={Flame} label={habit.currentStreak} tone="harvest" />
        )}
      </Touchable>
      {canCheck && (
        <Checkbox
          isChecked={isDone}
          label={habit.name}
          onChange={(done) => onSetDone(habit, done)}
          size={38}
          tone="habit"
        />
      )}
    </Card>
  );
  if (!canCheck) return card;

  return (
    <SwipeRow
      icon={isDone ? Undo2 : Check}
      label={isDone ? "Undo" : "Done"}
      onSwipe={() => onSetDone(habit, !isDone)}
      tone="habit"
    >
      {card}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 0,
  },
  body: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.sm,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 1 },
});
