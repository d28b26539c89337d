// Turns notes into the files of an Obsidian vault.
import { parsePath } from "../import/paths";
import { isBlankBlock } from "../notes/blocks";
import { splitFencedCode } from "../notes/markdown";
import { getTitleKey } from "../notes/titles";
import { countUtf8Bytes } from "../text";
import { addExportedNames, hasFrontMatter } from "./frontMatter";
import { listIndentedCodeLines } from "./markdownSections";

export const ATTACHMENT_DIRECTORY = "Attachments";

// File systems forbid the first of these characters, and Obsidian's links the last four.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}<>:"/\\|?*#^[\]]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// A name has at most 255 bytes, which must leave room for a number and the extension.
const MAX_NAME_BYTES = 200;
const BLOCK_MARKER_PATTERN = /^(?=#{1,6}(?: |$)|>|[-*+] \[[ xX]\]|&#(?:9|32);)/gm;
const HEADING_UNDERLINE_PATTERN = /(\S *\n)(?=(?:-+|=+) *$)/gm;
const HEADING_CLOSER_PATTERN = /(^| )#+ *$/;
// An indented fence belongs to a list item, and ends with it.
const OPENING_FENCE_PATTERN = /^(`{3,}|~{3,})/;
const NESTED_BLOCK_PATTERN = /^\s+(?:[-*+] |\d+[.)] |```|~~~)/;

function toSafeName(text) {
  const characters = Array.from(text.normalize("NFC").replace(UNSAFE_CHARACTER_PATTERN, " "));
  while (countUtf8Bytes(characters.join("")) > MAX_NAME_BYTES) characters.pop();
  const name = characters
    .join("")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(/\.(md|markdown)$/i, " $1")
    .replace(WINDOWS_DEVICE_PATTERN, "$1_");
  return name || "Untitled";
}

/** Returns each note's path by id. Names are unique in the vault, so a link needs no directory. */
export function assignNotePaths(notes) {
  const nameKeys = new Set();
  const entries = notes.map(({ id, title, category }) => {
    const safeName = toSafeName(title);
    let name = safeName;
    for (let number = 2; nameKeys.has(getTitleKey(name)); number += 1) {
      name = `${safeName} ${number}`;
    }
    nameKeys.add(getTitleKey(name));
    return [id, category ? `${toSafeName(category)}/${name}.md` : `${name}.md`];
  });
  return new Map(entries);
}

export function getAttachmentPath(mediaPath) {
  return `${ATTACHMENT_DIRECTORY}/${parsePath(mediaPath).fileName}`;
}

/** Keeps a paragraph's line from being read as a heading, quote, checklist item or indent. */
function escapeBlockMarkers(text) {
  return splitFencedCode(text)
    .map((segment) =>
      segment.isCode
        ? segment.text
        : segment.text
            .replace(BLOCK_MARKER_PATTERN, "\\")
            .replace(HEADING_UNDERLINE_PATTERN, "$1\\"),
    )
    .join("");
}

/**
 * Markdown reads an indented line as code, or as part of a checklist item above it, so the indent's
 * first character is written as a character reference. A list or fence stays nested in that item.
 */
function encodeIndents(text, followsChecklist) {
  if (followsChecklist && NESTED_BLOCK_PATTERN.test(text)) return text;
  const lineIndexes = new Set(listIndentedCodeLines(text));
  if (followsChecklist) lineIndexes.add(0);
  const encodeIndent = (line) => line.replace(/^[ \t]/, (indent) => `&#${indent.charCodeAt(0)};`);
  return text
    .split("\n")
    .map((line, index) => (lineIndexes.has(index) ? encodeIndent(line) : line))
    .join("\n");
}

/** An unclosed fence ends with its block in a note, but would extend to the end of a file. */
function closeFence(text) {
  const lastSegment = splitFencedCode(`${text}\nnext block`).at(-1);
  const fence = lastSegment.isCode && OPENING_FENCE_PATTERN.exec(lastSegment.text)?.[0];
  return fence ? `${text}\n${fence}` : text;
}

/** Markdown drops a heading's trailing `#`, so such a heading gets one more. */
function formatHeading(text) {
  const line = text.replace(/\n/g, " ");
  return HEADING_CLOSER_PATTERN.test(line) ? `## ${line} #` : `## ${line}`;
}

function formatBlock({ type, text, checked, mediaPath }, rootPath, followsChecklist) {
  if (type === "heading") return formatHeading(text);
  if (type === "quote") return `> ${text.replace(/\n/g, "\n> ")}`;
  if (type === "checklist") return `- [${checked ? "x" : " "}] ${text.replace(/\n/g, "\n  ")}`;
  if (type === "image" && mediaPath) {
    const label = text.replace(/[[\]\\]/g, "\\$&").replace(/\n/g, " ");
    return `![${label}](${rootPath}${getAttachmentPath(mediaPath)})`;
  }
  if (hasFrontMatter(text)) return closeFence(text);
  return closeFence(encodeIndents(escapeBlockMarkers(text), followsChecklist));
}

/** Returns the text of the file at `path`. The links of `blocks` must already be file names. */
export function formatNoteFile({ title, category, blocks }, path) {
  const { directories, baseName } = parsePath(path);
  const text = blocks
    .filter((block) => !isBlankBlock(block))
    .map((block, index, writtenBlocks) => {
      const nextBlock = writtenBlocks[index + 1];
      const isInChecklist = block.type === "checklist" && nextBlock?.type === "checklist";
      const separator = !nextBlock || isInChecklist ? "\n" : "\n\n";
      const followsChecklist = writtenBlocks[index - 1]?.type === "checklist";
      return formatBlock(block, "../".repeat(directories.length), followsChecklist) + separator;
    })
    .join("");

  const names = { title, category: category || undefined };
  const isPathExact = baseName === title && directories[0] === names.category;
  return isPathExact ? text : addExportedNames(text, names);
}
