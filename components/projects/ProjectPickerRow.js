import Trees from "lucide-react-native/icons/trees";

import { NO_PROJECT_OPTION, useProjectOptions } from "../../hooks/projects/projectQueries";
import { PickerRow } from "../ui";

/** A `ListGroup` row that picks an unharvested project, or none. */
export function ProjectPickerRow({ label = "Project", value, onChange }) {
  const options = [NO_PROJECT_OPTION, ...useProjectOptions(value)];
  return (
    <PickerRow
      icon={Trees}
      label={label}
      onChange={onChange}
      options={options}
      placeholder={NO_PROJECT_OPTION.label}
      value={value}
    />
  );
}
