// Converts between records and rows. Local and remote changes both end in `storeRecords` and
// `storeTombstones`; repositories read through this module and write through `writePath.js`.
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

export function findRecords(reader, collection, ids) {
  const sql = `SELECT * FROM ${getTableName(collection)} WHERE id IN ${JSON_LIST}`;
  return selectRecords(reader, sql, [JSON.stringify(ids)]);
}

/** Returns the record, or null if it does not exist. */
export async function findRecord(reader, collection, id) {
  const [record] = await findRecords(reader, collection, [id]);
  return record ?? null;
}

/** Returns the `updatedAt` of the records and tombstones with these `ids`, by id. */
export async function findVersionTimes(reader, collection, ids) {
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

function serializeIds(items) {
  return JSON.stringify(items.map((item) => item.id));
}

/**
 * Inserts or replaces `records` with one statement, which crosses to native code once.
 * `previousById` holds those of the replaced records that the caller has read.
 */
export async function storeRecords(transaction, collection, records, previousById = new Map()) {
  if (records.length === 0) return;
  const tableName = getTableName(collection);
  const columns = ["id", "createdAt", "updatedAt", ...listContentFields(collection)];
  const names = columns.map((column) => `"${column}"`);
  const values = columns.map((column) => `fields ->> '$.${column}'`);
  const assignments = names.slice(1).map((name) => `${name} = excluded.${name}`);

  // Materializing JSONB parses each record once, not once for each column.
  // `WHERE true` keeps SQLite from parsing `ON CONFLICT` as a join constraint.
  await transaction.runStatement(
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${tableName} (${names}) SELECT ${values} FROM parsed WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    [JSON.stringify(records)],
  );
  await transaction.runStatement(
    `DELETE FROM tombstones WHERE collection = ? AND id IN ${JSON_LIST}`,
    [collection, serializeIds(records)],
  );
  if (collection === "notes") await indexNotes(transaction, records);
  await indexRecords(transaction, collection, records, previousById);
  await indexMedia(transaction, collection, records);
  transaction.changedTables.add(collection);
}

/** Replaces records with `tombstones`, each `{id, updatedAt}`. */
export async function storeTombstones(transaction, collection, tombstones) {
  if (tombstones.length === 0) return;
  await transaction.runStatement(
    `DELETE FROM ${getTableName(collection)} WHERE id IN ${JSON_LIST}`,
    [serializeIds(tombstones)],
  );
  await transaction.runStatement(
    `INSERT OR REPLACE INTO tombstones (collection, id, updatedAt)
     SELECT ?, value ->> 'id', value ->> 'updatedAt' FROM json_each(?)`,
    [collection, JSON.stringify(tombstones)],
  );
  const ids = tombstones.map((tombstone) => tombstone.id);
  if (collection === "notes") await unindexNotes(transaction, ids);
  await unindexRecords(transaction, collection, ids);
  await unindexMedia(transaction, collection, ids);
  transaction.changedTables.add(collection);
}
