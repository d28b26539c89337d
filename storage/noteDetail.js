import { buildLinkSentence } from "../domain/notes/richText";
import { hasLinkToTitle } from "../domain/notes/wikiLinks";
import { applyCurrentLinkTitles, RESOLVED_NOTE_ID, resolveNoteLinks } from "./noteLinks";
import { findRecord, selectRecords } from "./recordTables";

// These SQL fragments describe the `noteSummaries` row named `target`.
const IS_BACKLINK = `link.fromNoteId != target.id AND (
  link.toNoteId = target.id OR (
    link.titleKey IN (
      SELECT target.titleKey UNION ALL
      SELECT titleKey FROM noteLinks WHERE fromNoteId = target.id AND toNoteId = target.id
    ) AND ${RESOLVED_NOTE_ID} = target.id
  )
)`;
export const BACKLINK_COUNT = `(SELECT count(DISTINCT fromNoteId) FROM noteLinks AS link WHERE ${IS_BACKLINK})`;
export const HAS_DUPLICATE_TITLE =
  "EXISTS (SELECT 1 FROM noteSummaries WHERE titleKey = target.titleKey AND id != target.id)";

/** Returns the note with its links as current titles and its `storedBlocks` as stored, or null. */
export async function findNoteDetail(reader, id) {
  const storedNote = await findRecord(reader, "notes", id);
  if (!storedNote) return null;

  const [note] = await applyCurrentLinkTitles(reader, [storedNote]);
  const { hasDuplicateTitle } = await reader.selectRow(
    `SELECT ${HAS_DUPLICATE_TITLE} AS hasDuplicateTitle FROM noteSummaries AS target WHERE id = ?`,
    [id],
  );
  return {
    ...note,
    storedBlocks: storedNote.blocks,
    hasDuplicateTitle: Boolean(hasDuplicateTitle),
  };
}

/** Returns the latest `limit` notes that link to `noteId`, each with the sentence around its link. */
export async function listBacklinks(reader, { noteId, limit }) {
  const sources = await selectRecords(
    reader,
    `SELECT notes.id, title, links, blocks, titleKey, totalCount FROM (
       SELECT fromNoteId, link.titleKey, count(*) OVER () AS totalCount
       FROM noteSummaries AS target
       CROSS JOIN noteLinks AS link ON ${IS_BACKLINK}
       CROSS JOIN notes ON notes.id = fromNoteId
       WHERE target.id = ? GROUP BY fromNoteId ORDER BY updatedAt DESC, fromNoteId LIMIT ?
     ) CROSS JOIN notes ON notes.id = fromNoteId ORDER BY updatedAt DESC, fromNoteId`,
    [noteId, limit],
  );
  const excerpts = sources.map(({ links, blocks, titleKey }) => ({
    links,
    blocks: [blocks.find((block) => hasLinkToTitle(block.text, titleKey)) ?? { text: "" }],
  }));
  const resolutions = await resolveNoteLinks(reader, excerpts);
  const backlinks = sources.map(({ id, title }, index) => {
    const [{ text }] = excerpts[index].blocks;
    return {
      id,
      title,
      sentenceSpans: buildLinkSentence(text, resolutions[index].linksByKey, noteId),
    };
  });
  return { backlinks, totalCount: sources[0]?.totalCount ?? 0 };
}
