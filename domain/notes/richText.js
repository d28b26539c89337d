import { clipSpans, joinSpanText } from "../textSpans";
import { formatBullets } from "./listItems";
import { splitFencedCode, tokenizeInline } from "./markdown";
import { resolveLinkTarget } from "./wikiLinks";

const FORMAT_FLAGS = { strong: "isBold", em: "isItalic", s: "isStruck" };
const FENCE_LINE_PATTERN = /^ *(?:```|~~~).*\n|\n *(?:`{3,}|~{3,}) *$/g;
const SENTENCE_END_PATTERN = /[.!?](?=\s)|[。！？\n]/;
const SENTENCE_LEAD_LENGTH = 70;

function buildLinkSpan({ target, label }, linksByKey) {
  const { toNoteId, title, fragment } = resolveLinkTarget(target, linksByKey);
  return { text: label ?? title + fragment, link: { toNoteId, title } };
}

function parseInlineSpans(text, linksByKey) {
  const spans = [];
  const format = {};
  for (const token of tokenizeInline(text)) {
    if (token.tag in FORMAT_FLAGS) format[FORMAT_FLAGS[token.tag]] = token.nesting > 0;
    else if (token.tag === "a") format.url = token.attrGet("href");
    else if (token.type === "wiki_link")
      spans.push({ ...format, ...buildLinkSpan(token.meta, linksByKey) });
    else spans.push({ ...format, text: token.content, isCode: token.tag === "code" });
  }
  return spans.filter((span) => span.text !== "");
}

/** Returns a block's `text` as spans `{text, isBold, isItalic, isStruck, isCode, url, link}`. */
export function parseRichText(text, linksByKey) {
  return splitFencedCode(text).flatMap((segment) =>
    segment.isCode
      ? [{ text: segment.text.replace(FENCE_LINE_PATTERN, ""), isCode: true }]
      : parseInlineSpans(formatBullets(segment.text), linksByKey),
  );
}

/** Returns `text` as it reads on screen, without Markdown. */
export function toPlainText(text, linksByKey = new Map()) {
  return joinSpanText(parseRichText(text, linksByKey));
}

/** Returns the sentence of `text` around its first link to `noteId`, with the link highlighted. */
export function buildLinkSentence(text, linksByKey, noteId) {
  const spans = parseRichText(text, linksByKey);
  const linkIndex = spans.findIndex((span) => span.link?.toNoteId === noteId);
  if (linkIndex === -1) return [];

  const textBefore = joinSpanText(spans.slice(0, linkIndex));
  const textAfter = joinSpanText(spans.slice(linkIndex + 1));
  const endOffset = textAfter.search(SENTENCE_END_PATTERN) + 1 || textAfter.length;
  const sentenceSpans = [
    { text: textBefore.split(SENTENCE_END_PATTERN).at(-1).trimStart(), isHighlighted: false },
    { text: spans[linkIndex].text, isHighlighted: true },
    { text: textAfter.slice(0, endOffset).trimEnd(), isHighlighted: false },
  ];
  return clipSpans(sentenceSpans, SENTENCE_LEAD_LENGTH);
}
