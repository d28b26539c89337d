// Reads reminders for screens: each with its `linkedItem`, which is null once that item is deleted.
import { sortBy } from "es-toolkit/array/sortBy";

import { getNextFireTime } from "../domain/reminders";
import { findItems } from "./items";
import { JSON_LIST } from "./jsonList";
import { findRecord, selectRecords } from "./recordTables";
import { listReminders } from "./reminders";

export async function addLinkedItems(reader, reminders) {
  const items = await findItems(
    reader,
    reminders.map(({ linkedType, linkedId }) => ({ type: linkedType, id: linkedId })),
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return reminders.map((reminder) => ({
    ...reminder,
    linkedItem: itemsById.get(reminder.linkedId) ?? null,
  }));
}

function sortByFireTime(reminders, clock) {
  const fireTimes = new Map(
    reminders.map((reminder) => [reminder, getNextFireTime(reminder, clock)]),
  );
  return sortBy(reminders, [(reminder) => fireTimes.get(reminder)]);
}

export async function listReminderPage(reader, { status, limit, now, timeZone }) {
  const reminders = await listReminders(reader, { status, now, limit });
  const page =
    status === "upcoming"
      ? sortByFireTime(reminders, { now, timeZone }).slice(0, limit)
      : reminders;
  return addLinkedItems(reader, page);
}

/** Returns the reminders that are not done and are linked to one of `itemIds`. */
export async function listLinkedReminders(reader, itemIds) {
  const reminders = await selectRecords(
    reader,
    `SELECT * FROM reminders
     WHERE linkedId IN ${JSON_LIST} AND (repeat != 'none' OR completedAt IS NULL) ORDER BY fireAt`,
    [JSON.stringify(itemIds)],
  );
  return addLinkedItems(reader, reminders);
}

export async function findReminder(reader, id) {
  const reminder = await findRecord(reader, "reminders", id);
  return reminder && (await addLinkedItems(reader, [reminder]))[0];
}
