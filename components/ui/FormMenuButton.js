import Ellipsis from "lucide-react-native/icons/ellipsis";

import { confirmDiscard } from "../../context/dialog";
import { useCloseSheet } from "../../context/sheets";
import { IconButton } from "./IconButton";

/** Replaces an item's form with its menu, whose actions would make the form's values stale. */
export function FormMenuButton({ form, label, onOpenMenu }) {
  const closeSheet = useCloseSheet();

  async function handlePress() {
    if (form.isDirty && !(await confirmDiscard())) return;
    closeSheet();
    onOpenMenu();
  }

  return <IconButton icon={Ellipsis} label={label} onPress={handlePress} variant="plain" />;
}
