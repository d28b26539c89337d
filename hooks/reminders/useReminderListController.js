import { useState } from "react";

import { openSheet } from "../../context/sheets";
import { useReminderPageQuery } from "./reminderQueries";

const PAGE_SIZE = 50;

export function useReminderListController() {
  const [page, setPage] = useState({ status: "upcoming", limit: PAGE_SIZE });
  const remindersQuery = useReminderPageQuery(page);

  function loadNextPage() {
    if (remindersQuery.data?.length === page.limit)
      setPage({ ...page, limit: page.limit + PAGE_SIZE });
  }

  return {
    remindersQuery,
    status: page.status,
    selectStatus: (status) => setPage({ status, limit: PAGE_SIZE }),
    loadNextPage,
    openCreateForm: () => openSheet("reminderForm"),
  };
}
