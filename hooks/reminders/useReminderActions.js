import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash2 from "lucide-react-native/icons/trash-2";

import { useClock } from "../../context/clock";
import { openMenu } from "../../context/sheets";
import { getOccurrenceOnDate } from "../../domain/reminders";
import { completeReminder, deleteReminder, reopenReminder } from "../../storage/reminders";
import { buildOpenAction, openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";

/** `occurrence` is what `setDone` changes. A repeating reminder has one only on a day that it fires. */
export function useReminderActions(reminder) {
  const { id, text, linkedItem } = reminder;
  const { today, timeZone } = useClock();
  const runComplete = useDatabaseAction(completeReminder, { undoMessage: "Reminder done" });
  const runReopen = useDatabaseAction(reopenReminder);
  const runDelete = useDatabaseAction(deleteReminder, { undoMessage: "Reminder deleted" });
  const occurrence =
    reminder.repeat === "none"
      ? { isDone: Boolean(reminder.completedAt) }
      : getOccurrenceOnDate(reminder, today, timeZone);

  function setDone(isDone) {
    return isDone ? runComplete({ id }) : runReopen(id);
  }

  function openReminder() {
    openItem({ type: "reminder", id });
  }

  function openReminderMenu() {
    openMenu({
      title: text,
      actions: [
        { label: "Edit", icon: Pencil, onPress: openReminder },
        occurrence && {
          label: occurrence.isDone ? "Mark as not done" : "Mark as done",
          icon: occurrence.isDone ? RotateCcw : Check,
          onPress: () => setDone(!occurrence.isDone),
        },
        linkedItem && buildOpenAction(linkedItem),
        { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => runDelete(id) },
      ],
    });
  }

  return { occurrence, openReminder, openMenu: openReminderMenu, setDone };
}
