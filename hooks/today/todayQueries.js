import { keepPreviousData } from "@tanstack/react-query";

import { useClock } from "../../context/clock";
import { describeAgenda } from "../../domain/agenda";
import { addLocalDays } from "../../domain/dates";
import { readAgenda, readAgendaSummary } from "../../storage/agenda";
import { OCCURRENCE_TABLES } from "../../storage/calendarOccurrences";
import { listDoneTasks, listDueTasks, listUndatedTasks } from "../../storage/taskLists";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { useIsFirstPull } from "../common/useIsFirstPull";
import { useNow } from "../common/useNow";
import { REMINDER_TABLES } from "../reminders/reminderQueries";

function listViewTasks(reader, { view, limit, today, timeZone }) {
  if (view === "anytime") return listUndatedTasks(reader, limit);
  if (view === "done") return listDoneTasks(reader, limit);
  return listDueTasks(reader, { firstDate: addLocalDays(today, 1), timeZone }, limit);
}

/** Reads `{view, agenda}` for the view "today", and `{view, tasks}` for the others. */
export function useTodayPageQuery({ view, limits }) {
  const { today, timeZone } = useClock();
  return useDatabaseQuery({
    queryKey: ["today", view, limits, today, timeZone],
    tables: [...OCCURRENCE_TABLES, ...REMINDER_TABLES],
    async read(reader) {
      if (view === "today")
        return { view, agenda: await readAgenda(reader, { today, timeZone, limits }) };
      return {
        view,
        tasks: await listViewTasks(reader, { view, limit: limits.tasks, today, timeZone }),
      };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns one line about today, or undefined while it loads. */
export function useAgendaCaption() {
  const clock = { ...useClock(), now: useNow() };
  const isFirstPull = useIsFirstPull();
  const { data: summary } = useDatabaseQuery({
    queryKey: ["today", "summary", clock.today, clock.timeZone],
    tables: OCCURRENCE_TABLES,
    read: (reader) => readAgendaSummary(reader, clock),
  });
  return summary && !isFirstPull ? describeAgenda(summary, clock) : undefined;
}
