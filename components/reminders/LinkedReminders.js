import { useLinkedReminders } from "../../hooks/reminders/reminderQueries";
import { ListGroup } from "../ui";
import { ReminderRow } from "./ReminderRow";

/** The open reminders about an item, on that item's own screen. Renders nothing without one. */
export function LinkedReminders({ itemId }) {
  const reminders = useLinkedReminders(itemId);
  if (reminders.length === 0) return null;
  return (
    <ListGroup title="Reminders">
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} parentItemId={itemId} reminder={reminder} />
      ))}
    </ListGroup>
  );
}
