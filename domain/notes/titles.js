import { MAX_LENGTH } from "../../constants/limits";
import { noteSchema } from "../recordSchemas";
import { truncateText } from "../text";

export const DEFAULT_NOTE_TITLE = "Untitled";

export const noteTitleSchema = noteSchema.shape.title.refine(
  (title) => !/\[\[|\]\]|\|/.test(title),
  "A title can't hold [[, ]] or |.",
);

/** Two titles with one key are the same title. */
export function getTitleKey(title) {
  return title
    .trim()
    .replace(/\s+/g, " ")
    .toLowerCase()
    .replace(/ß/g, "ss")
    .replace(/ς/g, "σ")
    .normalize("NFC");
}

/** Turns any `text` into a title that `noteTitleSchema` accepts. */
export function sanitizeTitle(text) {
  const title = text
    .replace(/\[{2,}|\]{2,}|\|/g, " ")
    .replace(/\s+/g, " ")
    .trim();
  return truncateText(title, MAX_LENGTH.noteTitle) || DEFAULT_NOTE_TITLE;
}

/** Returns, for example, "Compost 2", within the length limit of a title. */
export function appendTitleNumber(title, number) {
  const suffix = ` ${number}`;
  return truncateText(title, MAX_LENGTH.noteTitle - suffix.length) + suffix;
}
