// Reads the two kinds of CSV file in an export of Loop Habit Tracker.
import { isSubset } from "es-toolkit/array/isSubset";
import { zipObject } from "es-toolkit/array/zipObject";
import Papa from "papaparse";

import { RuleError } from "../errors";
import { localDate } from "../fieldSchemas";
import { truncateText } from "../text";
import { requireText } from "./fileContent";

export const LOOP_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
const CHECKMARK_COLUMNS = ["date", "value"];
const AMOUNT_SCALE = 1000;
const MIN_CHECKMARK_DATE = "1970-01-01";
const MAX_QUOTED_LENGTH = 40;

function createRowError(path, rowNumber, problem) {
  return new RuleError(
    `Row ${rowNumber} of ${path} is invalid: ${problem}`,
    `${path}, row ${rowNumber}: ${problem}. Export from Loop again.`,
  );
}

function quoteCell(cell) {
  return `“${truncateText(cell, MAX_QUOTED_LENGTH)}”`;
}

/** Returns `{cells, rowNumber}` for each row that is not empty. */
function parseRows({ path, bytes }) {
  const text = requireText(bytes, path);
  // The first cell is a header or a date. Papa Parse's own guess fails on rows of unequal length.
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ",";
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0) throw createRowError(path, errors[0].row + 1, "a quote isn't closed");
  return data
    .map((cells, index) => ({ cells: cells.map((cell) => cell.trim()), rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
}

function toColumnNames({ cells }) {
  return cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""));
}

/** Returns the `columns` of the row that names all `requiredColumns`, if any, and the `rows` below. */
function splitHeader(rows, requiredColumns) {
  const header = rows.find((row) => isSubset(toColumnNames(row), requiredColumns));
  return { columns: header && toColumnNames(header), rows: rows.slice(rows.indexOf(header) + 1) };
}

function parseHabitRow(path, columns, { cells, rowNumber }) {
  const row = zipObject(columns, cells);
  if (!/^\d+$/.test(row.position) || !row.name) {
    throw createRowError(path, rowNumber, "the habit needs a position and a name");
  }
  const targetValue = Number((row.targetvalue ?? "").replace(",", "."));
  if (Number.isNaN(targetValue)) {
    throw createRowError(path, rowNumber, `${quoteCell(row.targetvalue)} isn't a target value`);
  }
  return {
    position: Number(row.position),
    name: row.name.normalize("NFC"),
    hasDescription: Boolean(row.question || row.description),
    isNumerical: /^(numerical|1)$/i.test(row.type),
    isUpperLimit: /^(at_most|1)$/i.test(row.targettype),
    isArchived: /^(true|1)$/i.test(row.archived),
    targetAmount: Math.round(targetValue * AMOUNT_SCALE),
    repetitionCount: Number(row.frequencynumerator ?? row.numrepetitions) || 1,
    intervalDays: Number(row.frequencydenominator ?? row.interval) || 1,
  };
}

export function parseHabitsCsv(file) {
  const { columns, rows } = splitHeader(parseRows(file), ["position", "name"]);
  if (!columns) {
    throw createRowError(file.path, 1, "the header needs the columns Position and Name");
  }
  return rows.map((row) => parseHabitRow(file.path, columns, row));
}

function parseCheckmarkRow(path, columns, { cells, rowNumber }) {
  const { date = "", value: valueText = "", notes } = zipObject(columns, cells);
  if (!localDate.safeParse(date).success || date < MIN_CHECKMARK_DATE) {
    throw createRowError(path, rowNumber, `${quoteCell(date)} isn't a date like 2027-01-31`);
  }
  const value = LOOP_VALUES[valueText.toUpperCase()] ?? Number(valueText || NaN);
  if (!Number.isInteger(value)) {
    throw createRowError(path, rowNumber, `${quoteCell(valueText)} isn't a Loop value`);
  }
  return { date, value, hasNote: Boolean(notes) };
}

/** Returns `{date, value, hasNote}` for each row, oldest first. Older exports have no header. */
export function parseCheckmarksCsv(file) {
  const { columns = CHECKMARK_COLUMNS, rows } = splitHeader(parseRows(file), CHECKMARK_COLUMNS);
  return rows
    .map((row) => parseCheckmarkRow(file.path, columns, row))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}
