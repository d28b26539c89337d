import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useController } from "react-hook-form";

import { DateTimeRow, Divider } from "../ui";

/** `ListGroup` rows for the `dueDate` and `dueTime` fields of `form`. */
export function TaskDueRows({ form }) {
  const { field: dateField } = useController({ control: form.control, name: "dueDate" });
  const { field: timeField } = useController({ control: form.control, name: "dueTime" });

  function selectDate(dueDate) {
    if (!dueDate) timeField.onChange(null);
    dateField.onChange(dueDate);
  }

  return (
    <>
      <DateTimeRow
        icon={Calendar}
        isClearable
        label="Due"
        mode="date"
        onChange={selectDate}
        value={dateField.value}
      />
      {dateField.value && (
        <>
          <Divider />
          <DateTimeRow
            icon={Clock}
            isClearable
            label="Time"
            mode="time"
            onChange={timeField.onChange}
            value={timeField.value}
          />
        </>
      )}
    </>
  );
}
