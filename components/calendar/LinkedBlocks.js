import { useLinkedOccurrences } from "../../hooks/calendar/calendarQueries";
import { OccurrenceGroup } from "./OccurrenceGroup";

/** The coming time blocks of a task or a habit, on that item's own screen. */
export function LinkedBlocks({ itemId }) {
  return <OccurrenceGroup occurrences={useLinkedOccurrences(itemId)} />;
}
