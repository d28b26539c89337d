import { useEffect, useEffectEvent, useMemo, useState } from "react";

import { useCloseSheet } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { useFirstOpenCaptureQuery } from "./captureQueries";

/**
 * Steps through the open ones of `captureIds`, and closes the sheet after the last. The current
 * capture is read from the database, so undoing a sort steps back to it.
 */
export function useConversionQueue(captureIds) {
  const closeSheet = useCloseSheet();
  const [skippedIds, setSkippedIds] = useState(() => new Set());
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

  return {
    capture,
    stepNumber: captureIds.indexOf(capture?.id) + 1,
    stepCount: captureIds.length,
    skipCapture: () => setSkippedIds(new Set(skippedIds).add(capture.id)),
  };
}
