import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useRef, useState } from "react";

import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import {
  applyDrag,
  fromMinuteOfDay,
  getDefaultStart,
  toMinuteOfDay,
} from "../../domain/calendar/blockTimes";
import { countPlannedMinutes, layOutDays } from "../../domain/calendar/dayLayout";
import { formatLocalDate } from "../../domain/dateFormat";
import { addLocalDays, getWeekStart, toLocalDate } from "../../domain/dates";
import { editOccurrence } from "../../storage/calendarBlocks";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useDeviceState } from "../common/useDeviceState";
import { usePageLayout } from "../common/usePageLayout";
import { requestChangeTarget } from "./blockActions";
import { useCalendarPageQuery } from "./calendarQueries";
import { useDeviceEvents } from "./useDeviceEvents";

const VIEW_KEY = "calendarView";
const MIN_FULL_MONTH_WIDTH = 345;

function buildDays(page, deviceEvents, range) {
  const timedEvents = deviceEvents.filter((event) => !event.isAllDay);
  const allDayLayout = layOutDays(
    deviceEvents.filter((event) => event.isAllDay),
    range,
  );
  return layOutDays([...(page?.occurrences ?? []), ...timedEvents], range).map((day, index) => ({
    ...day,
    dueTasks: page?.dueTasksByDate[day.date] ?? [],
    allDayEvents: allDayLayout[index].segments.map((segment) => segment.item),
  }));
}

/** Starts at the current time, and again on the first visit, which can be hours after the mount. */
function useScrollTarget(timeZone) {
  const [scrollTarget, setScrollTarget] = useState(() => ({
    minute: toMinuteOfDay(Date.now(), timeZone),
  }));
  const scrollToInstant = useCallback(
    (instant) => setScrollTarget({ minute: toMinuteOfDay(instant, timeZone) }),
    [timeZone],
  );

  const wasVisitedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (!wasVisitedRef.current) scrollToInstant(Date.now());
      wasVisitedRef.current = true;
    }, [scrollToInstant]),
  );

  return { scrollTarget, scrollToInstant };
}

export function useCalendarController() {
  const { today, timeZone, firstWeekday } = useClock();
  const { contentWidth, hasLargeText } = usePageLayout();
  const { value: savedView, setValue: saveView } = useDeviceState(VIEW_KEY, "day");
  const [chosenView, setChosenView] = useState(null);
  // While no date is chosen, the calendar follows today across midnight.
  const [chosenDate, setChosenDate] = useState(null);
  const { scrollTarget, scrollToInstant } = useScrollTarget(timeZone);
  const runMove = useDatabaseAction(editOccurrence, { undoMessage: "Block rescheduled" });

  const view = chosenView ?? savedView;
  const selectedDate = chosenDate ?? today;
  const weekStart = getWeekStart(selectedDate, firstWeekday);
  const startDate = view === "week" ? weekStart : selectedDate;
  const dayCount = view === "week" ? 7 : 1;
  const range = useMemo(() => ({ startDate, dayCount, timeZone }), [startDate, dayCount, timeZone]);
  // Both views read the whole week, so another day or view of it needs no read.
  const weekRange = { startDate: weekStart, dayCount: 7, timeZone };
  const pageQuery = useCalendarPageQuery(weekRange);
  const deviceEvents = useDeviceEvents(weekRange);
  const days = useMemo(
    () => buildDays(pageQuery.data, deviceEvents, range),
    [pageQuery.data, deviceEvents, range],
  );

  function selectView(nextView) {
    setChosenView(nextView);
    saveView(nextView);
  }

  function selectDate(date) {
    setChosenDate(date === today ? null : date);
  }

  function showInstant(instant) {
    selectDate(toLocalDate(instant, timeZone));
    scrollToInstant(instant);
  }

  function openCreateForm(start) {
    openSheet("calendarBlockForm", { start, onSaved: (block) => showInstant(block.start) });
  }

  const { refetch: refetchPage } = pageQuery;
  const saveDrag = useCallback(
    async (occurrence, drag) => {
      const target = await requestChangeTarget(occurrence, { title: "Change a weekly block" });
      if (!target) return;
      await runMove({
        ...target,
        values: applyDrag(occurrence, drag, timeZone),
        loadedValues: occurrence,
        timeZone,
      });
      // The block stays where it was dropped until its new time has been read.
      await refetchPage({ cancelRefetch: false });
    },
    [refetchPage, runMove, timeZone],
  );

  return {
    view,
    selectedDate,
    weekStart,
    monthLabel: formatLocalDate(
      selectedDate,
      contentWidth < MIN_FULL_MONTH_WIDTH || hasLargeText ? "MMM" : "MMMM",
    ),
    pageQuery,
    days,
    plannedMinutes: countPlannedMinutes(days),
    isEmpty: !pageQuery.isPlaceholderData && days.every((day) => day.segments.length === 0),
    scrollTarget,
    selectView,
    selectDate,
    saveDrag,
    showDay(date) {
      selectDate(date);
      selectView("day");
    },
    showToday: () => showInstant(Date.now()),
    changePage: (direction) => selectDate(addLocalDays(selectedDate, direction * dayCount)),
    createBlock: () => openCreateForm(getDefaultStart(selectedDate, { now: Date.now(), timeZone })),
    createBlockAt: (date, minute) => openCreateForm(fromMinuteOfDay(date, minute, timeZone)),
  };
}
