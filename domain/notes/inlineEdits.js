// Edits within one block's text. Each returns the new `{text, selection}`.
import { MAX_LENGTH } from "../../constants/limits";

const LINK_END_PATTERN = /^[^[\]|\n]*(\|[^[\]\n]*)?\]\]/;

export function createCaret(offset) {
  return { start: offset, end: offset };
}

/** One or three asterisks hold an italic marker; two are only a bold one. */
function startsWithMarker(text, marker) {
  return marker === "*" ? /^(\*|\*{3})(?!\*)/.test(text) : text.startsWith(marker);
}

/** Wraps the selection in a Markdown `marker`, or removes the marker that is around it. */
export function toggleMarker(text, selection, marker) {
  // Markdown ignores a marker that has a space on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const contentStart = selection.start + selectedText.indexOf(content);
  const head = text.slice(0, contentStart);
  const tail = text.slice(contentStart + content.length);
  const isWrapped = head.endsWith(marker) && startsWithMarker(tail, marker);

  if (!isWrapped && content === "" && startsWithMarker(tail, marker)) {
    return { text, selection: createCaret(contentStart + marker.length) };
  }
  const newHead = isWrapped ? head.slice(0, -marker.length) : head + marker;
  const newTail = isWrapped ? tail.slice(marker.length) : marker + tail;
  return {
    text: newHead + content + newTail,
    selection: { start: newHead.length, end: newHead.length + content.length },
  };
}

/** Inserts `[[` before the selection, which becomes the query of the link picker. */
export function startLink(text, { start, end }) {
  return { text: `${text.slice(0, start)}[[${text.slice(start)}`, selection: createCaret(end + 2) };
}

/** Returns what has been typed between an unclosed `[[` and the `caret`, or null. */
export function findLinkQuery(text, caret) {
  const head = text.slice(0, caret);
  if (!head.includes("[[")) return null;
  const query = head.slice(head.lastIndexOf("[[") + 2);
  return /\]\]|[|\n]/.test(query) || query.length > MAX_LENGTH.noteTitle ? null : query;
}

/** Completes the link at `caret` with `title`. In an existing link it replaces only the title. */
export function completeLink(text, caret, title) {
  const titleStart = text.slice(0, caret).lastIndexOf("[[") + 2;
  const [linkEnd = "", label = ""] = LINK_END_PATTERN.exec(text.slice(caret)) ?? [];
  const head = `${text.slice(0, titleStart)}${title}${label}]]`;
  return { text: head + text.slice(caret + linkEnd.length), selection: createCaret(head.length) };
}

/**
 * Returns the offset in the Markdown `text` after the word that was tapped at (`x`, `y`). `lines`
 * is the layout of the rendered text, from `onTextLayout`.
 */
export function findTappedOffset(text, lines, { x, y }) {
  const lineIndex = lines.findIndex((line) => y < line.y + line.height);
  if (lineIndex === -1) return text.length;
  const line = lines[lineIndex];
  const column = Math.max(Math.floor(((x - line.x) / line.width) * line.text.length), 0);
  if (lineIndex === lines.length - 1 && column >= line.text.length) return text.length;

  const [wordEnding] = /^\w*/.exec(line.text.slice(column));
  const previousLines = lines.slice(0, lineIndex).map((previousLine) => previousLine.text);
  const renderedHead = previousLines.join("") + line.text.slice(0, column) + wordEnding;
  // The rendered text is the Markdown without its markers, so its characters occur in order.
  let offset = 0;
  for (const character of renderedHead.trimEnd()) {
    const index = text.indexOf(character, offset);
    if (index !== -1) offset = index + character.length;
  }
  return offset;
}
