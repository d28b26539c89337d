import { useClock } from "../../context/clock";
import { listProjectIdsWithDoneHabit } from "../../storage/habitLogs";
import { findHabitDetail, listHabitSummaries } from "../../storage/habitSummaries";
import { useDatabaseQuery } from "../common/useDatabaseQuery";
import { PROJECT_SUMMARY_TABLES } from "../projects/projectQueries";

export function useHabitSummariesQuery() {
  const { today } = useClock();
  return useDatabaseQuery({
    queryKey: ["habits", "summaries", today],
    tables: ["habits", "habitLogs", "projects"],
    read: (reader) => listHabitSummaries(reader, today),
  });
}

export function useHabitDetailQuery(id) {
  const { today } = useClock();
  return useDatabaseQuery({
    queryKey: ["habits", "detail", id, today],
    tables: ["habits", "habitLogs", ...PROJECT_SUMMARY_TABLES],
    read: (reader) => findHabitDetail(reader, { id, today }),
  });
}

/** Tells whether a habit linked to the project is done today. All callers share one read. */
export function useHasHabitDoneToday(projectId) {
  const { today } = useClock();
  const query = useDatabaseQuery({
    queryKey: ["habits", "doneProjectIds", today],
    tables: ["habits", "habitLogs"],
    read: (reader) => listProjectIdsWithDoneHabit(reader, today),
    select: (projectIds) => projectIds.includes(projectId),
  });
  return query.data ?? false;
}
