// Keeps `noteSummaries` and `noteLinks` equal to what the stored notes imply.
import { getTitleKey } from "../domain/notes/titles";
import { listLinkTargets, splitLinkTarget } from "../domain/notes/wikiLinks";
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

export async function unindexNotes(transaction, ids) {
  const parameters = [JSON.stringify(ids)];
  await transaction.runStatement(`DELETE FROM noteSummaries WHERE id IN ${JSON_LIST}`, parameters);
  await transaction.runStatement(
    `DELETE FROM noteLinks WHERE fromNoteId IN ${JSON_LIST}`,
    parameters,
  );
}

export async function indexNotes(transaction, notes) {
  const ids = notes.map((note) => note.id);
  const summaryRows = notes.map((note) => [
    note.id,
    getTitleKey(note.title),
    buildExcerptSource(note.blocks),
  ]);
  const linkRows = notes.flatMap((note) =>
    listLinks(note).map((link) => [note.id, getTitleKey(link.title), link.toNoteId]),
  );

  await unindexNotes(transaction, ids);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO noteSummaries (id, titleKey, excerpt)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(summaryRows)],
  );
  await transaction.runStatement(
    `INSERT OR IGNORE INTO noteLinks (fromNoteId, titleKey, toNoteId)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(linkRows)],
  );
}
