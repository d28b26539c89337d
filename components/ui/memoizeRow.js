import { isEqual } from "es-toolkit/predicate/isEqual";
import { memo } from "react";

/** Compares props by value, because a query returns a new object for a record whose index changed. */
export function memoizeRow(Row) {
  return memo(Row, isEqual);
}
