import { keepPreviousData } from "@tanstack/react-query";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { listItemOptions } from "../../storage/items";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

const MAX_OPTION_COUNT = 20;

export function useItemOptions({ type, searchText }) {
  const query = useDatabaseQuery({
    queryKey: ["items", type, searchText],
    tables: [ITEM_TYPES[type].collection],
    read: (reader) => listItemOptions(reader, { type, searchText, limit: MAX_OPTION_COUNT }),
    placeholderData: keepPreviousData,
  });
  return query.data;
}
