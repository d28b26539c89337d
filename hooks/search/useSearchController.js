import { keepPreviousData } from "@tanstack/react-query";
import { useCallback, useState } from "react";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { SEARCH_GROUP_SIZE, SEARCH_PAGE_SIZE } from "../../constants/notes";
import { searchItems } from "../../storage/search";
import { openItem } from "../common/itemActions";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { useDeviceState } from "../common/useDeviceState";
import { usePageLimit } from "../common/usePageLimit";

const SEARCHED_TABLES = Object.values(ITEM_TYPES).map(({ collection }) => collection);
const MAX_RECENT_SEARCH_COUNT = 6;

export function useSearchController() {
  const [searchText, setSearchText] = useState("");
  const [type, setType] = useState(null);
  const { limit, raiseLimit, resetLimit } = usePageLimit(SEARCH_PAGE_SIZE);
  const recentSearches = useDeviceState("recentSearches", []);
  const options = { searchText: searchText.trim(), type, limit: type ? limit : SEARCH_GROUP_SIZE };
  const resultsQuery = useDatabaseQuery({
    queryKey: ["search", options],
    tables: SEARCHED_TABLES,
    read: async (reader) => ({ ...options, groups: await searchItems(reader, options) }),
    placeholderData: keepPreviousData,
  });

  function changeSearchText(text) {
    setSearchText(text);
    resetLimit();
  }

  const selectType = useCallback(
    (nextType) => {
      setType(nextType);
      resetLimit();
    },
    [resetLimit],
  );

  function loadNextPage() {
    const hasMore = type && resultsQuery.data?.groups[0]?.hasMore;
    if (hasMore && !resultsQuery.isFetching) raiseLimit();
  }

  function openResult(result) {
    const searches = new Set([options.searchText, ...recentSearches.value]);
    recentSearches.setValue([...searches].slice(0, MAX_RECENT_SEARCH_COUNT));
    openItem(result);
  }

  return {
    searchText,
    type,
    resultsQuery,
    recentSearches: recentSearches.value,
    changeSearchText,
    selectType,
    clearRecentSearches: () => recentSearches.setValue([]),
    loadNextPage,
    openResult,
  };
}
