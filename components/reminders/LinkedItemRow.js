import Link from "lucide-react-native/icons/link";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { openSheet } from "../../context/sheets";
import { ListRow } from "../ui";

/** A `ListGroup` row that picks an item of one of `types`. `value` is `{type, id, title}` or null. */
export function LinkedItemRow({ types, value, onChange }) {
  return (
    <ListRow
      icon={value ? ITEM_ICONS[value.type] : Link}
      label="Linked to"
      onPress={() => openSheet("itemPicker", { types, selectedItem: value, onSelect: onChange })}
      value={value?.title ?? "Nothing"}
    />
  );
}
