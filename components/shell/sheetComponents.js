import { CONFLICT_SHEETS } from "../conflicts/sheets";
import { PROJECT_SHEETS } from "../projects/sheets";
import { TASK_SHEETS } from "../tasks/sheets";
import { MenuSheet, PickerSheet } from "../ui";

/** The sheets that `openSheet` can open, by name. */
export const SHEET_COMPONENTS = {
  menu: MenuSheet,
  picker: PickerSheet,
  ...CONFLICT_SHEETS,
  ...PROJECT_SHEETS,
  ...TASK_SHEETS,
};
