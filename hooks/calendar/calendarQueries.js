import { keepPreviousData } from "@tanstack/react-query";

import { useClock } from "../../context/clock";
import {
  findOccurrence,
  listLinkedOccurrences,
  OCCURRENCE_TABLES,
} from "../../storage/calendarOccurrences";
import { readCalendarPage } from "../../storage/calendarPage";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useCalendarPageQuery(range) {
  return useDatabaseQuery({
    queryKey: ["calendar", "page", range],
    tables: OCCURRENCE_TABLES,
    read: (reader) => readCalendarPage(reader, range),
    placeholderData: keepPreviousData,
  });
}

export function useOccurrenceQuery(blockId, date) {
  const { timeZone } = useClock();
  return useDatabaseQuery({
    queryKey: ["calendar", "occurrence", blockId, date, timeZone],
    tables: OCCURRENCE_TABLES,
    read: (reader) =>
      findOccurrence(reader, { blockId, date, timeZone, now: new Date().toISOString() }),
    gcTime: 0,
  });
}

/** Returns the next occurrence of each block that is linked to the task or habit `itemId`. */
export function useLinkedOccurrences(itemId) {
  const { today, timeZone } = useClock();
  const { data: occurrences = [] } = useDatabaseQuery({
    queryKey: ["calendar", "linked", itemId, today, timeZone],
    tables: ["calendarBlocks"],
    read: (reader) =>
      listLinkedOccurrences(reader, { itemIds: [itemId], timeZone, now: new Date().toISOString() }),
    gcTime: 0,
  });
  return occurrences;
}
