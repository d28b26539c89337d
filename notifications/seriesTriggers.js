import { range } from "es-toolkit/math/range";

import { addLocalDays, toInstant, toLocalDate } from "../domain/dates";
import { getNextSeriesDate } from "../domain/reminders";

const DATE_TRIGGER_WEEK_COUNT = 4;

export function buildDateTrigger(identifier, instant) {
  return { identifier, nextFireAt: instant, trigger: { type: "date", date: instant } };
}

function buildWeekdayTriggers(identifier, weekday, series, clock) {
  const { localTime } = series;
  const [hour, minute] = localTime.split(":").map(Number);
  const today = toLocalDate(clock.now, clock.timeZone);
  const nextDate = getNextSeriesDate({ ...series, weekdays: [weekday] }, clock);
  const nextRepeatDate = getNextSeriesDate(
    { localTime, weekdays: [weekday], firstDate: today },
    clock,
  );

  if (nextDate === nextRepeatDate) {
    const nextFireAt = toInstant(nextDate, localTime, clock.timeZone);
    return [
      {
        identifier: `${identifier}.${weekday}`,
        nextFireAt,
        trigger: { type: "weekly", weekday, hour, minute },
      },
    ];
  }
  // A repeating trigger can neither start later nor skip an occurrence, so dates stand in for it.
  return range(DATE_TRIGGER_WEEK_COUNT).map((weekIndex) => {
    const date = addLocalDays(nextDate, weekIndex * 7);
    return buildDateTrigger(`${identifier}.${date}`, toInstant(date, localTime, clock.timeZone));
  });
}

/**
 * Returns the fewest triggers that fire at `localTime` on `weekdays`, from `firstDate` on.
 *
 * @param {{weekdays: number[], localTime: string, firstDate: string}} series
 */
export function buildSeriesTriggers(identifier, series, clock) {
  const triggers = [...new Set(series.weekdays)].flatMap((weekday) =>
    buildWeekdayTriggers(identifier, weekday, series, clock),
  );
  if (triggers.filter(({ trigger }) => trigger.type === "weekly").length < 7) return triggers;

  const { hour, minute } = triggers[0].trigger;
  const [nextFireAt] = triggers.map((trigger) => trigger.nextFireAt).sort();
  return [{ identifier, nextFireAt, trigger: { type: "daily", hour, minute } }];
}
