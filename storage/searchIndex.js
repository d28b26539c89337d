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

async function assignDocumentIds(transaction, collection, recordIds) {
  if (recordIds.length === 0) return;
  await transaction.runStatement(
    "INSERT OR IGNORE INTO searchDocuments (collection, recordId) SELECT ?, value FROM json_each(?)",
    [collection, JSON.stringify(recordIds)],
  );
}

/** Returns `[recordId, title, body]` for each record whose document is new or has changed. */
function buildChangedRows(records, previousById, buildDocument) {
  return listChangedRecords(records, previousById, buildDocument).map((record) => {
    const { title, body } = buildDocument(record);
    return [record.id, toIndexText(title), toIndexText(body)];
  });
}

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
  const newIds = records.map((record) => record.id).filter((id) => !previousById.get(id));
  await assignDocumentIds(transaction, collection, newIds);

  const { fullTable, titleTable } = getSearchTables(collection);
  const rows = buildChangedRows(records, previousById, DOCUMENT_BUILDERS[collection]);
  await storeDocuments(transaction, collection, fullTable, rows);
  if (titleTable !== fullTable) {
    const titleRows = buildChangedRows(records, previousById, ({ title }) => ({ title, body: "" }));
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
