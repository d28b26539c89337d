import Share from "lucide-react-native/icons/share";

import { useJsonExport } from "../../hooks/profile/useJsonExport";
import { ListGroup } from "../ui";
import { ActionRow } from "./ActionRow";

export function DataSection() {
  const { exportJson, isExporting } = useJsonExport();

  return (
    <ListGroup title="Your data">
      <ActionRow
        busyMessage={isExporting && "Preparing your file…"}
        hasChevron
        icon={Share}
        label="Export JSON"
        onPress={exportJson}
      />
    </ListGroup>
  );
}
