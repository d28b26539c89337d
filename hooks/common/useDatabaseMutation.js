import { useCallback } from "react";

import { useAccount } from "../../context/account";
import { showErrorToast, showToast } from "../../context/toast";
import { revertChanges } from "../../storage/undo";

function offerUndo(database, message, localChanges) {
  function undoChanges() {
    return database
      .write((transaction) => revertChanges(transaction, localChanges))
      .catch(showErrorToast);
  }
  showToast({ message, action: { label: "Undo", onPress: undoChanges } });
}

/**
 * Returns an async function, as stable as `write`, that runs `write(transaction, variables)` in one
 * transaction. It rejects on failure, for a form or an editor to show the error beside its input.
 * With `undoMessage`, a toast offers to reverse every record change of that transaction.
 */
export function useDatabaseMutation(write, { undoMessage } = {}) {
  const { database } = useAccount();

  // `useMutation` would render the caller again when the write starts and when it ends.
  return useCallback(
    async (variables) => {
      const { result, localChanges } = await database.write(async (transaction) => ({
        result: await write(transaction, variables),
        localChanges: transaction.localChanges,
      }));
      if (undoMessage && localChanges.length > 0) offerUndo(database, undoMessage, localChanges);
      return result;
    },
    [database, undoMessage, write],
  );
}

/** `useDatabaseMutation` for a button: a failure shows a toast and resolves to undefined. */
export function useDatabaseAction(write, options) {
  const runMutation = useDatabaseMutation(write, options);
  return useCallback((variables) => runMutation(variables).catch(showErrorToast), [runMutation]);
}
