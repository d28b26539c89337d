import { v4 as createUuid } from "uuid";

import { splitFencedCode } from "./markdown";

const BLOCK_MARKERS = [
  { pattern: /^#{1,6} /, fields: { type: "heading" } },
  { pattern: /^> /, fields: { type: "quote" } },
  { pattern: /^(?:[-*] )?\[ ?\] /, fields: { type: "checklist" } },
  { pattern: /^(?:[-*] )?\[x\] /i, fields: { type: "checklist", checked: true } },
];

export function createBlock(fields = {}) {
  return {
    id: createUuid(),
    type: "paragraph",
    text: "",
    checked: false,
    mediaPath: null,
    ...fields,
  };
}

/** Returns the block fields that a leading marker such as `# ` gives `line`, or null. */
export function parseBlockMarker(line) {
  const marker = BLOCK_MARKERS.find(({ pattern }) => pattern.test(line));
  return marker ? { ...marker.fields, text: line.replace(marker.pattern, "") } : null;
}

/** Returns a block for each line of `text` that is not blank. Fenced code stays in one block. */
export function buildBlocksFromText(text) {
  return splitFencedCode(text.replace(/\r\n?/g, "\n")).flatMap((segment) => {
    if (segment.isCode) return [createBlock({ text: segment.text })];
    return segment.text
      .split("\n")
      .filter((line) => line.trim() !== "")
      .map((line) => createBlock(parseBlockMarker(line) ?? { text: line }));
  });
}

export function joinBlockText(blocks) {
  return blocks.map((block) => block.text).join("\n");
}

/** Returns at least one block, each with an id of its own. Ids are optional on the wire. */
export function toEditableBlocks(blocks) {
  if (blocks.length === 0) return [createBlock({ id: "block-0" })];
  const ids = new Set(blocks.map((block) => block.id).filter(Boolean));
  if (ids.size === blocks.length) return blocks;
  return blocks.map((block, index) => ({ ...block, id: `block-${index}` }));
}

export function isBlankBlock(block) {
  return block.type !== "image" && block.text.trim() === "";
}
