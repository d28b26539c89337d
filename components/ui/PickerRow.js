import { openSheet } from "../../context/sheets";
import { ListRow } from "./ListRow";

/** A row that shows the selected one of `options`, each `{value, label, description?, icon?}`. */
export function PickerRow({ icon, label, options, value, placeholder = "None", onChange }) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <ListRow
      icon={icon}
      label={label}
      onPress={() =>
        openSheet("picker", { title: label, options, selectedValue: value, onSelect: onChange })
      }
      value={selectedOption?.label ?? placeholder}
    />
  );
}
