import { keepPreviousData } from "@tanstack/react-query";

import { getDeviceStateTable } from "../../storage/deviceState";
import { readFocusPage } from "../../storage/focusPage";
import { countTaskFocusMinutes, readFocusHistory } from "../../storage/focusSessions";
import { FOCUS_TIMER_KEY, readFocusState } from "../../storage/focusTimer";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { PROJECT_SUMMARY_TABLES } from "../projects/projectQueries";

const TIMER_TABLE = getDeviceStateTable(FOCUS_TIMER_KEY);
const IDLE_STATE = { timer: null, project: null, task: null };

/** Returns `{timer, project, task}`; all are null while no timer runs. */
export function useFocusState() {
  const { data: state = IDLE_STATE } = useDatabaseQuery({
    queryKey: ["focus", "state"],
    tables: [TIMER_TABLE, "projects", "tasks"],
    read: readFocusState,
  });
  return state;
}

export function useFocusPageQuery(choice) {
  return useDatabaseQuery({
    queryKey: ["focus", "page", choice],
    tables: [TIMER_TABLE, ...PROJECT_SUMMARY_TABLES],
    read: (reader) => readFocusPage(reader, choice),
    placeholderData: keepPreviousData,
    // Cached data from an earlier visit would show a timer that has ended.
    gcTime: 0,
  });
}

export function useFocusHistoryQuery(options) {
  return useDatabaseQuery({
    queryKey: ["focus", "history", options],
    tables: ["focusSessions", "projects", "tasks"],
    read: (reader) => readFocusHistory(reader, options),
    placeholderData: keepPreviousData,
  });
}

export function useTaskFocusMinutes(taskId) {
  const { data: minuteCount = 0 } = useDatabaseQuery({
    queryKey: ["focus", "taskMinutes", taskId],
    tables: ["focusSessions"],
    read: (reader) => countTaskFocusMinutes(reader, taskId),
  });
  return minuteCount;
}
