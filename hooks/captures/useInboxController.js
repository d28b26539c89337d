import { useState } from "react";

import { useAccount } from "../../context/account";
import { openSheet } from "../../context/sheets";
import { CAPTURE_PAGE_SIZE } from "../../domain/captures/captureRows";
import { listOpenCaptureIds } from "../../storage/captures";
import { useCapturePageQuery } from "./captureQueries";
import { useCaptureActions } from "./useCaptureActions";

function describeOpenCount(openCount) {
  return openCount > 0 ? `${openCount.toLocaleString("en")} to sort` : "Nothing to sort";
}

export function useInboxController() {
  const { database } = useAccount();
  const [options, setOptions] = useState({ status: "open", limit: CAPTURE_PAGE_SIZE });
  const pageQuery = useCapturePageQuery(options);
  const page = pageQuery.data;

  function loadNextPage() {
    if (page?.captures.length !== options.limit) return;
    setOptions({ ...options, limit: options.limit + CAPTURE_PAGE_SIZE });
  }

  async function convertAllCaptures() {
    openSheet("conversion", { captureIds: await database.read(listOpenCaptureIds) });
  }

  return {
    pageQuery,
    subtitle: page && describeOpenCount(page.openCount),
    actions: useCaptureActions(),
    selectStatus: (status) => setOptions({ status, limit: CAPTURE_PAGE_SIZE }),
    loadNextPage,
    convertAllCaptures,
  };
}
