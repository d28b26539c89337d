import { keepPreviousData } from "@tanstack/react-query";

import { COLLECTION_NAMES } from "../../domain/recordSchemas";
import { findConflicts, listConflictedIds, listConflictPage } from "../../storage/conflictCopies";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

/** Returns those of `recordIds` that have a conflict copy. */
export function useConflictedIds(recordIds) {
  const { data: conflictedIds = [] } = useDatabaseQuery({
    queryKey: ["conflictedIds", recordIds],
    tables: ["conflictCopies"],
    read: (reader) => listConflictedIds(reader, recordIds),
    placeholderData: keepPreviousData,
  });
  return conflictedIds;
}

export function useConflictsQuery(recordIds) {
  return useDatabaseQuery({
    queryKey: ["conflicts", recordIds],
    tables: COLLECTION_NAMES,
    read: (reader) => findConflicts(reader, recordIds),
    // An empty result of an earlier visit would close the comparison as it opens.
    gcTime: 0,
  });
}

export function useConflictPageQuery(limit) {
  return useDatabaseQuery({
    queryKey: ["conflictPage", limit],
    tables: COLLECTION_NAMES,
    read: (reader) => listConflictPage(reader, limit),
    placeholderData: keepPreviousData,
  });
}
