import { StyleSheet, View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { openSheet } from "../../context/sheets";
import { spacing } from "../../design";
import { openItem } from "../../hooks/common/itemActions";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Chip, ChipRow, WeekStrip } from "../ui";
import { GridText } from "./GridText";

const MAX_TASK_CHIP_COUNT = 8;

function openTask(id) {
  openItem({ type: "task", id });
}

/** The week around `day`, then its all-day events and due tasks. */
export function DayHeader({ day, weekStart, onSelect }) {
  const { dueTasks, allDayEvents } = day;
  const { pagePadding } = usePageLayout();

  function openTaskList() {
    const options = dueTasks.map((task) => ({
      value: task.id,
      label: task.title,
      icon: ITEM_ICONS.task,
    }));
    openSheet("picker", { title: "Due", options, onSelect: openTask });
  }

  return (
    <View style={[styles.header, { paddingHorizontal: pagePadding }]}>
      <WeekStrip onSelect={onSelect} selectedDate={day.date} startDate={weekStart} />
      {allDayEvents.length > 0 && (
        <ChipRow>
          <GridText color="textMuted" style={styles.label} variant="caption">
            All day
          </GridText>
          {allDayEvents.map((event) => (
            <Chip
              key={event.key}
              label={event.title}
              onPress={() => openSheet("deviceEvent", { event })}
            />
          ))}
        </ChipRow>
      )}
      {dueTasks.length > 0 && (
        <ChipRow>
          <GridText color="textMuted" style={styles.label} variant="caption">
            Due
          </GridText>
          {dueTasks.slice(0, MAX_TASK_CHIP_COUNT).map((task) => (
            <Chip
              accessibilityLabel={`Due: ${task.title}`}
              icon={ITEM_ICONS.task}
              iconColor="growth"
              key={task.id}
              label={task.title}
              onPress={() => openTask(task.id)}
            />
          ))}
          {dueTasks.length > MAX_TASK_CHIP_COUNT && (
            <Chip label={`All ${dueTasks.length}`} onPress={openTaskList} />
          )}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingBottom: spacing.xs },
  label: { alignSelf: "center", minWidth: 42 },
});
