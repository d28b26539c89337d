import Link from "lucide-react-native/icons/link";
import Repeat from "lucide-react-native/icons/repeat";
import { useController } from "react-hook-form";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { MAX_LENGTH } from "../../constants/limits";
import { openSheet } from "../../context/sheets";
import { formatLocalDate } from "../../domain/dateFormat";
import { useLinkedItemTitle } from "../../hooks/calendar/calendarQueries";
import { useBlockForm } from "../../hooks/calendar/useBlockForm";
import { FormSheet, FormTextField, ListGroup, ListRow, SwitchRow } from "../ui";
import { BlockTimeFields } from "./BlockTimeFields";

const LINKABLE_TYPES = ["task", "habit"];

/** Edits `occurrence`, or creates a block from any of `title`, `taskId`, `habitId` and `start`. */
export function BlockFormSheet(props) {
  const { occurrence, title } = props;
  const form = useBlockForm(props);
  const { field: times } = useController({ control: form.control, name: "times" });
  const { field: repeat } = useController({ control: form.control, name: "repeatWeekly" });
  const { field: link } = useController({ control: form.control, name: "linkedItem" });
  const linkedTitle = useLinkedItemTitle(link.value);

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
        <ListRow
          icon={link.value ? ITEM_ICONS[link.value.type] : Link}
          label="Linked to"
          onPress={() =>
            openSheet("itemPicker", {
              types: LINKABLE_TYPES,
              selectedItem: link.value,
              onSelect: selectItem,
            })
          }
          value={linkedTitle ?? "Nothing"}
        />
      </ListGroup>
    </FormSheet>
  );
}
