import { Platform } from "react-native";

import { showToast } from "../../context/toast";
import {
  applyTextChange,
  convertBlock,
  isLineBreakInsertion,
  mergeBlocks,
} from "../../domain/notes/blockEdits";
import { createBlock, isBlankBlock } from "../../domain/notes/blocks";
import {
  completeLink,
  createCaret,
  findLinkQuery,
  startLink,
  toggleMarker,
} from "../../domain/notes/inlineEdits";
import { indexLinks } from "../../domain/notes/wikiLinks";

// Android can report a Backspace after the change that it caused, or while it composes a word.
const ANDROID_KEY_LATENCY_MS = 80;

/** Selects what has been typed after `[[` in the active block, or null. */
export function selectLinkQuery({ blocks, activeBlockId, selection, isTyping }) {
  const block = isTyping && blocks.find(({ id }) => id === activeBlockId);
  return block ? findLinkQuery(block.text, selection.end) : null;
}

/**
 * The edits of a `createNoteDraft`'s blocks. The active block is the one with the input. The state's
 * `selection` follows that input, and `requestedSelection` is set only to move its caret.
 */
export function createBlockCommands({ store, applyEdit, flushEdits }) {
  let lastChangeTime = 0;
  // An input reports its caret after its text. If that text was split or converted in between, the
  // reported offset is one in the text that no longer exists.
  let staleCaret = null;
  // The link picker's first note, which Enter chooses.
  let suggestedNote = null;

  function isActive(id) {
    return store.getState().activeBlockId === id;
  }

  function findBlock(id = store.getState().activeBlockId) {
    const { blocks, selection } = store.getState();
    const index = blocks.findIndex((block) => block.id === id);
    return { blocks, index, block: blocks[index], selection };
  }

  function spliceBlocks(index, deleteCount, newBlocks, otherChanges) {
    const blocks = [...store.getState().blocks];
    blocks.splice(index, deleteCount, ...newBlocks);
    applyEdit({ blocks: blocks.length > 0 ? blocks : [createBlock()], ...otherChanges });
  }

  function requestSelection(selection) {
    return { selection, requestedSelection: selection, isTyping: false };
  }

  function activateBlock(id, caret = findBlock(id).block.text.length) {
    store.setState({ activeBlockId: id, ...requestSelection(createCaret(caret)) });
  }

  function stopEditing() {
    store.setState({ activeBlockId: null, focusedBlockId: null });
    return flushEdits();
  }

  function changeText(id, text) {
    const { block, index, selection: previousSelection } = findBlock(id);
    if (!block) return;
    lastChangeTime = Date.now();
    if (suggestedNote && isLineBreakInsertion(block.text, text, previousSelection.end)) {
      staleCaret = previousSelection.end + 1;
      linkToNote(suggestedNote);
      return;
    }
    const { blocks, caret } = applyTextChange(block, text, previousSelection.end);
    const selection = createCaret(caret);
    const editedText = blocks.at(-1).text;
    const isRewritten = editedText !== text;
    staleCaret = isRewritten ? caret + text.length - editedText.length : null;
    const caretState = {
      selection,
      requestedSelection: isRewritten ? selection : undefined,
      isTyping: true,
    };
    // An input that is losing the focus can still commit a corrected word.
    spliceBlocks(index, 1, blocks, isActive(id) ? caretState : {});
  }

  function changeSelection(id, selection) {
    const isStale = selection.end === staleCaret;
    staleCaret = null;
    if (isActive(id) && !isStale) store.setState({ selection, requestedSelection: undefined });
  }

  function handleBackspace() {
    const { blocks, block, index, selection } = findBlock();
    const isPartOfChange =
      Platform.OS === "android" && Date.now() - lastChangeTime < ANDROID_KEY_LATENCY_MS;
    if (!block || block.type === "image" || selection.end > 0 || isPartOfChange) return false;

    const previousBlock = blocks[index - 1];
    if (block.type !== "paragraph") {
      spliceBlocks(index, 1, [convertBlock(block, "paragraph")]);
    } else if (previousBlock && (previousBlock.type !== "image" || block.text === "")) {
      const merged = mergeBlocks(previousBlock, block);
      spliceBlocks(index - 1, 2, merged.blocks, requestSelection(createCaret(merged.caret)));
    }
    return true;
  }

  function editActiveText(editText, otherChanges) {
    const { block, index, selection } = findBlock();
    if (!block) return;
    const edit = editText(block.text, selection);
    const changes = { ...requestSelection(edit.selection), ...otherChanges };
    spliceBlocks(index, 1, [{ ...block, text: edit.text }], changes);
  }

  function linkToNote({ id, title }) {
    // After a double tap, or a caret move while the note was created, no link is left to complete.
    if (selectLinkQuery(store.getState()) === null) return;
    const newLinks = indexLinks([{ toNoteId: id, title }]);
    const linksByKey = new Map([...store.getState().linksByKey, ...newLinks]);
    editActiveText((text, selection) => completeLink(text, selection.end, title), { linksByKey });
  }

  function moveBlock(offset) {
    const { blocks, block, index } = findBlock();
    if (!blocks[index + offset]) return;
    // A native input loses focus when its view moves, so the neighbor is recreated instead.
    const { id, ...neighborFields } = blocks[index + offset];
    const neighbor = createBlock(neighborFields);
    if (offset < 0) spliceBlocks(index - 1, 2, [block, neighbor]);
    else spliceBlocks(index, 2, [neighbor, block]);
  }

  /** Removes the block, and returns a function that puts it back. */
  function removeBlock(blockId) {
    const { blocks, block, index } = findBlock(blockId);
    if (!block) return () => {};
    const { id, ...fields } = block;
    const neighborIndex = index > 0 ? index - 1 : 1;

    if (isActive(id)) {
      const neighbor = { ...(blocks[neighborIndex] ?? createBlock()), id };
      const caret = createCaret(neighbor.text.length);
      spliceBlocks(Math.min(index, neighborIndex), 2, [neighbor], requestSelection(caret));
    } else {
      spliceBlocks(index, 1, []);
    }
    return () => spliceBlocks(index, 0, [createBlock(fields)]);
  }

  return {
    activateBlock,
    stopEditing,
    changeText,
    /** Returns whether the key was handled here, at the start of a block. */
    handleBackspace,
    linkToNote,
    moveBlock,
    removeBlock,
    changeSelection,
    handleFocus: (id) => store.setState({ focusedBlockId: id }),
    closeLinkPicker: () => store.setState({ isTyping: false }),
    startLink: () => editActiveText(startLink, { isTyping: true }),
    toggleMarker: (marker) =>
      editActiveText((text, selection) => toggleMarker(text, selection, marker)),

    handleBlur(id) {
      if (isActive(id)) stopEditing();
    },

    setSuggestedNote(note) {
      suggestedNote = note;
    },

    toggleType(type) {
      const { block, index } = findBlock();
      spliceBlocks(index, 1, [convertBlock(block, block.type === type ? "paragraph" : type)]);
    },

    setChecked(id, checked) {
      const { block, index } = findBlock(id);
      spliceBlocks(index, 1, [{ ...block, checked }]);
    },

    deleteBlock() {
      showToast({ message: "Block deleted", action: { label: "Undo", onPress: removeBlock() } });
    },

    /** Inserts an image after the block `id`, or before it if it is blank. */
    insertImage(id, mediaPath) {
      const { blocks, block, index } = findBlock(id);
      const image = createBlock({ type: "image", mediaPath });
      if (!block) spliceBlocks(blocks.length, 0, [image]);
      else spliceBlocks(isBlankBlock(block) ? index : index + 1, 0, [image]);
    },

    /** Puts the caret at the end of the note. */
    activateLastBlock() {
      const { blocks } = store.getState();
      if (blocks.at(-1).type === "image") spliceBlocks(blocks.length, 0, [createBlock()]);
      activateBlock(store.getState().blocks.at(-1).id);
    },
  };
}
