import { keepPreviousData } from "@tanstack/react-query";
import { xor } from "es-toolkit/array/xor";
import { useState } from "react";

import { useClock } from "../../context/clock";
import { useCloseSheet } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { addLocalDays } from "../../domain/dates";
import { DEFAULT_PLAN_SETTINGS, planDay } from "../../domain/dayPlan";
import { readPlanInputs, savePlan } from "../../storage/dayPlan";
import { useDeviceEvents } from "../calendar/useDeviceEvents";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { useDeviceState } from "../common/useDeviceState";
import { useNow } from "../common/useNow";

const NO_INPUTS = { tasks: [], occurrences: [] };

/** The preview follows the clock and the calendar for as long as it is open. */
export function useDayPlan() {
  const { today, timeZone } = useClock();
  const now = useNow();
  const closeSheet = useCloseSheet();
  const { value: settings, setValue: saveSettings } = useDeviceState(
    "dayPlanSettings",
    DEFAULT_PLAN_SETTINGS,
  );
  const deviceEvents = useDeviceEvents({ startDate: today, dayCount: 2 });
  const inputsQuery = useDatabaseQuery({
    queryKey: ["dayPlan", today, now, timeZone],
    tables: ["tasks", "projects", "calendarBlocks"],
    read: (reader) => readPlanInputs(reader, { today, now, timeZone }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const runSave = useDatabaseMutation(savePlan, { undoMessage: "Added to your calendar" });
  const [excludedIds, setExcludedIds] = useState([]);
  const [includesTomorrow, setIncludesTomorrow] = useState(false);

  const { tasks, occurrences } = inputsQuery.data ?? NO_INPUTS;
  const busyIntervals = [...occurrences, ...deviceEvents.filter((event) => !event.isAllDay)];
  const constraints = { busyIntervals, settings, now, timeZone };
  const includedTasks = tasks.filter((task) => !excludedIds.includes(task.id));
  const todayPlan = planDay({ ...constraints, date: today, tasks: includedTasks });
  const tomorrowPlan = includesTomorrow
    ? planDay({ ...constraints, date: addLocalDays(today, 1), tasks: todayPlan.unscheduledTasks })
    : { blocks: [], unscheduledTasks: todayPlan.unscheduledTasks };
  const plan = {
    todayBlocks: todayPlan.blocks,
    tomorrowBlocks: tomorrowPlan.blocks,
    unscheduledTasks: tomorrowPlan.unscheduledTasks,
    excludedTasks: tasks.filter((task) => excludedIds.includes(task.id)),
  };

  return {
    inputsQuery,
    plan,
    hasTasks: tasks.length > 0,
    settings,
    includesTomorrow,
    setIncludesTomorrow,
    changeSettings: (changes) => saveSettings({ ...settings, ...changes }),
    toggleTask: (task) => setExcludedIds(xor(excludedIds, [task.id])),
    commitPlan: () => runSave({ ...plan, today, timeZone }).then(closeSheet, showErrorToast),
  };
}
