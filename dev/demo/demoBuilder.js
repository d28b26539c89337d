import { v5 as createNameUuid } from "uuid";

import { addLocalDays, toInstant, toLocalDate } from "../../domain/dates";

const DEMO_NAMESPACE = "8f0e5a52-6f0a-4d0c-9d7e-2b1c4a7e9f33";

/** Returns the stable id of the demo record with this `name`, so records can reference each other. */
export function getDemoId(collection, name) {
  return createNameUuid(`${collection}:${name}`, DEMO_NAMESPACE);
}

export function createDemoBuilder() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const today = toLocalDate(Date.now(), timeZone);
  const records = {};
  const getDate = (dayOffset) => addLocalDays(today, dayOffset);
  const getInstant = (dayOffset, localTime = "09:00") =>
    toInstant(getDate(dayOffset), localTime, timeZone);

  function addRecord(collection, name, fields) {
    const createdAt = fields.createdAt ?? getInstant(-1);
    const record = { id: getDemoId(collection, name), createdAt, updatedAt: createdAt, ...fields };
    records[collection] ??= [];
    records[collection].push(record);
    return record;
  }

  return { records, today, timeZone, getDate, getInstant, addRecord };
}
