import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";

import { openMenu } from "../../context/sheets";
import { completeReminder, deleteReminder, reopenReminder } from "../../storage/reminders";
import { buildOpenAction, openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";

export function useReminderActions({ id, text, linkedItem }) {
  const runComplete = useDatabaseAction(completeReminder, { undoMessage: "Reminder done" });
  const runReopen = useDatabaseAction(reopenReminder);
  const runDelete = useDatabaseAction(deleteReminder, { undoMessage: "Reminder deleted" });

  function openReminder() {
    openItem({ type: "reminder", id });
  }

  function openReminderMenu() {
    openMenu({
      title: text,
      actions: [
        { label: "Edit", icon: Pencil, onPress: openReminder },
        linkedItem && buildOpenAction(linkedItem),
        { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => runDelete(id) },
      ],
    });
  }

  return {
    openReminder,
    openMenu: openReminderMenu,
    setDone: (isDone) => (isDone ? runComplete({ id }) : runReopen(id)),
  };
}
