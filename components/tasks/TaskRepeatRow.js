import Repeat from "lucide-react-native/icons/repeat";
import { useController } from "react-hook-form";

import { TASK_REPEAT_LABELS } from "../../domain/taskRepeat";
import { PickerRow } from "../ui";

const REPEAT_OPTIONS = Object.entries(TASK_REPEAT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** A `ListGroup` row for the `repeat` field of `form`. */
export function TaskRepeatRow({ form }) {
  const { field } = useController({ control: form.control, name: "repeat" });
  return (
    <PickerRow
      icon={Repeat}
      label="Repeat"
      onChange={field.onChange}
      options={REPEAT_OPTIONS}
      value={field.value}
    />
  );
}
