import Check from "lucide-react-native/icons/check";
import { useState } from "react";

import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { foldText } from "../../domain/search/searchText";
import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { PickerEmptyState } from "./PickerEmptyState";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const MIN_SEARCHABLE_OPTION_COUNT = 9;
const MAX_VISIBLE_OPTION_COUNT = 50;

export function PickerSheet({ title, options, selectedValue, onSelect }) {
  const { haptics } = useServices();
  const closeSheet = useCloseSheet();
  const [searchText, setSearchText] = useState("");
  const searchTerm = foldText(searchText.trim());
  const matches = options.filter((option) => foldText(option.label).includes(searchTerm));

  function selectOption(option) {
    haptics.playSelection();
    closeSheet();
    onSelect(option.value);
  }

  return (
    <Sheet title={title}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search" onChangeText={setSearchText} value={searchText} />
      )}
      {matches.length === 0 ? (
        <PickerEmptyState message={`Nothing matches “${searchText}”.`} />
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
            <ListRow
              aria-checked={option.value === selectedValue}
              description={option.description}
              hasChevron={false}
              icon={option.icon}
              key={String(option.value)}
              label={option.label}
              onPress={() => selectOption(option)}
              role="radio"
              trailing={option.value === selectedValue && <Icon color="growth" icon={Check} />}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text align="center" color="textMuted" variant="caption">
          Search to find the other {matches.length - MAX_VISIBLE_OPTION_COUNT}.
        </Text>
      )}
    </Sheet>
  );
}
