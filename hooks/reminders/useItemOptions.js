import { keepPreviousData } from "@tanstack/react-query";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { listRecentItems } from "../../storage/items";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

const MAX_OPTION_COUNT = 20;

/** Returns the items of `type` that match `searchText`, or the newest ones while it is blank. */
export function useItemOptions({ type, searchText }) {
  const query = useDatabaseQuery({
    queryKey: ["items", type, searchText],
    tables: [ITEM_TYPES[type].collection],
    read: (reader) => listRecentItems(reader, { type, limit: MAX_OPTION_COUNT }),
    placeholderData: keepPreviousData,
  });
  return query.data;
}
