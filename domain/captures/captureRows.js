import { groupBy } from "es-toolkit/array/groupBy";

import { toLocalDate } from "../dates";

export const CAPTURE_PAGE_SIZE = 50;

/** Returns list rows: `{key, localDate}` before each day's `{key, capture}` rows. */
export function buildCaptureRows(captures, timeZone) {
  const capturesByDate = groupBy(captures, (capture) => toLocalDate(capture.createdAt, timeZone));
  return Object.entries(capturesByDate).flatMap(([localDate, dayCaptures]) => [
    { key: localDate, localDate },
    ...dayCaptures.map((capture) => ({ key: capture.id, capture })),
  ]);
}
