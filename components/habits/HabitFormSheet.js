import Bell from "lucide-react-native/icons/bell";
import Calendar from "lucide-react-native/icons/calendar";
import { useController } from "react-hook-form";

import { MAX_LENGTH } from "../../constants/limits";
import { useClock } from "../../context/clock";
import { describeSchedule } from "../../domain/habits/habitSchedule";
import { useHabitForm } from "../../hooks/habits/useHabitForm";
import { ProjectPickerRow } from "../projects";
import { DateTimeRow, FieldError, FormSheet, FormTextField, ListGroup, Text } from "../ui";
import { WeekdayPicker } from "./WeekdayPicker";

export function HabitFormSheet({ habit, projectId }) {
  const clock = useClock();
  const form = useHabitForm({ habit, projectId });
  const { field: weekdays } = useController({ control: form.control, name: "weekdays" });
  const { field: remindAt } = useController({ control: form.control, name: "remindAt" });
  const { field: project } = useController({ control: form.control, name: "projectId" });
  const { field: startDate } = useController({ control: form.control, name: "startDate" });

  return (
    <FormSheet
      form={form}
      submitLabel={habit ? "Save" : "Add habit"}
      title={habit ? "Edit habit" : "New habit"}
    >
      <FormTextField
        autoFocus={!habit}
        form={form}
        label="Name"
        lengthLimit={MAX_LENGTH.habitName}
        name="name"
        placeholder="Something small you can repeat"
      />
      <WeekdayPicker onChange={weekdays.onChange} value={weekdays.value} />
      <FieldError form={form} name="weekdays" />
      {weekdays.value.length > 0 && (
        <Text align="center" aria-live="polite" color="habit" variant="supporting">
          {describeSchedule({ weekdays: weekdays.value, remindAt: remindAt.value }, clock)}
        </Text>
      )}
      <ListGroup>
        <DateTimeRow
          icon={Bell}
          isClearable
          label="Reminder"
          mode="time"
          onChange={remindAt.onChange}
          value={remindAt.value}
        />
        <ProjectPickerRow label="Waters" onChange={project.onChange} value={project.value} />
        <DateTimeRow
          icon={Calendar}
          label="Started"
          mode="date"
          onChange={startDate.onChange}
          value={startDate.value}
        />
      </ListGroup>
      <FieldError form={form} name="startDate" />
    </FormSheet>
  );
}
