// A NoteLink `{toNoteId, title}` binds the title written in a note's text to a note. It resolves by
// id, then by a note's title, then by a former title, which a note keeps as a NoteLink to itself.
import { toPlainText } from "../domain/notes/richText";
import { getTitleKey } from "../domain/notes/titles";
import {
  buildNoteLinks,
  deduplicateLinks,
  indexLinks,
  listLinkTargets,
  resolveLinkTarget,
  rewriteLinkTitles,
  splitLinkTarget,
} from "../domain/notes/wikiLinks";

/** The id of the note that the row `link`, with `toNoteId` and `titleKey`, resolves to. */
export const RESOLVED_NOTE_ID = `coalesce(
  (SELECT id FROM noteSummaries WHERE id = link.toNoteId),
  (SELECT min(id) FROM noteSummaries WHERE titleKey = link.titleKey),
  (SELECT min(toNoteId) FROM noteLinks WHERE titleKey = link.titleKey AND fromNoteId = toNoteId)
)`;

function listLookups(note, targets) {
  const boundLinks = indexLinks(note.links ?? []);
  const titles = new Set(targets.flatMap((target) => [target, splitLinkTarget(target).title]));
  return [...titles].map(getTitleKey).map((key) => [key, boundLinks.get(key)?.toNoteId ?? null]);
}

/**
 * Returns `{targets, linksByKey}` for each of `notes`: the link targets written in its `blocks`, and
 * the id and current title of the note that each written title resolves to.
 */
export async function resolveNoteLinks(reader, notes) {
  const resolutions = notes.map((note) => ({
    targets: listLinkTargets(note.blocks ?? []),
    linksByKey: new Map(),
  }));
  const lookups = notes.flatMap((note, index) =>
    listLookups(note, resolutions[index].targets).map((lookup) => [index, ...lookup]),
  );
  if (lookups.length === 0) return resolutions;

  const rows = await reader.selectRows(
    `WITH link AS MATERIALIZED (
       SELECT value ->> 0 AS noteIndex, value ->> 1 AS titleKey, value ->> 2 AS toNoteId
       FROM json_each(?)
     )
     SELECT link.noteIndex, link.titleKey, notes.id, notes.title
     FROM link CROSS JOIN notes ON notes.id = ${RESOLVED_NOTE_ID}`,
    [JSON.stringify(lookups)],
  );
  for (const { noteIndex, titleKey, id, title } of rows) {
    resolutions[noteIndex].linksByKey.set(titleKey, { toNoteId: id, title });
  }
  return resolutions;
}

/**
 * Returns `notes` with the `links` to save for their `blocks`. A title that a note's `links` already
 * binds to an existing note keeps that note.
 */
export async function bindNoteLinks(reader, notes) {
  const resolutions = await resolveNoteLinks(reader, notes);
  return notes.map((note, index) => {
    const { targets, linksByKey } = resolutions[index];
    return { ...note, links: buildNoteLinks(targets, linksByKey) };
  });
}

/** Returns `notes` with every link, in `blocks` and in `links`, reading as its current title. */
export async function applyCurrentLinkTitles(reader, notes) {
  const resolutions = await resolveNoteLinks(reader, notes);
  return notes.map((note, index) => {
    const { targets, linksByKey } = resolutions[index];
    const links = targets.map((target) => {
      const { toNoteId, title } = resolveLinkTarget(target, linksByKey);
      return { toNoteId, title };
    });
    const blocks = note.blocks.map((block) => ({
      ...block,
      text: rewriteLinkTitles(block.text, linksByKey),
    }));
    return { ...note, blocks, links: deduplicateLinks(links) };
  });
}

/** Returns each excerpt `{text, links}` without Markdown, and with its links as current titles. */
export async function listPlainTexts(reader, excerpts) {
  const notes = excerpts.map(({ text, links }) => ({ links, blocks: [{ text }] }));
  const resolutions = await resolveNoteLinks(reader, notes);
  return excerpts.map(({ text }, index) => toPlainText(text, resolutions[index].linksByKey));
}

/**
 * Returns the `links` of `note`, with a link to itself for each of `formerTitles` that an unbound
 * link still uses. Such a link, written before the note existed, then survives the rename.
 */
export async function addFormerTitles(reader, note, formerTitles) {
  const links = [...note.links];
  for (const title of formerTitles) {
    if (getTitleKey(title) === getTitleKey(note.title)) continue;
    const unboundLink = await reader.selectRow(
      `SELECT 1 FROM noteLinks
       WHERE titleKey = ? AND NOT EXISTS (SELECT 1 FROM noteSummaries WHERE id = toNoteId) LIMIT 1`,
      [getTitleKey(title)],
    );
    if (unboundLink) links.push({ toNoteId: note.id, title });
  }
  return deduplicateLinks(links);
}
