import { ITEM_ICONS } from "../../constants/itemIcons";
import { ListRow } from "../ui";

export function NoteSuggestionRow({ note, onSelect }) {
  return (
    <ListRow
      hasChevron={false}
      icon={ITEM_ICONS.note}
      label={note.title}
      onPress={() => onSelect(note)}
      value={note.category}
    />
  );
}
