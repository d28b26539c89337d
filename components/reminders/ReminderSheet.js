import { useReminderQuery } from "../../hooks/reminders/reminderQueries";
import { SheetQueryBoundary } from "../ui";
import { ReminderFormSheet } from "./ReminderFormSheet";

export function ReminderSheet({ reminderId }) {
  return (
    <SheetQueryBoundary query={useReminderQuery(reminderId)}>
      {(reminder) => <ReminderFormSheet reminder={reminder} />}
    </SheetQueryBoundary>
  );
}
