import Sunrise from "lucide-react-native/icons/sunrise";

import { useClock } from "../../context/clock";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { formatCount } from "../../domain/text";
import { ListGroup, ListRow, SwitchRow } from "../ui";
import { CheckRow } from "./CheckRow";

const MAX_UNSCHEDULED_ROW_COUNT = 5;

export function DayPlanPreview({ plan, includesTomorrow, onIncludeTomorrow, onToggleTask }) {
  const { todayBlocks, tomorrowBlocks, unscheduledTasks, excludedTasks } = plan;
  const clock = useClock();
  const overflowCount = tomorrowBlocks.length + unscheduledTasks.length;
  const unlistedCount = unscheduledTasks.length - MAX_UNSCHEDULED_ROW_COUNT;

  function renderGroup(title, entries) {
    if (entries.length === 0) return null;
    return (
      <ListGroup title={title}>
        {entries.map(({ task, start, end }) => (
          <CheckRow
            isChecked={Boolean(start)}
            key={task.id}
            label={task.title}
            onChange={() => onToggleTask(task)}
            tone="calendarBlock"
            value={start && formatTimeRange({ start, end }, clock)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {renderGroup("In today's free time", todayBlocks)}
      {overflowCount > 0 && (
        <ListGroup
          title={`${formatCount(overflowCount, "leaf doesn't", "leaves don't")} fit today`}
        >
          <SwitchRow
            description="They become due tomorrow"
            icon={Sunrise}
            isOn={includesTomorrow}
            label="Plan the rest tomorrow"
            onChange={onIncludeTomorrow}
          />
          {unscheduledTasks.slice(0, MAX_UNSCHEDULED_ROW_COUNT).map((task) => (
            <ListRow color="textSecondary" key={task.id} label={task.title} value="No room" />
          ))}
          {unlistedCount > 0 && <ListRow color="textMuted" label={`And ${unlistedCount} more`} />}
        </ListGroup>
      )}
      {renderGroup("Tomorrow", tomorrowBlocks)}
      {renderGroup(
        "Left out",
        excludedTasks.map((task) => ({ task })),
      )}
    </>
  );
}
