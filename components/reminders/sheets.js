import { ItemPickerSheet } from "./ItemPickerSheet";
import { ReminderFormSheet } from "./ReminderFormSheet";
import { ReminderSheet } from "./ReminderSheet";

export const REMINDER_SHEETS = {
  itemPicker: ItemPickerSheet,
  reminder: ReminderSheet,
  reminderForm: ReminderFormSheet,
};
