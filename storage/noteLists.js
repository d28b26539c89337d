import { uniqBy } from "es-toolkit/array/uniqBy";

import { getTitleKey, noteTitleSchema } from "../domain/notes/titles";
import { parseSearchPhrases } from "../domain/search/searchText";
import { buildExcerpt, highlightMatches } from "../domain/search/snippets";
import { JSON_LIST } from "./jsonList";
import { BACKLINK_COUNT, HAS_DUPLICATE_TITLE } from "./noteDetail";
import { listPlainTexts } from "./noteLinks";
import { selectRecords } from "./recordTables";
import { listNoteSnippets, searchRecords } from "./search";

// An imported note is stamped 1970 until its first edit (docs/sync.md, A8).
const NOTE_EDITED_AT = "max(updatedAt, createdAt)";

/** Returns `{name, noteCount}` for each category, in alphabetical order. */
export async function listCategories(reader) {
  const categories = await reader.selectRows(
    "SELECT category AS name, count(*) AS noteCount FROM notes WHERE category > '' GROUP BY category",
  );
  const { compare } = new Intl.Collator();
  return categories.sort((first, second) => compare(first.name, second.name));
}

async function listRecentNotes(reader, { category, limit }) {
  const notes = await selectRecords(
    reader,
    `SELECT id, title, category, projectId, links, excerpt AS text
     FROM notes CROSS JOIN noteSummaries USING (id) ${category ? "WHERE category = ?" : ""}
     ORDER BY ${NOTE_EDITED_AT} DESC LIMIT ?`,
    category ? [category, limit] : [limit],
  );
  const excerpts = await listPlainTexts(reader, notes);
  return notes.map((note, index) => ({ ...note, excerptSpans: buildExcerpt(excerpts[index]) }));
}

async function listMatchingNotes(reader, options) {
  const notes = await searchRecords(reader, "notes", options);
  const snippets = await listNoteSnippets(reader, notes, options.phrases);
  return notes.map((note, index) => ({ ...note, excerptSpans: snippets[index] }));
}

async function buildNoteRows(reader, notes, phrases) {
  const summaries = await reader.selectRows(
    `SELECT id, ${BACKLINK_COUNT} AS backlinkCount, ${HAS_DUPLICATE_TITLE} AS hasDuplicateTitle,
       (SELECT ${NOTE_EDITED_AT} FROM notes WHERE id = target.id) AS editedAt
     FROM noteSummaries AS target WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(notes.map((note) => note.id))],
  );
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  return notes.map(({ id, title, category, projectId, excerptSpans }) => ({
    id,
    title,
    category,
    projectId,
    editedAt: summariesById.get(id).editedAt,
    excerptSpans,
    titleSpans: highlightMatches(title, phrases),
    backlinkCount: summariesById.get(id).backlinkCount,
    hasDuplicateTitle: Boolean(summariesById.get(id).hasDuplicateTitle),
  }));
}

/** Returns the Notes tab's data: the best matches of `searchText`, or else the latest notes. */
export async function listNotePage(reader, { searchText = "", category = null, limit }) {
  const phrases = parseSearchPhrases(searchText);
  const listNotes = searchText.trim() === "" ? listRecentNotes : listMatchingNotes;
  const notes = await listNotes(reader, { phrases, category, limit: limit + 1 });
  const { totalCount } = await reader.selectRow("SELECT count(*) AS totalCount FROM notes");
  return {
    searchText,
    totalCount,
    notes: await buildNoteRows(reader, notes.slice(0, limit), phrases),
    hasMore: notes.length > limit,
  };
}

/**
 * Returns a picker's `notes` whose titles match `searchText`, an equal title first, and `newTitle`,
 * which is `searchText` if a note with that title can be created.
 */
export async function listNoteSuggestions(reader, { searchText, excludedIds = [], limit }) {
  const phrases = parseSearchPhrases(searchText);
  const equalNotes = await reader.selectRows(
    "SELECT id, title, category FROM noteSummaries CROSS JOIN notes USING (id) WHERE titleKey = ?",
    [getTitleKey(searchText)],
  );
  const options = { phrases, isTitleOnly: true, limit: limit + excludedIds.length };
  const otherNotes =
    searchText.trim() === ""
      ? await listRecentNotes(reader, options)
      : await searchRecords(reader, "notes", options);

  const notes = uniqBy([...equalNotes, ...otherNotes], (note) => note.id)
    .filter((note) => !excludedIds.includes(note.id))
    .slice(0, limit)
    .map(({ id, title, category }) => ({ id, title, category }));
  const validTitle = noteTitleSchema.safeParse(searchText).data ?? null;
  return { notes, newTitle: equalNotes.length === 0 ? validTitle : null };
}

/** Returns `{id, title, category}` for the notes that belong to a project or are attached to it. */
export function listProjectNotes(reader, projectId) {
  return reader.selectRows(
    `SELECT id, title, category FROM notes
     WHERE projectId = ? OR id IN (SELECT noteId FROM resources WHERE projectId = ?)
     ORDER BY title COLLATE NOCASE`,
    [projectId, projectId],
  );
}
