import Copy from "lucide-react-native/icons/copy";

import { openSheet } from "../../context/sheets";
import { useConflictedIds } from "../../hooks/conflicts/conflictQueries";
import { Banner } from "../ui";

/**
 * Renders nothing unless the record, or one of its parts `childIds`, has a conflict copy.
 * `onRestored(record)` lets an open editor show the restored version.
 */
export function ConflictNotice({ recordId, childIds = [], onRestored }) {
  const recordIds = useConflictedIds([recordId, ...childIds]);
  if (recordIds.length === 0) return null;

  return (
    <Banner
      action={{ label: "Compare", onPress: () => openSheet("conflict", { recordIds, onRestored }) }}
      icon={Copy}
      message="Edited on two devices. We kept both."
    />
  );
}
