import { uniqBy } from "es-toolkit/array/uniqBy";

import { splitFencedCode, tokenizeInline } from "./markdown";
import { getTitleKey } from "./titles";

// A `#` beside a space belongs to the title, as in "C# notes" and "Bed #2".
const HEADING_SEPARATOR_PATTERN = /\S#\S/;

/** Returns `{target, label, targetStart, targetEnd}` for each wiki link of `text` outside code. */
export function parseWikiLinks(text) {
  if (!text.includes("[[")) return [];
  return splitFencedCode(text)
    .filter((segment) => !segment.isCode)
    .flatMap((segment) =>
      tokenizeInline(segment.text)
        .filter((token) => token.type === "wiki_link")
        .map(({ meta }) => ({
          ...meta,
          targetStart: segment.start + meta.targetStart,
          targetEnd: segment.start + meta.targetEnd,
        })),
    );
}

/** Splits the target `Soil#Mix` into the title `Soil` and the fragment `#Mix`. */
export function splitLinkTarget(target) {
  const titleLength = target.search(HEADING_SEPARATOR_PATTERN) + 1 || target.length;
  return { title: target.slice(0, titleLength), fragment: target.slice(titleLength) };
}

/** Returns each distinct link target of `blocks`, as it is written. */
export function listLinkTargets(blocks) {
  const targets = blocks.flatMap((block) => parseWikiLinks(block.text).map((link) => link.target));
  return uniqBy(targets, getTitleKey);
}

/** Indexes NoteLinks by the key of their titles, for `resolveLinkTarget`. */
export function indexLinks(links) {
  return new Map(links.map((link) => [getTitleKey(link.title), link]));
}

/** Returns `{toNoteId, title, fragment}` for a written `target`. A whole title beats a fragment. */
export function resolveLinkTarget(target, linksByKey) {
  const wholeTitleLink = linksByKey.get(getTitleKey(target));
  if (wholeTitleLink?.toNoteId) return { ...wholeTitleLink, fragment: "" };

  const { title, fragment } = splitLinkTarget(target);
  const link = linksByKey.get(getTitleKey(title));
  return link?.toNoteId ? { ...link, fragment } : { toNoteId: null, title, fragment };
}

export function deduplicateLinks(links) {
  return uniqBy(links, (link) => getTitleKey(link.title));
}

/** Returns the NoteLinks to save for the written `targets`. */
export function buildNoteLinks(targets, linksByKey) {
  const links = targets.map((target) => {
    const { toNoteId, fragment } = resolveLinkTarget(target, linksByKey);
    return { toNoteId, title: target.slice(0, target.length - fragment.length) };
  });
  return deduplicateLinks(links);
}

/** Rewrites each link of `text` with the title that `linksByKey` gives it. Labels stay. */
export function rewriteLinkTitles(text, linksByKey) {
  let rewrittenText = "";
  let offset = 0;
  for (const { target, targetStart, targetEnd } of parseWikiLinks(text)) {
    const { toNoteId, title, fragment } = resolveLinkTarget(target, linksByKey);
    if (!toNoteId) continue;
    rewrittenText += text.slice(offset, targetStart) + title + fragment;
    offset = targetEnd;
  }
  return rewrittenText + text.slice(offset);
}

/** Tells whether `text` has a link that is written with the title whose key is `titleKey`. */
export function hasLinkToTitle(text, titleKey) {
  return parseWikiLinks(text).some(({ target }) =>
    [target, splitLinkTarget(target).title].some((title) => getTitleKey(title) === titleKey),
  );
}
