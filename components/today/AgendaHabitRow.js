import { useClock } from "../../context/clock";
import { formatLocalTime } from "../../domain/dateFormat";
import { openItem } from "../../hooks/common/itemActions";
import { useHabitCheck } from "../../hooks/today/useHabitCheck";
import { memoizeRow } from "../ui";
import { CheckRow } from "./CheckRow";

export const AgendaHabitRow = memoizeRow(function AgendaHabitRow({ habit }) {
  const { uses24HourClock } = useClock();
  return (
    <CheckRow
      isChecked={habit.done}
      label={habit.name}
      onChange={useHabitCheck(habit.id)}
      onPress={() => openItem({ type: "habit", id: habit.id })}
      color={habit.done ? "textMuted" : "text"}
      tone="habit"
      value={habit.remindAt && formatLocalTime(habit.remindAt, uses24HourClock)}
    />
  );
});
