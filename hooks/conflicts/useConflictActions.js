import { useMemo } from "react";

import { dismissConflictCopy, restoreConflictCopy } from "../../storage/conflictCopies";
import { useDatabaseAction } from "../common/useDatabaseMutation";

/** The result is as stable as `onRestored`, so rows can be memoized. */
export function useConflictActions({ onRestored } = {}) {
  const runRestore = useDatabaseAction(restoreConflictCopy, {
    undoMessage: "Restored. The version it replaced is kept.",
  });
  const dismissCopy = useDatabaseAction(dismissConflictCopy, { undoMessage: "Version dismissed" });

  return useMemo(() => {
    async function restoreCopy(id) {
      const record = await runRestore(id);
      if (record) onRestored?.(record);
    }

    return { restoreCopy, dismissCopy };
  }, [dismissCopy, onRestored, runRestore]);
}
