// Keeps the FTS5 tables equal to the stored records. `searchDocuments` gives each record a rowid.
import { chunk } from "es-toolkit/array/chunk";

import { DOCUMENT_BUILDERS } from "../domain/search/searchDocuments";
import { toIndexText } from "../domain/search/searchText";
import { listChangedRecords } from "./changedRecords";
import { JSON_LIST } from "./jsonList";

const ROWS_PER_STATEMENT = 1000;

/**
 * Returns the FTS5 tables that hold the titles and bodies of `collection`, and its titles. A column
 * filter still reads the entries of every body, so the titles of notes have a table of their own.
 */
export function getSearchTables(collection) {
  const fullTable = `${collection}Search`;
  return { fullTable, titleTable: collection === "notes" ? "noteTitlesSearch" : fullTable };
}

/** Each of `titles` is `[recordId, title]`. A new record also gets its `documentId`. */
async function storeTitleLengths(transaction, collection, titles) {
  if (titles.length === 0) return;
  // `WHERE true` keeps SQLite from parsing `ON CONFLICT` as a join constraint.
  await transaction.runStatement(
    `INSERT INTO searchDocuments (collection, recordId, titleLength)
     SELECT ?, value ->> 0, length(value ->> 1) FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET titleLength = excluded.titleLength`,
    [collection, JSON.stringify(titles)],
  );
}

/** Each of `rows` is `[recordId, title, body]`. */
async function storeDocuments(transaction, collection, searchTable, rows) {
  // Bound text is faster than one JSON parameter, which SQLite would parse once for each column.
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction.runStatement(
      `INSERT OR REPLACE INTO ${searchTable} (rowid, title, body)
       SELECT documentId, column2, column3 FROM (VALUES ${batch.map(() => "(?, ?, ?)")})
       CROSS JOIN searchDocuments ON collection = ? AND recordId = column1`,
      [...batch.flat(), collection],
    );
  }
}

export async function indexRecords(transaction, collection, records, previousById) {
  if (!Object.hasOwn(DOCUMENT_BUILDERS, collection)) return;
  const buildDocument = DOCUMENT_BUILDERS[collection];
  const getTitle = (record) => buildDocument(record).title;
  const changedRecords = listChangedRecords(records, previousById, buildDocument);
  const retitledRecords = listChangedRecords(changedRecords, previousById, getTitle);
  const titles = retitledRecords.map((record) => [record.id, getTitle(record)]);
  await storeTitleLengths(transaction, collection, titles);

  const { fullTable, titleTable } = getSearchTables(collection);
  const rows = changedRecords.map((record) => {
    const { title, body } = buildDocument(record);
    return [record.id, toIndexText(title), toIndexText(body)];
  });
  await storeDocuments(transaction, collection, fullTable, rows);
  if (titleTable !== fullTable) {
    const titleRows = titles.map(([recordId, title]) => [recordId, toIndexText(title), ""]);
    await storeDocuments(transaction, collection, titleTable, titleRows);
  }
}

export async function unindexRecords(transaction, collection, ids) {
  if (!Object.hasOwn(DOCUMENT_BUILDERS, collection)) return;
  const documents = `searchDocuments WHERE collection = ? AND recordId IN ${JSON_LIST}`;
  const parameters = [collection, JSON.stringify(ids)];
  for (const searchTable of new Set(Object.values(getSearchTables(collection)))) {
    await transaction.runStatement(
      `DELETE FROM ${searchTable} WHERE rowid IN (SELECT documentId FROM ${documents})`,
      parameters,
    );
  }
  await transaction.runStatement(`DELETE FROM ${documents}`, parameters);
}
