import { debounce } from "es-toolkit/function/debounce";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { createStore } from "zustand/vanilla";

import { SAVE_FAILED_MESSAGE } from "../../constants/messages";
import { AUTOSAVE_DEBOUNCE_MS } from "../../constants/timing";
import { isBlankBlock, toEditableBlocks } from "../../domain/notes/blocks";
import { indexLinks } from "../../domain/notes/wikiLinks";

const EDITABLE_FIELDS = ["title", "blocks"];

/**
 * Holds the note that is being edited, and autosaves it. The state is in a store, not in React, so
 * that a keystroke renders only the block that subscribes to it.
 *
 * @param {object} initialNote A result of `findNoteDetail`. A new note has an empty `updatedAt`.
 * @param {Function} saveDraft Runs `saveNoteDraft` in a transaction.
 */
export function createNoteDraft(initialNote, saveDraft) {
  const store = createStore(() => ({
    title: initialNote.title,
    blocks: toEditableBlocks(initialNote.blocks),
    linksByKey: indexLinks(initialNote.links),
    activeBlockId: null,
    isSaving: false,
    titleError: null,
    saveError: null,
  }));
  let latestNote = initialNote;
  let savedAt = initialNote.updatedAt;
  let previousTitle = initialNote.title;
  // Links are shown as current titles, so the shown and the stored form of one version can differ.
  let shownValues = store.getState();
  let loadedValues = { title: initialNote.title, blocks: initialNote.storedBlocks };
  let lastSave = Promise.resolve(true);
  const saveAfterDelay = debounce(flushEdits, AUTOSAVE_DEBOUNCE_MS);

  function listEditedFields() {
    return EDITABLE_FIELDS.filter((field) => !isEqual(store.getState()[field], shownValues[field]));
  }

  async function writeEdits() {
    const editedFields = listEditedFields();
    const { title, blocks, linksByKey } = store.getState();
    const isBlankNewNote = !savedAt && title.trim() === "" && blocks.every(isBlankBlock);
    if (editedFields.length === 0 || isBlankNewNote) return;

    const { id, category, projectId } = latestNote;
    const links = [...linksByKey].map(([key, { toNoteId }]) => ({ toNoteId, title: key }));
    const draft = { id, category, projectId, title, blocks, links };
    const { note, titleError } = await saveDraft({
      draft,
      editedFields,
      loadedValues,
      previousTitle,
    });

    const writtenFields = savedAt ? editedFields : EDITABLE_FIELDS;
    for (const field of writtenFields) loadedValues = { ...loadedValues, [field]: note[field] };
    shownValues = { title, blocks };
    savedAt = note.updatedAt;
    if (editedFields.includes("title")) store.setState({ titleError });
  }

  async function saveEdits() {
    try {
      await writeEdits();
    } catch (error) {
      store.setState({ saveError: error.userMessage ?? SAVE_FAILED_MESSAGE });
      return false;
    }
    const isSaving = Boolean(savedAt) && listEditedFields().length > 0;
    store.setState({ isSaving, saveError: null });
    showLatestNote();
    return true;
  }

  /** Saves now, after any running save, and resolves to whether the edits are stored. */
  function flushEdits() {
    saveAfterDelay.cancel();
    lastSave = lastSave.then(saveEdits);
    return lastSave;
  }

  /** Shows a pulled change or a renamed link, unless that would replace an unsaved edit. */
  function showLatestNote() {
    const state = store.getState();
    if (state.isSaving || !savedAt || latestNote.updatedAt < savedAt) return;

    // Rewriting the links of the text that is being typed would move its caret.
    const keepsText = state.activeBlockId && isEqual(latestNote.storedBlocks, loadedValues.blocks);
    const blocks = keepsText ? state.blocks : toEditableBlocks(latestNote.blocks);
    const linksByKey = new Map([
      ...(keepsText ? state.linksByKey : []),
      ...indexLinks(latestNote.links),
    ]);
    const isRenamed = latestNote.title !== loadedValues.title;

    if (isRenamed) {
      previousTitle = latestNote.title;
      store.setState({ title: latestNote.title, titleError: null });
    }
    if (!isEqual(linksByKey, state.linksByKey)) store.setState({ linksByKey });
    if (!isEqual(blocks, state.blocks)) {
      const hasActiveBlock = blocks.some((block) => block.id === state.activeBlockId);
      store.setState({ blocks, activeBlockId: hasActiveBlock ? state.activeBlockId : null });
    }
    shownValues = store.getState();
    loadedValues = { title: latestNote.title, blocks: latestNote.storedBlocks };
  }

  return {
    noteId: initialNote.id,
    store,
    flushEdits,
    isStored: () => Boolean(savedAt),

    /** Merges `changes` into the state, and saves shortly after. */
    applyEdit(changes) {
      store.setState({ ...changes, isSaving: true });
      saveAfterDelay();
    },

    receiveNote(note) {
      latestNote = note;
      showLatestNote();
    },

    async finishTitleEdit() {
      await flushEdits();
      previousTitle = loadedValues.title;
    },
  };
}
