import { listAllConflictedIds } from "../../storage/conflictCopies";
import {
  countUnsyncedItems,
  listRejectedItems,
  UNSYNCED_TABLES,
} from "../../storage/unsyncedItems";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useSyncCountsQuery() {
  return useDatabaseQuery({
    queryKey: ["syncCounts"],
    tables: [...UNSYNCED_TABLES, "conflictCopies"],
    read: async (reader) => ({
      ...(await countUnsyncedItems(reader)),
      conflictCount: (await listAllConflictedIds(reader)).length,
    }),
  });
}

export function useRejectedItemsQuery() {
  return useDatabaseQuery({
    queryKey: ["rejectedItems"],
    tables: UNSYNCED_TABLES,
    read: listRejectedItems,
  });
}
