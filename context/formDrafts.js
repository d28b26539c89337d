import { omit } from "es-toolkit/object/omit";
import { create } from "zustand";

/**
 * @typedef {object} FormDraft
 * @property {string} name The sheet that shows the form again.
 * @property {object} props That sheet's props. Callbacks are not stored.
 * @property {object} editedValues The form values that differ from the initial ones.
 */

/** The `FormDraft` of each open form with unsaved input, by sheet id. */
export const useFormDraftStore = create(() => ({}));

/** @param {FormDraft} draft */
export function setFormDraft(sheetId, draft) {
  useFormDraftStore.setState({ [sheetId]: draft });
}

export function clearFormDraft(sheetId) {
  const drafts = useFormDraftStore.getState();
  if (drafts[sheetId]) useFormDraftStore.setState(omit(drafts, [sheetId]), true);
}
