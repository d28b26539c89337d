import { useClock } from "../../context/clock";
import { setHabitLog } from "../../storage/habitLogs";
import { useDatabaseAction } from "../common/useDatabaseMutation";

/** Returns a function that marks the habit done or not done today. */
export function useHabitCheck(habitId) {
  const { today } = useClock();
  const runSetLog = useDatabaseAction(setHabitLog);
  return (done) => runSetLog({ habitId, date: today, done });
}
