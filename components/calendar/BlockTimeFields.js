import { minutesInDay } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import Clock8 from "lucide-react-native/icons/clock-8";

import { useClock } from "../../context/clock";
import { fromTimeValues, toTimeValues } from "../../domain/calendar/blockForm";
import { addInstantMinutes } from "../../domain/calendar/blockTimes";
import { formatMinutes } from "../../domain/dateFormat";
import { Chip, ChipRow, DateTimeRow, FieldError, ListGroup } from "../ui";

const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120, 180];

/** Edits the `times` field of a block's `form`. A new start keeps the duration. */
export function BlockTimeFields({ form, times, onChange }) {
  const { timeZone } = useClock();
  const { start, end } = fromTimeValues(times, timeZone);
  const durationMinutes = differenceInMinutes(end, start);

  function setRange(nextStart, minuteCount) {
    onChange(
      toTimeValues({ start: nextStart, end: addInstantMinutes(nextStart, minuteCount) }, timeZone),
    );
  }

  function changeStart(changes) {
    const nextTimes = { ...times, ...changes };
    if (durationMinutes > 0) setRange(fromTimeValues(nextTimes, timeZone).start, durationMinutes);
    else onChange(nextTimes);
  }

  /** An overnight block whose end moves to before midnight ends on its start date again. */
  function changeEndTime(endTime) {
    const endsOnStartDate = durationMinutes < minutesInDay && endTime > times.startTime;
    onChange({ ...times, endTime, endDate: endsOnStartDate ? times.startDate : times.endDate });
  }

  return (
    <>
      <ListGroup>
        <DateTimeRow
          icon={Calendar}
          label="Date"
          mode="date"
          onChange={(startDate) => changeStart({ startDate })}
          value={times.startDate}
        />
        <DateTimeRow
          icon={Clock}
          label="Start"
          mode="time"
          onChange={(startTime) => changeStart({ startTime })}
          value={times.startTime}
        />
        <DateTimeRow
          icon={Clock8}
          label="End"
          mode="time"
          onChange={changeEndTime}
          value={times.endTime}
        />
        {(times.endDate !== times.startDate || durationMinutes <= 0) && (
          <DateTimeRow
            icon={CalendarCheck}
            label="End date"
            mode="date"
            onChange={(endDate) => onChange({ ...times, endDate })}
            value={times.endDate}
          />
        )}
      </ListGroup>
      <FieldError form={form} name="times" />
      <ChipRow>
        {DURATION_OPTIONS.map((minuteCount) => (
          <Chip
            isSelected={minuteCount === durationMinutes}
            key={minuteCount}
            label={formatMinutes(minuteCount)}
            onPress={() => setRange(start, minuteCount)}
          />
        ))}
      </ChipRow>
    </>
  );
}
