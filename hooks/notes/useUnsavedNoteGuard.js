import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { requestConfirmation } from "../../context/dialog";

const DISCARD_DIALOG = {
  title: "Leave without saving?",
  message: "Your last changes couldn't be saved.",
  confirmLabel: "Leave",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** After a failed save, leaving the screen saves again, and asks if that fails too. */
export function useUnsavedNoteGuard(editor, hasSaveError) {
  const navigation = useNavigation();
  usePreventRemove(hasSaveError, async ({ data }) => {
    const canNavigate = (await editor.flushEdits()) || (await requestConfirmation(DISCARD_DIALOG));
    if (canNavigate) navigation.dispatch(data.action);
  });
}
