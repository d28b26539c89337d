import { useEffect } from "react";
import { create } from "zustand";

import { useAccount } from "../../context/account";
import { getCaptureDraft, saveCaptureDraft } from "../../storage/captures";

const EMPTY_DRAFT = { text: "", isLink: false };

/** The one half-typed capture, which the quick bar and the capture screen both edit. */
export const useCaptureDraftStore = create(() => EMPTY_DRAFT);

// The text stays on screen, and saving it as a capture reports a storage failure.
function ignoreFailure() {}

/** Restores the account's draft, and stores it on each change so that it survives a kill. */
export function useCaptureDraftPersistence() {
  const { database } = useAccount();

  useEffect(() => {
    let isMounted = true;
    function restoreDraft(draft) {
      const isUnedited = useCaptureDraftStore.getState() === EMPTY_DRAFT;
      if (isMounted && draft && isUnedited) useCaptureDraftStore.setState(draft);
    }

    database.read(getCaptureDraft).then(restoreDraft, ignoreFailure);
    const unsubscribe = useCaptureDraftStore.subscribe((draft) => {
      database.write((transaction) => saveCaptureDraft(transaction, draft)).catch(ignoreFailure);
    });
    return () => {
      isMounted = false;
      unsubscribe();
      useCaptureDraftStore.setState(EMPTY_DRAFT, true);
    };
  }, [database]);
}
