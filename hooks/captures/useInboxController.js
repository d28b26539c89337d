import { useCallback, useState } from "react";

import { useAccount } from "../../context/account";
import { openSheet } from "../../context/sheets";
import { CAPTURE_PAGE_SIZE } from "../../domain/captures/captureRows";
import { formatNumber } from "../../domain/text";
import { listOpenCaptureIds } from "../../storage/captures";
import { usePageLimit } from "../common/usePageLimit";
import { useCapturePageQuery } from "./captureQueries";
import { useCaptureActions } from "./useCaptureActions";

function describeOpenCount(openCount) {
  return openCount > 0 ? `${formatNumber(openCount)} to sort` : "Nothing to sort";
}

export function useInboxController() {
  const { database } = useAccount();
  const [status, setStatus] = useState("open");
  const { limit, raiseLimit, resetLimit } = usePageLimit(CAPTURE_PAGE_SIZE);
  const pageQuery = useCapturePageQuery({ status, limit });
  const page = pageQuery.data;

  function loadNextPage() {
    if (page?.captures.length === limit) raiseLimit();
  }

  const selectStatus = useCallback(
    (nextStatus) => {
      setStatus(nextStatus);
      resetLimit();
    },
    [resetLimit],
  );

  async function convertAllCaptures() {
    openSheet("conversion", { captureIds: await database.read(listOpenCaptureIds) });
  }

  return {
    pageQuery,
    subtitle: page && describeOpenCount(page.openCount),
    actions: useCaptureActions(),
    selectStatus,
    loadNextPage,
    convertAllCaptures,
  };
}
