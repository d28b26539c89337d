import { ITEM_ICONS } from "../../constants/itemIcons";
import { useClock } from "../../context/clock";
import { describeOccurrenceTime } from "../../domain/calendar/blockText";
import { openOccurrence } from "../../hooks/calendar/blockActions";
import { ListGroup, ListRow } from "../ui";

/** Renders nothing without an occurrence. */
export function OccurrenceGroup({ occurrences }) {
  const clock = useClock();
  if (occurrences.length === 0) return null;

  return (
    <ListGroup title="Time blocks">
      {occurrences.map((occurrence) => (
        <ListRow
          description={describeOccurrenceTime(occurrence, clock)}
          icon={ITEM_ICONS.calendarBlock}
          key={occurrence.key}
          label={occurrence.block.title}
          onPress={() => openOccurrence(occurrence)}
        />
      ))}
    </ListGroup>
  );
}
