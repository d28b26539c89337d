// Each edit returns `{blocks, caret}`: the blocks that replace the edited ones, and the caret's
// offset in the last of them. That block keeps the edited block's id, so its native input stays
// mounted and the keyboard stays open.
import { buildBlocksFromText, createBlock, parseBlockMarker } from "./blocks";
import { parseListMarker } from "./listItems";
import { splitFencedCode } from "./markdown";

/** Tells whether `text` is `previousText` with only a line break added, at `offset`. */
export function isLineBreakInsertion(previousText, text, offset) {
  return text === `${previousText.slice(0, offset)}\n${previousText.slice(offset)}`;
}

/** Splits `text` into what was inserted into `previousText`, and the text before and after it. */
function findInsertion(previousText, text, previousCaret) {
  // Beside an existing line break, only the caret tells on which side the new one is.
  if (isLineBreakInsertion(previousText, text, previousCaret)) {
    const head = previousText.slice(0, previousCaret);
    return { head, insertedText: "\n", tail: previousText.slice(previousCaret) };
  }
  const maxSharedLength = Math.min(previousText.length, text.length);
  let headLength = 0;
  while (headLength < maxSharedLength && previousText[headLength] === text[headLength]) {
    headLength += 1;
  }
  let tailLength = 0;
  while (
    headLength + tailLength < maxSharedLength &&
    previousText.at(-1 - tailLength) === text.at(-1 - tailLength)
  ) {
    tailLength += 1;
  }
  const tailStart = text.length - tailLength;
  return {
    head: text.slice(0, headLength),
    insertedText: text.slice(headLength, tailStart),
    tail: text.slice(tailStart),
  };
}

function endsInOpenFence(text) {
  return splitFencedCode(`${text}\ncode`).at(-1).isCode;
}

export function convertBlock(block, type) {
  return { ...block, type, checked: false };
}

export function splitBlock(block, offset) {
  if (block.text === "" && !["paragraph", "image"].includes(block.type)) {
    return { blocks: [convertBlock(block, "paragraph")], caret: 0 };
  }
  const type = block.type === "checklist" ? "checklist" : "paragraph";
  if (offset === 0 && block.type !== "image") {
    return { blocks: [createBlock({ type }), block], caret: 0 };
  }
  const { id, text, ...fields } = block;
  const headBlock = createBlock({ ...fields, text: text.slice(0, offset) });
  return { blocks: [headBlock, createBlock({ id, type, text: text.slice(offset) })], caret: 0 };
}

export function mergeBlocks(previousBlock, block) {
  return {
    blocks: [{ ...previousBlock, id: block.id, text: previousBlock.text + block.text }],
    caret: previousBlock.text.length,
  };
}

/** Splits the block. After a list item the list continues, and an empty last item ends it. */
function applyEnter(block, offset) {
  const line = block.text.slice(0, offset).split("\n").at(-1);
  const listMarker = block.type === "paragraph" && parseListMarker(line);
  if (!listMarker) return splitBlock(block, offset);

  if (line === listMarker.marker && offset === block.text.length) {
    const text = block.text.slice(0, -line.length);
    return { blocks: [{ ...block, text }], caret: text.length };
  }
  const [headBlock, tailBlock] = splitBlock(block, offset).blocks;
  return {
    blocks: [headBlock, { ...tailBlock, text: listMarker.nextMarker + tailBlock.text }],
    caret: listMarker.nextMarker.length,
  };
}

function pasteLines(block, { head, insertedText, tail }) {
  const blocks = buildBlocksFromText(head + insertedText);
  if (blocks.length === 0) blocks.push(createBlock());
  if (block.type !== "paragraph") blocks[0] = { ...block, id: blocks[0].id, text: blocks[0].text };
  if (/\n\s*$/.test(insertedText)) blocks.push(createBlock());

  const lastBlock = blocks.pop();
  return {
    blocks: [...blocks, { ...lastBlock, id: block.id, text: lastBlock.text + tail }],
    caret: lastBlock.text.length,
  };
}

/**
 * Applies the new `text` of a block's input. Soft keyboards report keys unreliably, so Enter, a
 * paste and a marker such as `# ` are all recognized from the text.
 */
export function applyTextChange(block, text, previousCaret = block.text.length) {
  const insertion = findInsertion(block.text, text, previousCaret);
  const { head, insertedText, tail } = insertion;

  if (insertedText.includes("\n") && !endsInOpenFence(head)) {
    // A keyboard can commit a corrected word together with Enter.
    const isEnter = insertedText.indexOf("\n") === insertedText.length - 1;
    if (!isEnter) return pasteLines(block, insertion);
    const line = head + insertedText.trimEnd();
    return applyEnter({ ...block, text: line + tail }, line.length);
  }

  const isConvertible = block.type === "paragraph" && !parseBlockMarker(block.text);
  const editedBlock = { ...block, text, ...(isConvertible && parseBlockMarker(text)) };
  return { blocks: [editedBlock], caret: Math.max(editedBlock.text.length - tail.length, 0) };
}
