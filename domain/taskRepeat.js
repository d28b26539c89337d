import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { addLocalDays, getWeekday, getWeekStart } from "./dates";
import { getLocalDue, toDueFields } from "./taskDue";

export const TASK_REPEAT_LABELS = {
  none: "Never",
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
};

/** A repeating task needs a date, so without one it starts today. */
export function getDefaultDueDate(repeat, today) {
  return repeat === "none" ? null : today;
}

/** A day that the resulting month lacks becomes that month's last day. */
function addLocalMonths(localDate, monthCount) {
  return format(addMonths(parseISO(localDate), monthCount), "yyyy-MM-dd");
}

/** Returns the first date after `afterDate` with the weekday or day of the month of `anchorDate`. */
function getNextRepeatDate({ repeat, anchorDate, afterDate }) {
  if (repeat === "daily") return addLocalDays(afterDate, 1);
  if (repeat === "weekly") return addLocalDays(getWeekStart(afterDate, getWeekday(anchorDate)), 7);

  const monthCount = differenceInCalendarMonths(parseISO(afterDate), parseISO(anchorDate));
  const sameMonthDate = addLocalMonths(anchorDate, monthCount);
  return sameMonthDate > afterDate ? sameMonthDate : addLocalMonths(anchorDate, monthCount + 1);
}

/** Returns the fields of the instance that follows `task`. An overdue task skips its missed dates. */
export function buildNextInstance(task, { today, timeZone }) {
  const { projectId, branchId, title, description, order, repeat } = task;
  const { dueDate, dueTime } = getLocalDue(task, timeZone);
  const anchorDate = task.repeatAnchorDate ?? dueDate ?? today;
  const afterDate = dueDate && dueDate > today ? dueDate : today;
  const nextDate = getNextRepeatDate({ repeat, anchorDate, afterDate });
  return {
    projectId,
    branchId,
    title,
    description,
    order,
    repeat,
    repeatAnchorDate: anchorDate,
    ...toDueFields({ dueDate: nextDate, dueTime }, timeZone),
  };
}
