// Converts between records and rows. Local and remote changes both end in `storeRecords` and
// `storeTombstones`; repositories read through this module and write through `writePath.js`.
import { partition } from "es-toolkit/array/partition";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { listContentFields, RECORD_SCHEMAS } from "../domain/recordSchemas";
import { JSON_LIST } from "./jsonList";
import { indexMedia, unindexMedia } from "./mediaReferences";
import { indexNotes, unindexNotes } from "./noteIndex";
import { indexRecords, unindexRecords } from "./searchIndex";

const BOOLEAN_COLUMNS = new Set([
  "archived",
  "completed",
  "dismissed",
  "done",
  "repeatWeekly",
  "skipped",
]);
const JSON_COLUMNS = new Set([
  "audioLevels",
  "basis",
  "blocks",
  "excludedDates",
  "links",
  "record",
  "scheduleHistory",
  "w5h1",
  "weekdays",
]);

/** Converts, in place, the boolean and JSON columns of rows selected from a record table. */
function decodeRows(rows) {
  const columns = Object.keys(rows[0] ?? {});
  const booleanColumns = columns.filter((column) => BOOLEAN_COLUMNS.has(column));
  const jsonColumns = columns.filter((column) => JSON_COLUMNS.has(column));
  for (const row of rows) {
    for (const column of booleanColumns) row[column] = Boolean(row[column]);
    for (const column of jsonColumns) row[column] = JSON.parse(row[column]);
  }
  return rows;
}

export async function selectRecords(reader, sql, parameters) {
  return decodeRows(await reader.selectRows(sql, parameters));
}

/** A table name cannot be a bound parameter, so `collection` is checked before it enters SQL. */
function getTableName(collection) {
  if (!Object.hasOwn(RECORD_SCHEMAS, collection)) {
    throw new Error(`collection must name a record table, got ${collection}`);
  }
  return collection;
}

export async function findRecords(reader, collection, ids) {
  if (ids.length === 0) return [];
  const sql = `SELECT * FROM ${getTableName(collection)} WHERE id IN ${JSON_LIST}`;
  return selectRecords(reader, sql, [JSON.stringify(ids)]);
}

/** Returns the record, or null if it does not exist. */
export async function findRecord(reader, collection, id) {
  const [record] = await findRecords(reader, collection, [id]);
  return record ?? null;
}

/** Returns a Map from each of `ids` to its record, or to null if it has none. */
export async function findRecordsById(reader, collection, ids) {
  const recordsById = new Map(ids.map((id) => [id, null]));
  for (const record of await findRecords(reader, collection, ids)) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}

/** Returns the `updatedAt` of the records and tombstones with these `ids`, by id. */
export async function findVersionTimes(reader, collection, ids) {
  if (ids.length === 0) return new Map();
  const rows = await reader.selectRows(
    `SELECT value AS id, coalesce(record.updatedAt, tombstones.updatedAt) AS updatedAt
     FROM json_each(?)
     LEFT JOIN ${getTableName(collection)} AS record ON record.id = value
     LEFT JOIN tombstones ON tombstones.collection = ? AND tombstones.id = value
     WHERE record.id IS NOT NULL OR tombstones.id IS NOT NULL`,
    [JSON.stringify(ids), collection],
  );
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

function listColumns(collection) {
  return ["id", "createdAt", "updatedAt", ...listContentFields(collection)];
}

/**
 * Runs `sql` with the `columns` of `records` as the table `incoming`. They are one JSON parameter,
 * which crosses to native code once.
 */
function runWithRecords(transaction, sql, { records, columns }) {
  const values = columns.map((column, index) => `fields ->> '$[${index}]' AS "${column}"`);
  // Materializing JSONB parses each record once, not once for each column.
  return transaction.runStatement(
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?)),
       incoming AS (SELECT ${values} FROM parsed)
     ${sql}`,
    [JSON.stringify(records.map((record) => columns.map((column) => record[column])))],
  );
}

async function insertRows(transaction, collection, records) {
  if (records.length === 0) return;
  const columns = listColumns(collection);
  const names = columns.map((column) => `"${column}"`);
  const sql = `INSERT OR REPLACE INTO ${getTableName(collection)} (${names}) SELECT * FROM incoming`;
  await runWithRecords(transaction, sql, { records, columns });
}

/** Sets only the columns that change, because SQLite rewrites every index of an assigned column. */
async function updateRows(transaction, collection, records, previousById) {
  const changedColumns = listColumns(collection).filter((column) =>
    records.some((record) => !isEqual(record[column], previousById.get(record.id)[column])),
  );
  if (changedColumns.length === 0) return;
  const assignments = changedColumns.map((column) => `"${column}" = incoming."${column}"`);
  const sql = `UPDATE ${getTableName(collection)} AS record SET ${assignments}
    FROM incoming WHERE record.id = incoming.id`;
  await runWithRecords(transaction, sql, { records, columns: ["id", ...changedColumns] });
}

async function deleteTombstones(transaction, collection, ids) {
  if (ids.length === 0) return;
  await transaction.runStatement(
    `DELETE FROM tombstones WHERE collection = ? AND id IN ${JSON_LIST}`,
    [collection, JSON.stringify(ids)],
  );
}

/**
 * Inserts or replaces `records`, and writes only what differs from `previousById`. That Map holds
 * each replaced record, null for a replaced tombstone, and no entry for a new id. It is read here if
 * the caller omits it.
 */
export async function storeRecords(transaction, collection, records, previousById) {
  if (records.length === 0) return;
  const ids = records.map((record) => record.id);
  previousById ??= await findRecordsById(transaction, collection, ids);
  const [editedRecords, newRecords] = partition(records, ({ id }) => previousById.get(id));
  const deletedIds = ids.filter((id) => previousById.get(id) === null);

  await insertRows(transaction, collection, newRecords);
  await updateRows(transaction, collection, editedRecords, previousById);
  await deleteTombstones(transaction, collection, deletedIds);
  if (collection === "notes") await indexNotes(transaction, records, previousById);
  await indexRecords(transaction, collection, records, previousById);
  await indexMedia(transaction, collection, records, previousById);
  transaction.changedTables.add(collection);
}

/** Replaces records with `tombstones`, each `{id, updatedAt}`. */
export async function storeTombstones(transaction, collection, tombstones) {
  if (tombstones.length === 0) return;
  const ids = tombstones.map((tombstone) => tombstone.id);
  await transaction.runStatement(
    `DELETE FROM ${getTableName(collection)} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO tombstones (collection, id, updatedAt)
     SELECT ?, value ->> 'id', value ->> 'updatedAt' FROM json_each(?)`,
    [collection, JSON.stringify(tombstones)],
  );
  if (collection === "notes") await unindexNotes(transaction, ids);
  await unindexRecords(transaction, collection, ids);
  await unindexMedia(transaction, collection, ids);
  transaction.changedTables.add(collection);
}
