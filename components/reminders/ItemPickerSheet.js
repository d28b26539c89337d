import { useState } from "react";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { ITEM_TYPES } from "../../constants/itemTypes";
import { useCloseSheet } from "../../context/sheets";
import { useItemOptions } from "../../hooks/reminders/useItemOptions";
import {
  Button,
  Chip,
  ChipRow,
  ListGroup,
  ListRow,
  PickerEmptyState,
  SearchField,
  Sheet,
} from "../ui";

const LINKABLE_TYPES = ["project", "task", "note", "habit", "capture", "calendarBlock"];

/** Picks an item of one of `types`. `onSelect` gets `{type, id, title}`, or null to remove the link. */
export function ItemPickerSheet({ types = LINKABLE_TYPES, selectedItem, onSelect }) {
  const closeSheet = useCloseSheet();
  const [type, setType] = useState(selectedItem?.type ?? types[0]);
  const [searchText, setSearchText] = useState("");
  const items = useItemOptions({ type, searchText });
  const typeName = ITEM_TYPES[type].pluralLabel.toLowerCase();

  function selectItem(item) {
    closeSheet();
    onSelect(item);
  }

  return (
    <Sheet
      footer={
        selectedItem && (
          <Button label="Remove link" onPress={() => selectItem(null)} variant="secondary" />
        )
      }
      title="Link to"
    >
      <SearchField label={`Search ${typeName}`} onChangeText={setSearchText} value={searchText} />
      <ChipRow>
        {types.map((option) => (
          <Chip
            isSelected={option === type}
            key={option}
            label={ITEM_TYPES[option].pluralLabel}
            onPress={() => setType(option)}
          />
        ))}
      </ChipRow>
      {items?.length === 0 && (
        <PickerEmptyState
          message={searchText ? `No ${typeName} match “${searchText}”.` : `No ${typeName} yet.`}
        />
      )}
      {items?.length > 0 && (
        <ListGroup>
          {items.map((item) => (
            <ListRow
              hasChevron={false}
              icon={ITEM_ICONS[item.type]}
              key={item.id}
              label={item.title}
              onPress={() => selectItem(item)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
