import { create } from "zustand";

import { getCaptureDraft, saveCaptureDraft } from "../../storage/captures";
import { useDraftPersistence } from "../common/useDraftPersistence";

const EMPTY_DRAFT = { text: "", isLink: false };

/** The one half-typed capture, which the quick bar and the capture screen both edit. */
export const useCaptureDraftStore = create(() => EMPTY_DRAFT);

function restoreCaptureDraft(draft) {
  if (useCaptureDraftStore.getState() === EMPTY_DRAFT) useCaptureDraftStore.setState(draft);
}

export function useCaptureDraftPersistence() {
  useDraftPersistence({
    store: useCaptureDraftStore,
    readDraft: getCaptureDraft,
    saveDraft: saveCaptureDraft,
    restoreDraft: restoreCaptureDraft,
  });
}
