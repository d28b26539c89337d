import { listRejectedItems, readSyncCounts, UNSYNCED_TABLES } from "../../storage/unsyncedItems";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useSyncCountsQuery() {
  return useDatabaseQuery({
    queryKey: ["syncCounts"],
    tables: [...UNSYNCED_TABLES, "conflictCopies"],
    read: readSyncCounts,
  });
}

export function useRejectedItemsQuery() {
  return useDatabaseQuery({
    queryKey: ["rejectedItems"],
    tables: UNSYNCED_TABLES,
    read: listRejectedItems,
  });
}
