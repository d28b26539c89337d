import { AttachNoteSheet } from "./AttachNoteSheet";
import { ChecklistTaskSheet } from "./ChecklistTaskSheet";
import { NoteCategorySheet } from "./NoteCategorySheet";
import { RenameCategorySheet } from "./RenameCategorySheet";

export const NOTE_SHEETS = {
  attachNote: AttachNoteSheet,
  checklistTask: ChecklistTaskSheet,
  noteCategory: NoteCategorySheet,
  renameCategory: RenameCategorySheet,
};
