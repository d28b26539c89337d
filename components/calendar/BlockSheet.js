import { useOccurrenceQuery } from "../../hooks/calendar/calendarQueries";
import { SheetQueryBoundary } from "../ui";
import { OccurrenceSheet } from "./OccurrenceSheet";

/** Shows `occurrence` of the block `blockId`, or without it the block's next occurrence. */
export function BlockSheet({ blockId, occurrence }) {
  const query = useOccurrenceQuery(blockId, occurrence?.date);
  return (
    <SheetQueryBoundary query={query}>
      {(firstOccurrence) => <OccurrenceSheet occurrence={query.data ?? firstOccurrence} />}
    </SheetQueryBoundary>
  );
}
