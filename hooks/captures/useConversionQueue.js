import { use, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from "react";

import { clearFormDraft } from "../../context/formDrafts";
import { SheetEntryContext, useCloseSheet } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { useFirstOpenCaptureQuery } from "./captureQueries";

/**
 * Steps through the open ones of `captureIds` from `startIndex`, and closes the sheet after the
 * last. The current capture is read from the database, so undoing a sort steps back to it.
 */
export function useConversionQueue(captureIds, startIndex = 0) {
  const { id: sheetId } = use(SheetEntryContext);
  const closeSheet = useCloseSheet();
  const [skippedIds, setSkippedIds] = useState(() => new Set(captureIds.slice(0, startIndex)));
  const remainingIds = useMemo(
    () => captureIds.filter((id) => !skippedIds.has(id)),
    [captureIds, skippedIds],
  );
  const query = useFirstOpenCaptureQuery(remainingIds);

  // The last capture stays on screen while the sheet closes.
  const [capture, setCapture] = useState(null);
  if (query.data && query.data.id !== capture?.id) setCapture(query.data);

  const isFinished = query.data === null || query.isError;
  const finishQueue = useEffectEvent(() => {
    if (query.isError) showErrorToast(query.error);
    closeSheet();
  });
  useEffect(() => {
    if (isFinished) finishQueue();
  }, [isFinished]);

  // A reopened draft belongs to the capture at `startIndex`, which another device may have sorted.
  const captureIndex = captureIds.indexOf(capture?.id);
  const isPastStart = captureIndex > startIndex;
  useLayoutEffect(() => {
    if (isPastStart) clearFormDraft(sheetId);
  }, [isPastStart, sheetId]);

  return {
    capture,
    /** The props of a sheet that continues from the current capture. */
    resumeProps: { captureIds, startIndex: captureIndex },
    stepNumber: captureIndex + 1,
    stepCount: captureIds.length,
    skipCapture: () => setSkippedIds(new Set(skippedIds).add(capture.id)),
  };
}
