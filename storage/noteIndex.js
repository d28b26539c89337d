// Keeps `noteSummaries` and `noteLinks` equal to what the stored notes imply.
import { getTitleKey } from "../domain/notes/titles";
import { listLinkTargets, splitLinkTarget } from "../domain/notes/wikiLinks";
import { listChangedRecords, listReplacedIds } from "./changedRecords";
import { JSON_LIST } from "./jsonList";

const EXCERPT_SOURCE_LENGTH = 400;

/** The excerpt is stored as Markdown, so that its links can read as their current titles. */
function buildExcerptSource(blocks) {
  let source = "";
  for (const block of blocks) {
    if (source.length >= EXCERPT_SOURCE_LENGTH) break;
    source += `${block.text}\n`;
  }
  // The cut can leave the first half of a surrogate pair.
  return source.slice(0, EXCERPT_SOURCE_LENGTH).replace(/[\uD800-\uDBFF]$/, "");
}

/** `links` is optional on the wire, so the links of a note without it come from its text. */
function listLinks({ links, blocks }) {
  if (links.length > 0) return links;
  return listLinkTargets(blocks).map((target) => ({
    toNoteId: null,
    title: splitLinkTarget(target).title,
  }));
}

function buildSummaryRow(note) {
  return [note.id, getTitleKey(note.title), buildExcerptSource(note.blocks)];
}

function buildLinkRows(note) {
  return listLinks(note).map((link) => [note.id, getTitleKey(link.title), link.toNoteId]);
}

async function storeSummaries(transaction, rows) {
  if (rows.length === 0) return;
  await transaction.runStatement(
    `INSERT OR REPLACE INTO noteSummaries (id, titleKey, excerpt)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function insertLinks(transaction, rows) {
  if (rows.length === 0) return;
  await transaction.runStatement(
    `INSERT OR IGNORE INTO noteLinks (fromNoteId, titleKey, toNoteId)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

async function deleteLinks(transaction, noteIds) {
  if (noteIds.length === 0) return;
  await transaction.runStatement(`DELETE FROM noteLinks WHERE fromNoteId IN ${JSON_LIST}`, [
    JSON.stringify(noteIds),
  ]);
}

export async function unindexNotes(transaction, ids) {
  await transaction.runStatement(`DELETE FROM noteSummaries WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
  await deleteLinks(transaction, ids);
}

export async function indexNotes(transaction, notes, previousById) {
  const notesWithNewSummary = listChangedRecords(notes, previousById, buildSummaryRow);
  await storeSummaries(transaction, notesWithNewSummary.map(buildSummaryRow));

  const notesWithNewLinks = listChangedRecords(notes, previousById, buildLinkRows);
  await deleteLinks(transaction, listReplacedIds(notesWithNewLinks, previousById));
  await insertLinks(transaction, notesWithNewLinks.flatMap(buildLinkRows));
}
