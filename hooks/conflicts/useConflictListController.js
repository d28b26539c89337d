import { useState } from "react";

import { useConflictPageQuery } from "./conflictQueries";
import { useConflictActions } from "./useConflictActions";

const PAGE_SIZE = 20;

export function useConflictListController() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const pageQuery = useConflictPageQuery(limit);

  function loadNextPage() {
    if (pageQuery.data?.hasMore && !pageQuery.isPlaceholderData) setLimit(limit + PAGE_SIZE);
  }

  return { pageQuery, loadNextPage, actions: useConflictActions() };
}
