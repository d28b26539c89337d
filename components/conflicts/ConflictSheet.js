import { useEffect, useEffectEvent } from "react";

import { useCloseSheet } from "../../context/sheets";
import { useConflictsQuery } from "../../hooks/conflicts/conflictQueries";
import { useConflictActions } from "../../hooks/conflicts/useConflictActions";
import { Sheet, SheetQueryBoundary } from "../ui";
import { ConflictGroup } from "./ConflictGroup";

/** Compares the versions of `recordIds`, and closes when their last copy is dismissed. */
export function ConflictSheet({ recordIds, onRestored }) {
  const query = useConflictsQuery(recordIds);
  const actions = useConflictActions({ onRestored });
  const closeSheet = useCloseSheet();
  const isResolved = query.data?.length === 0;

  const handleResolved = useEffectEvent(() => closeSheet());
  useEffect(() => {
    if (isResolved) handleResolved();
  }, [isResolved]);

  return (
    <SheetQueryBoundary query={query}>
      {() => (
        <Sheet title="Compare versions">
          {query.data?.map((conflict) => (
            <ConflictGroup actions={actions} conflict={conflict} key={conflict.recordId} />
          ))}
        </Sheet>
      )}
    </SheetQueryBoundary>
  );
}
