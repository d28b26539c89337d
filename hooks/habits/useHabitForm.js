import { useClock } from "../../context/clock";
import { localDate, weekdays } from "../../domain/fieldSchemas";
import { EVERY_WEEKDAY, getStartDate } from "../../domain/habits/habitSchedule";
import { habitSchema } from "../../domain/recordSchemas";
import { createHabit, editHabit } from "../../storage/habits";
import { useRecordForm } from "../common/useRecordForm";
import { useNotificationPermission } from "../notifications/useNotificationPermission";

function buildFormSchema(today, storedStartDate) {
  return habitSchema.pick({ name: true, remindAt: true, projectId: true }).extend({
    weekdays: weekdays.min(1, "Pick at least one day."),
    startDate: localDate.refine(
      (date) => date <= today || date === storedStartDate,
      "Start today or earlier.",
    ),
  });
}

export function useHabitForm({ habit, projectId = null }) {
  const { today } = useClock();
  const { requestAfterSave } = useNotificationPermission();
  const startDate = habit ? getStartDate(habit) : today;

  return useRecordForm({
    schema: buildFormSchema(today, startDate),
    collection: "habits",
    record: habit,
    defaultValues: {
      name: habit?.name ?? "",
      weekdays: habit?.weekdays ?? EVERY_WEEKDAY,
      remindAt: habit?.remindAt ?? null,
      projectId: habit?.projectId ?? projectId,
      startDate,
    },
    createRecord: createHabit,
    editRecord: (transaction, edit) => editHabit(transaction, { ...edit, today }),
    onSaved: (savedHabit) => savedHabit.remindAt && requestAfterSave(),
  });
}
