// A collection has an FTS5 table of its own, so its results rank without reading the others.
// The tables store no text: snippets come from the records.
export const SEARCH_TABLE_DEFINITION = `fts5(
  title, body, content = '', contentless_delete = 1,
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* Co M*'"
)`;

export const CREATE_SEARCH_TABLES = `
CREATE TABLE searchDocuments (documentId INTEGER PRIMARY KEY, recordId TEXT NOT NULL, collection TEXT NOT NULL);
CREATE UNIQUE INDEX searchDocumentsByRecord ON searchDocuments (collection, recordId);

CREATE VIRTUAL TABLE notesSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE projectsSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE tasksSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE capturesSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE habitsSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE remindersSearch USING ${SEARCH_TABLE_DEFINITION};
CREATE VIRTUAL TABLE calendarBlocksSearch USING ${SEARCH_TABLE_DEFINITION};

-- Merging segments less often shortens a first pull.
INSERT INTO notesSearch (notesSearch, rank) VALUES ('automerge', 16), ('crisismerge', 32);
`;
