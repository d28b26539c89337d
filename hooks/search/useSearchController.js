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
const NO_SEARCHES = [];

export function useSearchController() {
  const [searchText, setSearchText] = useState("");
  const [type, setType] = useState(null);
  const { limit, raiseLimit, resetLimit } = usePageLimit(SEARCH_PAGE_SIZE);
  const { value: recentSearches, setValue: setRecentSearches } = useDeviceState(
    "recentSearches",
    NO_SEARCHES,
  );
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

  // The text of the listed results, unlike the typed text, does not change with a keystroke.
  const listedSearchText = resultsQuery.data?.searchText;
  const openResult = useCallback(
    (result) => {
      const searches = new Set([listedSearchText, ...recentSearches]);
      setRecentSearches([...searches].slice(0, MAX_RECENT_SEARCH_COUNT));
      openItem(result);
    },
    [listedSearchText, recentSearches, setRecentSearches],
  );

  return {
    searchText,
    type,
    resultsQuery,
    recentSearches,
    changeSearchText,
    selectType,
    clearRecentSearches: () => setRecentSearches([]),
    loadNextPage,
    openResult,
  };
}
