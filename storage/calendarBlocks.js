// A change to a weekly block has a `scope`: "single" for one occurrence, or "following" for that
// occurrence and the later ones. `timeZone` is the device's.
import { pickBy } from "es-toolkit/object/pickBy";

import { NOT_FOUND_MESSAGE } from "../constants/messages";
import {
  findNextOccurrence,
  findOccurrenceOnDate,
  isMovedByGap,
  toBlockDate,
} from "../domain/calendar/recurrence";
import { addLocalDays, countDaysBetween } from "../domain/dates";
import { RuleError } from "../domain/errors";
import { saveEditedFields } from "./editorWrites";
import {
  deleteRecord,
  getRecordContent,
  requireRecord,
  saveRecord,
  updateRecord,
} from "./writePath";

/** `fields` holds `title`, `start`, `end` and `timeZone`, and may hold `repeatWeekly` and a link. */
export function createCalendarBlock(transaction, fields) {
  return saveRecord(transaction, "calendarBlocks", fields);
}

function requireOccurrence(block, date, timeZone) {
  const occurrence = findOccurrenceOnDate(block, date, timeZone);
  if (occurrence) return occurrence;
  throw new RuleError(`Block ${block.id} has no occurrence on date ${date}`, NOT_FOUND_MESSAGE);
}

/** Returns the series without the occurrences in `scope`, or null if none would remain. */
function buildRemainingSeries(block, { date, scope, timeZone }) {
  const series =
    scope === "single"
      ? { ...block, excludedDates: [...block.excludedDates, date] }
      : { ...block, repeatUntil: addLocalDays(date, -1) };
  return findNextOccurrence(series, series.start, timeZone) ? series : null;
}

/** A series that moves to another day takes its exceptions and its last date along. */
function shiftRepeatFields({ block, date }, start, timeZone) {
  const dayCount = countDaysBetween(date, toBlockDate(block, start, timeZone));
  return {
    repeatUntil: block.repeatUntil && addLocalDays(block.repeatUntil, dayCount),
    excludedDates: block.excludedDates
      .filter((excludedDate) => excludedDate > date)
      .map((excludedDate) => addLocalDays(excludedDate, dayCount)),
  };
}

/**
 * A series takes its wall-clock time from its first occurrence. If a daylight saving gap has moved
 * `occurrence`, the series starts with the previous week instead, and excludes it.
 */
function avoidGapStart(fields, { block, date, start, end }, timeZone) {
  const keepsTimes = fields.repeatWeekly && fields.start === start && fields.end === end;
  if (!keepsTimes || !isMovedByGap({ block, start, end }, timeZone)) return fields;

  const previous = findOccurrenceOnDate(
    { ...block, excludedDates: [] },
    addLocalDays(date, -7),
    timeZone,
  );
  const excludedDates = [previous.date, ...fields.excludedDates];
  return { ...fields, start: previous.start, end: previous.end, excludedDates };
}

/** Saves the `values` that differ from `loadedValues`; both describe the occurrence on `date`. */
export async function editOccurrence(
  transaction,
  { id, date, scope, values, loadedValues, timeZone },
) {
  const block = await requireRecord(transaction, "calendarBlocks", id);
  const changes = pickBy(values, (value, field) => value !== loadedValues[field]);
  if (Object.keys(changes).length === 0) return block;
  if (!block.repeatWeekly) {
    // A new series keeps the wall-clock time that the user sees now.
    if (changes.repeatWeekly) await updateRecord(transaction, "calendarBlocks", id, { timeZone });
    return saveEditedFields(transaction, "calendarBlocks", { id, values, loadedValues });
  }

  const occurrence = requireOccurrence(block, date, timeZone);
  const edited = {
    ...getRecordContent(block),
    start: occurrence.start,
    end: occurrence.end,
    ...changes,
  };
  const repeatFields =
    scope === "following" && edited.repeatWeekly
      ? shiftRepeatFields(occurrence, edited.start, timeZone)
      : { repeatWeekly: false, repeatUntil: null, excludedDates: [] };
  const fields = avoidGapStart({ ...edited, ...repeatFields }, occurrence, timeZone);

  const remainingSeries = buildRemainingSeries(block, { date, scope, timeZone });
  if (remainingSeries) {
    await saveRecord(transaction, "calendarBlocks", remainingSeries);
    return createCalendarBlock(transaction, fields);
  }
  const loadedTitle = "title" in changes ? loadedValues.title : block.title;
  return saveEditedFields(transaction, "calendarBlocks", {
    id,
    values: fields,
    loadedValues: { ...block, title: loadedTitle },
  });
}

export async function deleteOccurrence(transaction, { id, date, scope, timeZone }) {
  const block = await requireRecord(transaction, "calendarBlocks", id);
  requireOccurrence(block, date, timeZone);
  const remainingSeries =
    block.repeatWeekly && buildRemainingSeries(block, { date, scope, timeZone });
  if (remainingSeries) await saveRecord(transaction, "calendarBlocks", remainingSeries);
  else await deleteRecord(transaction, "calendarBlocks", id);
}
