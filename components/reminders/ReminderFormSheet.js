import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useController } from "react-hook-form";

import { MAX_LENGTH } from "../../constants/limits";
import { useCloseSheet } from "../../context/sheets";
import { REPEAT_LABELS } from "../../domain/reminders";
import { useReminderForm } from "../../hooks/reminders/useReminderForm";
import { ConflictNotice } from "../conflicts";
import {
  DateTimeRow,
  FieldError,
  FormSheet,
  FormTextField,
  ListGroup,
  SegmentedControl,
} from "../ui";
import { LinkedItemRow } from "./LinkedItemRow";
import { ReminderMenuButton } from "./ReminderMenuButton";

const REPEAT_OPTIONS = Object.entries(REPEAT_LABELS).map(([value, label]) => ({ value, label }));
// Whether the time has passed also depends on these fields.
const REVALIDATES_TIME = { deps: ["time"] };

export function ReminderFormSheet({ reminder, linkedItem }) {
  const closeSheet = useCloseSheet();
  const form = useReminderForm({ reminder, linkedItem });
  const { field: date } = useController({
    control: form.control,
    name: "date",
    rules: REVALIDATES_TIME,
  });
  const { field: repeat } = useController({
    control: form.control,
    name: "repeat",
    rules: REVALIDATES_TIME,
  });
  const { field: time } = useController({ control: form.control, name: "time" });
  const { field: link } = useController({ control: form.control, name: "linkedItem" });

  return (
    <FormSheet
      form={form}
      submitLabel={reminder ? "Save" : "Add reminder"}
      title={reminder ? "Edit reminder" : "New reminder"}
      titleAccessory={reminder && <ReminderMenuButton form={form} reminder={reminder} />}
    >
      {reminder && (
        <ConflictNotice onRestored={form.isDirty ? undefined : closeSheet} recordId={reminder.id} />
      )}
      <FormTextField
        autoFocus={!reminder && !linkedItem}
        form={form}
        label="Remind me to"
        lengthLimit={MAX_LENGTH.reminderText}
        name="text"
      />
      <ListGroup>
        <DateTimeRow
          icon={Calendar}
          label={repeat.value === "none" ? "Date" : "Starts"}
          mode="date"
          onChange={date.onChange}
          value={date.value}
        />
        <DateTimeRow
          icon={Clock}
          label="Time"
          mode="time"
          onChange={time.onChange}
          value={time.value}
        />
      </ListGroup>
      <FieldError form={form} name="time" />
      <SegmentedControl onChange={repeat.onChange} options={REPEAT_OPTIONS} value={repeat.value} />
      <ListGroup>
        <LinkedItemRow onChange={link.onChange} value={link.value} />
      </ListGroup>
    </FormSheet>
  );
}
