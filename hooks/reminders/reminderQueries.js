import { keepPreviousData } from "@tanstack/react-query";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { useClock } from "../../context/clock";
import { findReminder, listLinkedReminders, listReminderPage } from "../../storage/reminderLists";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { useNow } from "../common/useNow";

// A reminder shows the title of its linked item, which can be of any type.
export const REMINDER_TABLES = Object.values(ITEM_TYPES).map((itemType) => itemType.collection);

export function useReminderPageQuery({ status, limit }) {
  const { timeZone } = useClock();
  const now = useNow();
  return useDatabaseQuery({
    queryKey: ["reminders", status, limit, now, timeZone],
    tables: REMINDER_TABLES,
    read: (reader) => listReminderPage(reader, { status, limit, now, timeZone }),
    placeholderData: keepPreviousData,
  });
}

export function useReminderQuery(id) {
  return useDatabaseQuery({
    queryKey: ["reminders", "detail", id],
    tables: REMINDER_TABLES,
    read: (reader) => findReminder(reader, id),
    gcTime: 0,
  });
}

export function useLinkedReminders(itemId) {
  const query = useDatabaseQuery({
    queryKey: ["reminders", "linked", itemId],
    tables: ["reminders"],
    read: (reader) => listLinkedReminders(reader, [itemId]),
  });
  return query.data ?? [];
}
