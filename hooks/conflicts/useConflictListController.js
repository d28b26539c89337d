import { usePageLimit } from "../common/usePageLimit";
import { useConflictPageQuery } from "./conflictQueries";
import { useConflictActions } from "./useConflictActions";

const PAGE_SIZE = 20;

export function useConflictListController() {
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE);
  const pageQuery = useConflictPageQuery(limit);

  function loadNextPage() {
    if (pageQuery.data?.hasMore && !pageQuery.isPlaceholderData) raiseLimit();
  }

  return { pageQuery, loadNextPage, actions: useConflictActions() };
}
