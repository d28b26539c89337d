import { SEARCH_TABLE_DEFINITION } from "./createSearchTables";

export const CREATE_NOTE_TITLE_SEARCH_TABLE = `
CREATE VIRTUAL TABLE noteTitlesSearch USING ${SEARCH_TABLE_DEFINITION};

-- SQL cannot normalize a title as the app does, so its tokens come from the existing index.
CREATE VIRTUAL TABLE temp.noteTokens USING fts5vocab(main, notesSearch, instance);
INSERT INTO noteTitlesSearch (rowid, title, body)
  SELECT doc, group_concat(term, ' ' ORDER BY offset), '' FROM noteTokens
  WHERE col = 'title' GROUP BY doc;
DROP TABLE noteTokens;

-- With the id, a search within a category reads no note that it does not return.
-- The expression must match NOTE_EDITED_AT in storage/noteLists.js.
DROP INDEX notesByCategory;
CREATE INDEX notesByCategory ON notes (category, max(updatedAt, createdAt), id)
  WHERE category IS NOT NULL;
`;
