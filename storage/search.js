import { uniqBy } from "es-toolkit/array/uniqBy";

import { ITEM_TYPES } from "../constants/itemTypes";
import { DOCUMENT_BUILDERS } from "../domain/search/searchDocuments";
import { buildMatchQuery, parseSearchPhrases } from "../domain/search/searchText";
import { buildSnippet, hasMatch } from "../domain/search/snippets";
import { JSON_LIST } from "./jsonList";
import { listPlainTexts } from "./noteLinks";
import { selectRecords } from "./recordTables";
import { getSearchTables } from "./searchIndex";

const TITLE_WEIGHT = 10;

/**
 * `scoreSql` is an SQL expression for a row of `searchTable`. The lowest score ranks first, and
 * among equal scores the record that was added last.
 */
function selectMatches(reader, collection, { searchTable, matchQuery, scoreSql, limit, category }) {
  // The unary plus keeps SQLite from running the FTS5 query once for each note of the category.
  const categoryCondition = `AND +rowid IN (
    SELECT documentId FROM notes CROSS JOIN searchDocuments ON collection = 'notes' AND recordId = id
    WHERE category = ?)`;

  return selectRecords(
    reader,
    `SELECT record.* FROM (
       SELECT rowid AS documentId, ${scoreSql} AS score
       FROM ${searchTable} WHERE ${searchTable} MATCH ? ${category ? categoryCondition : ""}
       ORDER BY score, documentId DESC LIMIT ?
     )
     CROSS JOIN searchDocuments USING (documentId)
     CROSS JOIN ${collection} AS record ON record.id = recordId
     ORDER BY score, documentId DESC`,
    category ? [matchQuery, category, limit] : [matchQuery, limit],
  );
}

/**
 * Every match holds every phrase, so the shortest title is the closest. BM25 gives nearly the same
 * order, in more than twice the time.
 */
function selectTitleMatches(reader, collection, { phrases, ...options }) {
  const searchTable = getSearchTables(collection).titleTable;
  return selectMatches(reader, collection, {
    ...options,
    searchTable,
    matchQuery: `title : (${buildMatchQuery(phrases)})`,
    scoreSql: `(SELECT titleLength FROM searchDocuments WHERE documentId = ${searchTable}.rowid)`,
  });
}

function isSingleLetter({ tokens }) {
  return /^[a-z]$/.test(tokens.join(""));
}

/**
 * For a one-letter prefix, FTS5 reads a large part of the index. Nearly every long text has such a
 * word, so the best matches of the other phrases are tested for it first.
 */
async function selectFullMatches(reader, collection, { phrases, ...options }) {
  const searchTable = getSearchTables(collection).fullTable;
  const selectPhrases = (selectedPhrases) =>
    selectMatches(reader, collection, {
      ...options,
      searchTable,
      matchQuery: buildMatchQuery(selectedPhrases),
      scoreSql: `bm25(${searchTable}, ${TITLE_WEIGHT}, 1)`,
    });

  if (phrases.length > 1 && isSingleLetter(phrases.at(-1))) {
    const candidates = await selectPhrases(phrases.slice(0, -1));
    const matches = candidates.filter((record) => {
      const { title, body } = DOCUMENT_BUILDERS[collection](record);
      return hasMatch(`${title}\n${body}`, phrases.slice(-1));
    });
    if (candidates.length < options.limit || matches.length === options.limit) return matches;
  }
  return selectPhrases(phrases);
}

/**
 * Returns the records of `collection` that match all `phrases`: those that match by title, then the
 * others. A common word fills `limit` with titles, so no body is ranked.
 */
export async function searchRecords(reader, collection, { isTitleOnly, ...options }) {
  if (options.phrases.length === 0) return [];
  const titleMatches = await selectTitleMatches(reader, collection, options);
  if (isTitleOnly || titleMatches.length === options.limit) return titleMatches;

  const matches = await selectFullMatches(reader, collection, options);
  return uniqBy([...titleMatches, ...matches], (record) => record.id).slice(0, options.limit);
}

/** Returns, for each of `notes`, the snippet of its first matching block, or of its first text. */
export async function listNoteSnippets(reader, notes, phrases) {
  const excerpts = notes.map(({ blocks, links }) => {
    const block =
      blocks.find(({ text }) => hasMatch(text, phrases)) ?? blocks.find(({ text }) => text !== "");
    return { links, text: block?.text ?? "" };
  });
  const texts = await listPlainTexts(reader, excerpts);
  return texts.map((text) => buildSnippet(text, phrases));
}

function listSnippets(reader, collection, records, phrases) {
  if (collection === "notes") return listNoteSnippets(reader, records, phrases);
  return records.map((record) => {
    const lines = DOCUMENT_BUILDERS[collection](record).body.split("\n");
    return buildSnippet(lines.find((line) => hasMatch(line, phrases)) ?? lines[0], phrases);
  });
}

async function findProjectTitles(reader, records) {
  const projectIds = records.map((record) => record.projectId).filter(Boolean);
  if (projectIds.length === 0) return new Map();
  const rows = await reader.selectRows(`SELECT id, title FROM projects WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(projectIds),
  ]);
  return new Map(rows.map((row) => [row.id, row.title]));
}

async function searchGroup(reader, type, { phrases, limit }) {
  const { collection } = ITEM_TYPES[type];
  const matches = await searchRecords(reader, collection, { phrases, limit: limit + 1 });
  if (matches.length === 0) return null;

  const records = matches.slice(0, limit);
  const snippets = await listSnippets(reader, collection, records, phrases);
  const projectTitles = await findProjectTitles(reader, records);
  const results = records.map((record, index) => ({
    type,
    id: record.id,
    titleSpans: buildSnippet(DOCUMENT_BUILDERS[collection](record).title, phrases),
    snippetSpans: snippets[index],
    projectTitle: projectTitles.get(record.projectId) ?? null,
    isDone: Boolean(record.done || record.completedAt),
  }));
  return { type, results, hasMore: matches.length > limit };
}

/** Returns a group `{type, results, hasMore}` for each item type, or only `type`, with a match. */
export async function searchItems(reader, { searchText, type = null, limit }) {
  const phrases = parseSearchPhrases(searchText);
  const types = type ? [type] : Object.keys(ITEM_TYPES);
  const groups = await Promise.all(
    types.map((groupType) => searchGroup(reader, groupType, { phrases, limit })),
  );
  return groups.filter(Boolean);
}
