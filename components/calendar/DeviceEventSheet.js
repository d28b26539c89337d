import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";

import { useClock } from "../../context/clock";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { formatLongDate } from "../../domain/dateFormat";
import { toLocalDate } from "../../domain/dates";
import { Banner, FullTitle, getHeaderTitle, ListGroup, ListRow, Sheet } from "../ui";

export function DeviceEventSheet({ event }) {
  const clock = useClock();
  return (
    <Sheet title={getHeaderTitle(event.title, "Event")}>
      <FullTitle title={event.title} />
      <ListGroup>
        <ListRow
          description={formatLongDate(toLocalDate(event.start, clock.timeZone))}
          icon={Clock}
          label={event.isAllDay ? "All day" : formatTimeRange(event, clock)}
        />
      </ListGroup>
      <Banner icon={Lock} message="From your phone's calendar. Change it there." />
    </Sheet>
  );
}
