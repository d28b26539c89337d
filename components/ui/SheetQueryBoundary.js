import { useEffect, useEffectEvent, useState } from "react";

import { LOAD_FAILED_MESSAGE, NOT_FOUND_MESSAGE } from "../../constants/messages";
import { useCloseSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";

/**
 * Renders the sheet `children(data)` from the first result of `query`, so a pull that changes or
 * deletes the record does not discard what is being typed. Without a result it closes with a toast.
 */
export function SheetQueryBoundary({ query, children }) {
  const closeSheet = useCloseSheet();
  const [firstData, setFirstData] = useState(null);
  if (!firstData && query.data) setFirstData(query.data);

  const isUnavailable = !firstData && !query.data && !query.isPending;
  const closeWithMessage = useEffectEvent(() => {
    showToast({ message: query.isError ? LOAD_FAILED_MESSAGE : NOT_FOUND_MESSAGE });
    closeSheet();
  });
  useEffect(() => {
    if (isUnavailable) closeWithMessage();
  }, [isUnavailable]);

  return firstData && children(firstData);
}
