import { dismissConflictCopy, restoreConflictCopy } from "../../storage/conflictCopies";
import { useDatabaseAction } from "../common/useDatabaseMutation";

export function useConflictActions({ onRestored } = {}) {
  const runRestore = useDatabaseAction(restoreConflictCopy, {
    undoMessage: "Restored. The version it replaced is kept.",
  });
  const dismissCopy = useDatabaseAction(dismissConflictCopy, { undoMessage: "Version dismissed" });

  async function restoreCopy(id) {
    const record = await runRestore(id);
    if (record) onRestored?.(record);
  }

  return { restoreCopy, dismissCopy };
}
