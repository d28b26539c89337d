import { groupBy } from "es-toolkit/array/groupBy";

function getSignature({ title, start, end }) {
  // Calendars store whole seconds.
  return `${start.slice(0, 19)} ${end.slice(0, 19)} ${title}`;
}

/** Returns the events to create and to delete, so that `actualEvents` equal `expectedEvents`. */
export function computeMirrorChanges(expectedEvents, actualEvents) {
  const unmatchedEvents = groupBy(actualEvents, getSignature);
  const missingEvents = [];
  for (const event of expectedEvents) {
    const match = unmatchedEvents[getSignature(event)]?.pop();
    if (!match) missingEvents.push(event);
  }
  return { missingEvents, staleEvents: Object.values(unmatchedEvents).flat() };
}
