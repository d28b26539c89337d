import { useCallback, useState } from "react";

import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { addLocalDays } from "../../domain/dates";
import { setHabitLog } from "../../storage/habitLogs";
import { RECENT_DAY_COUNT } from "../../storage/habitSummaries";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useHabitSummariesQuery } from "./habitQueries";

export function useHabitListController() {
  const { today } = useClock();
  const habitsQuery = useHabitSummariesQuery();
  const runSetLog = useDatabaseAction(setHabitLog);
  // A selection holds only on the day that it was made, so a new day opens on itself.
  const [selection, setSelection] = useState(null);
  const selectedDate = selection?.today === today ? selection.date : today;
  const setHabitDone = useCallback(
    (habit, done) => runSetLog({ habitId: habit.id, date: selectedDate, done }),
    [runSetLog, selectedDate],
  );

  return {
    habitsQuery,
    selectedDate,
    firstListedDate: addLocalDays(today, 1 - RECENT_DAY_COUNT),
    selectDate: useCallback((date) => setSelection({ date, today }), [today]),
    setHabitDone,
    openCreateForm: () => openSheet("habitForm"),
  };
}
