import CircleAlert from "lucide-react-native/icons/circle-alert";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { ITEM_TYPES } from "../../constants/itemTypes";
import { LOAD_FAILED_MESSAGE } from "../../constants/messages";
import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { formatWeekdays } from "../../domain/habits/habitSchedule";
import { buildRemindAction, openItem } from "../../hooks/common/itemActions";
import { useProjectLinksQuery } from "../../hooks/projects/useProjectLinksQuery";
import { OccurrenceGroup } from "../calendar";
import { ReminderRow } from "../reminders";
import { AddRow, Banner, ListGroup, ListRow, memoizeRow } from "../ui";

const LinkedItemRow = memoizeRow(function LinkedItemRow({ type, record, description }) {
  return (
    <ListRow
      description={description}
      icon={ITEM_ICONS[type]}
      label={record[ITEM_TYPES[type].titleField]}
      onPress={() => openItem({ type, id: record.id })}
    />
  );
});

export function LinkedSection({ project, isReadOnly }) {
  const clock = useClock();
  const query = useProjectLinksQuery(project.id);
  if (query.isError)
    return (
      <Banner
        action={{ label: "Try again", onPress: query.refetch }}
        icon={CircleAlert}
        message={LOAD_FAILED_MESSAGE}
      />
    );
  if (query.isPending) return null;

  const { habits, notes, reminders, occurrences } = query.data;
  const remindAction = buildRemindAction({ type: "project", id: project.id, title: project.title });
  return (
    <>
      {(habits.length > 0 || !isReadOnly) && (
        <ListGroup title="Habits that water it">
          {habits.map((habit) => (
            <LinkedItemRow
              description={
                habit.archived ? "Archived" : formatWeekdays(habit.weekdays, clock.firstWeekday)
              }
              key={habit.id}
              record={habit}
              type="habit"
            />
          ))}
          {!isReadOnly && (
            <AddRow
              label="Add a habit"
              onPress={() => openSheet("habitForm", { projectId: project.id })}
            />
          )}
        </ListGroup>
      )}
      {notes.length > 0 && (
        <ListGroup title="Notes">
          {notes.map((note) => (
            <LinkedItemRow description={note.category} key={note.id} record={note} type="note" />
          ))}
        </ListGroup>
      )}
      <ListGroup title="Reminders">
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} parentItemId={project.id} reminder={reminder} />
        ))}
        <AddRow label="Add a reminder" onPress={remindAction.onPress} />
      </ListGroup>
      <OccurrenceGroup occurrences={occurrences} />
    </>
  );
}
