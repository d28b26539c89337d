import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import { addLocalDays, listLocalDates } from "../dates";

const GRID_DAY_COUNT = 30;

/** Page 0 is the last 30 days. Page 1 is the month of the day before those, and so on backward. */
export function getGridPage(today, pageIndex) {
  if (pageIndex === 0) {
    return {
      title: `Last ${GRID_DAY_COUNT} days`,
      dates: listLocalDates(addLocalDays(today, 1 - GRID_DAY_COUNT), GRID_DAY_COUNT),
    };
  }
  const month = addMonths(parseISO(addLocalDays(today, -GRID_DAY_COUNT)), 1 - pageIndex);
  return {
    title: format(month, "MMMM yyyy"),
    dates: listLocalDates(format(month, "yyyy-MM-01"), getDaysInMonth(month)),
  };
}
