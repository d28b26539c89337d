import { partition } from "es-toolkit/array/partition";
import Archive from "lucide-react-native/icons/archive";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { isScheduledState } from "../../domain/habits/habitHistory";
import { NotificationPermissionBanner } from "../reminders";
import { DisclosureRow, ScreenList, Text, WeekStrip } from "../ui";
import { DayProgressCard } from "./DayProgressCard";
import { HabitRow } from "./HabitRow";

const UNSCHEDULED_HEADER = { id: "unscheduledHeader" };
const ARCHIVED_HEADER = { id: "archivedHeader" };

export function HabitList({ habits, selectedDate, firstListedDate, onSelectDate, onSetDone }) {
  const [showsArchived, setShowsArchived] = useState(false);
  const [archivedHabits, activeHabits] = partition(habits, (habit) => habit.archived);
  const [scheduledHabits, unscheduledHabits] = partition(activeHabits, (habit) =>
    isScheduledState(habit.recentStates[selectedDate]),
  );

  const archivedCount = archivedHabits.length;
  const rows = [...scheduledHabits];
  if (unscheduledHabits.length > 0) rows.push(UNSCHEDULED_HEADER, ...unscheduledHabits);
  if (archivedCount > 0) rows.push(ARCHIVED_HEADER);
  if (showsArchived) rows.push(...archivedHabits);

  const renderRow = useCallback(
    ({ item }) => {
      if (item === UNSCHEDULED_HEADER)
        return (
          <Text color="textMuted" role="heading" style={styles.sectionTitle} variant="label">
            Other days
          </Text>
        );
      if (item === ARCHIVED_HEADER) {
        return (
          <DisclosureRow
            icon={Archive}
            isExpanded={showsArchived}
            label={`Archived · ${archivedCount}`}
            onToggle={() => setShowsArchived(!showsArchived)}
          />
        );
      }
      return (
        <View style={styles.row}>
          <HabitRow date={selectedDate} habit={item} onSetDone={onSetDone} />
        </View>
      );
    },
    [archivedCount, onSetDone, selectedDate, showsArchived],
  );

  const header = (
    <View style={styles.header}>
      <WeekStrip onSelect={onSelectDate} selectedDate={selectedDate} startDate={firstListedDate} />
      {activeHabits.some((habit) => habit.remindAt) && <NotificationPermissionBanner />}
      <DayProgressCard date={selectedDate} habits={activeHabits} />
    </View>
  );
  return (
    <ScreenList
      bottomPadding={layout.floatingButtonClearance}
      data={rows}
      getItemType={(item) => (item.name ? "habit" : item.id)}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionTitle: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.md },
});
