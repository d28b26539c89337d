import Repeat from "lucide-react-native/icons/repeat";
import { useController } from "react-hook-form";

import { MAX_LENGTH } from "../../constants/limits";
import { formatLocalDate } from "../../domain/dateFormat";
import { useBlockForm } from "../../hooks/calendar/useBlockForm";
import { LinkedItemRow } from "../reminders";
import { FormSheet, FormTextField, ListGroup, SwitchRow } from "../ui";
import { BlockTimeFields } from "./BlockTimeFields";

const LINKABLE_TYPES = ["task", "habit"];

/** Edits `occurrence`, or creates a block at `start` or for the `title` of a `taskId` or `habitId`. */
export function BlockFormSheet(props) {
  const { occurrence, title } = props;
  const form = useBlockForm(props);
  const { field: times } = useController({ control: form.control, name: "times" });
  const { field: repeat } = useController({ control: form.control, name: "repeatWeekly" });
  const { field: link } = useController({ control: form.control, name: "linkedItem" });

  function selectItem(item) {
    link.onChange(item);
    if (item && !form.getValues("title").trim()) {
      form.setValue("title", item.title, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormSheet
      form={form}
      submitLabel={occurrence ? "Save" : "Add block"}
      title={occurrence ? "Edit block" : "New block"}
    >
      <FormTextField
        autoFocus={!occurrence && !title}
        form={form}
        label="Title"
        lengthLimit={MAX_LENGTH.calendarBlockTitle}
        name="title"
        placeholder="What is this time for?"
      />
      <BlockTimeFields form={form} onChange={times.onChange} times={times.value} />
      <ListGroup>
        <SwitchRow
          description={
            repeat.value ? `Every ${formatLocalDate(times.value.startDate, "EEEE")}` : undefined
          }
          icon={Repeat}
          isOn={repeat.value}
          label="Repeat weekly"
          onChange={repeat.onChange}
        />
        <LinkedItemRow onChange={selectItem} types={LINKABLE_TYPES} value={link.value} />
      </ListGroup>
    </FormSheet>
  );
}
