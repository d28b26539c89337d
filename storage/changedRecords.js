// `previousById` is the parameter of `storeRecords` in `recordTables.js`.
import { isEqual } from "es-toolkit/predicate/isEqual";

/** Returns the `records` that are new, or whose `getValue(record)` differs from the previous one. */
export function listChangedRecords(records, previousById, getValue) {
  return records.filter((record) => {
    const previous = previousById.get(record.id);
    return !previous || !isEqual(getValue(previous), getValue(record));
  });
}

/** Returns the ids of the `records` that replace a stored record. */
export function listReplacedIds(records, previousById) {
  return records.map((record) => record.id).filter((id) => previousById.get(id));
}
