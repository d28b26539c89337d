import { useEffect } from "react";

import { useAccount } from "../../context/account";

// The input stays on screen, and saving it as a record reports a storage failure.
function ignoreFailure() {}

/**
 * Makes the unsaved input in the zustand `store` survive the death of the process. Each change is
 * written with `saveDraft`, and at launch `restoreDraft` gets the state that `readDraft` finds.
 * Signing out empties `store` and leaves the stored state. All four parameters must be stable.
 */
export function useDraftPersistence({ store, readDraft, saveDraft, restoreDraft }) {
  const { database } = useAccount();

  useEffect(() => {
    let isMounted = true;
    database.read(readDraft).then((draft) => {
      if (isMounted && draft) restoreDraft(draft);
    }, ignoreFailure);
    const unsubscribe = store.subscribe((draft) => {
      database.write((transaction) => saveDraft(transaction, draft)).catch(ignoreFailure);
    });
    return () => {
      isMounted = false;
      unsubscribe();
      store.setState(store.getInitialState(), true);
    };
  }, [database, readDraft, restoreDraft, saveDraft, store]);
}
