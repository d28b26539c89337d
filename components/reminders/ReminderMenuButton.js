import { useReminderActions } from "../../hooks/reminders/useReminderActions";
import { FormMenuButton } from "../ui";

/** Search and notifications open a reminder's form without its row, so the form has the menu too. */
export function ReminderMenuButton({ form, reminder }) {
  const { openMenu } = useReminderActions(reminder);
  return <FormMenuButton form={form} label="Reminder menu" onOpenMenu={openMenu} />;
}
