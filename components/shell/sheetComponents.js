import { CALENDAR_SHEETS } from "../calendar/sheets";
import { CAPTURE_SHEETS } from "../captures/sheets";
import { COACH_SHEETS } from "../coach/sheets";
import { CONFLICT_SHEETS } from "../conflicts/sheets";
import { HABIT_SHEETS } from "../habits/sheets";
import { NOTE_SHEETS } from "../notes/sheets";
import { PROFILE_SHEETS } from "../profile/sheets";
import { PROJECT_SHEETS } from "../projects/sheets";
import { REMINDER_SHEETS } from "../reminders/sheets";
import { TASK_SHEETS } from "../tasks/sheets";
import { TODAY_SHEETS } from "../today/sheets";
import { MenuSheet, PickerSheet } from "../ui";

/** The sheets that `openSheet` can open, by name. */
export const SHEET_COMPONENTS = {
  menu: MenuSheet,
  picker: PickerSheet,
  ...CALENDAR_SHEETS,
  ...CAPTURE_SHEETS,
  ...COACH_SHEETS,
  ...CONFLICT_SHEETS,
  ...HABIT_SHEETS,
  ...NOTE_SHEETS,
  ...PROFILE_SHEETS,
  ...PROJECT_SHEETS,
  ...REMINDER_SHEETS,
  ...TASK_SHEETS,
  ...TODAY_SHEETS,
};
