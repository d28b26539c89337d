import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { use } from "react";

import { useClock } from "../../context/clock";
import {
  openMenu,
  openSheet,
  SheetEntryContext,
  useCloseSheet,
  useSheetStore,
} from "../../context/sheets";
import { getLinkedItem } from "../../domain/calendar/blockForm";
import { toLocalDate } from "../../domain/dates";
import { deleteOccurrence } from "../../storage/calendarBlocks";
import { setHabitLog } from "../../storage/habitLogs";
import { buildRemindAction, openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useStartFocus } from "../focus/focusActions";
import { useTaskActions } from "../tasks/useTaskActions";
import { requestChangeTarget } from "./blockActions";

/** The actions of the sheet that shows `occurrence`. */
export function useOccurrenceActions(occurrence) {
  const { block, task, habit, project } = occurrence;
  const { today, timeZone } = useClock();
  const closeSheet = useCloseSheet();
  const { id: sheetId } = use(SheetEntryContext);
  // A sheet beneath this one is that of the linked task.
  const canOpenLinkedItem = useSheetStore(({ sheets }) =>
    sheets.every((sheet) => sheet.id >= sheetId || sheet.isClosing),
  );
  const taskActions = useTaskActions();
  const startFocus = useStartFocus();
  const runSetLog = useDatabaseAction(setHabitLog);
  const runDelete = useDatabaseAction(deleteOccurrence, { undoMessage: "Block deleted" });
  const date = toLocalDate(occurrence.start, timeZone);

  function openEditForm() {
    closeSheet();
    openSheet("calendarBlockForm", { occurrence });
  }

  async function deleteBlock() {
    const target = await requestChangeTarget(occurrence, {
      title: "Delete a weekly block",
      isDestructive: true,
    });
    if (!target) return;
    closeSheet();
    await runDelete({ ...target, timeZone });
  }

  function openBlockMenu() {
    openMenu({
      title: block.title,
      actions: [
        { label: "Edit", icon: Pencil, onPress: openEditForm },
        buildRemindAction({ type: "calendarBlock", id: block.id, title: block.title }),
        { label: "Delete", icon: Trash2, isDestructive: true, onPress: deleteBlock },
      ],
    });
  }

  function openLinkedItem() {
    closeSheet();
    openItem(getLinkedItem(occurrence));
  }

  return {
    canOpenLinkedItem,
    canSetDone: task ? !project?.harvestedAt : date <= today && !habit?.archived,
    setDone: (done) =>
      task ? taskActions.setDone(task, done) : runSetLog({ habitId: habit.id, date, done }),
    startFocus: () => startFocus({ projectId: project?.id, taskId: task?.id }),
    openEditForm,
    openBlockMenu,
    openLinkedItem,
  };
}
