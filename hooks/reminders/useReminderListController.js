import { useCallback, useState } from "react";

import { openSheet } from "../../context/sheets";
import { usePageLimit } from "../common/usePageLimit";
import { useReminderPageQuery } from "./reminderQueries";

const PAGE_SIZE = 50;

function openCreateForm() {
  openSheet("reminderForm");
}

export function useReminderListController() {
  const [status, setStatus] = useState("upcoming");
  const { limit, raiseLimit, resetLimit } = usePageLimit(PAGE_SIZE);
  const remindersQuery = useReminderPageQuery({ status, limit });

  function loadNextPage() {
    if (remindersQuery.data?.length === limit) raiseLimit();
  }

  const selectStatus = useCallback(
    (nextStatus) => {
      setStatus(nextStatus);
      resetLimit();
    },
    [resetLimit],
  );

  return {
    remindersQuery,
    status,
    selectStatus,
    loadNextPage,
    openCreateForm,
  };
}
