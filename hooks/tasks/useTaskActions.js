import CircleStop from "lucide-react-native/icons/circle-stop";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Sunrise from "lucide-react-native/icons/sunrise";
import Timer from "lucide-react-native/icons/timer";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo } from "react";

import { useClock } from "../../context/clock";
import { openMenu, openSheet } from "../../context/sheets";
import { addLocalDays } from "../../domain/dates";
import { clearTaskRepeat, deleteTask, rescheduleTasks, setTaskDone } from "../../storage/tasks";
import { buildScheduleAction } from "../calendar/blockActions";
import { buildRemindAction } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useStartFocus } from "../focus/focusActions";

function openTask(task) {
  openSheet("task", { taskId: task.id });
}

/** The actions on a task, wherever it is listed. The result is stable, so rows can be memoized. */
export function useTaskActions() {
  const { today, timeZone } = useClock();
  const runReschedule = useDatabaseAction(rescheduleTasks, { undoMessage: "Moved to tomorrow" });
  const runClearRepeat = useDatabaseAction(clearTaskRepeat, { undoMessage: "It won't repeat" });
  const runSetDone = useDatabaseAction(setTaskDone);
  const runDelete = useDatabaseAction(deleteTask, { undoMessage: "Leaf deleted" });
  const startFocus = useStartFocus();

  return useMemo(() => {
    function postponeTask(task) {
      return runReschedule({ ids: [task.id], dueDate: addLocalDays(today, 1), timeZone });
    }

    function openTaskMenu(task, reorderActions = []) {
      openMenu({
        title: task.title,
        actions: [
          { label: "Edit", icon: Pencil, onPress: () => openTask(task) },
          !task.done && { label: "Tomorrow", icon: Sunrise, onPress: () => postponeTask(task) },
          !task.done &&
            task.repeat !== "none" && {
              label: "Stop repeating",
              icon: CircleStop,
              onPress: () => runClearRepeat(task.id),
            },
          { label: "Move", icon: FolderInput, onPress: () => openSheet("moveTask", { task }) },
          ...reorderActions,
          buildScheduleAction({ title: task.title, taskId: task.id }),
          !task.done && {
            label: "Start focus",
            icon: Timer,
            onPress: () => startFocus({ projectId: task.projectId, taskId: task.id }),
          },
          buildRemindAction({ type: "task", id: task.id, title: task.title }),
          { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => runDelete(task.id) },
        ],
      });
    }
    return {
      openTask,
      openMenu: openTaskMenu,
      postponeTask,
      setDone: (task, done) => runSetDone({ id: task.id, done, timeZone }),
    };
  }, [runClearRepeat, runDelete, runReschedule, runSetDone, startFocus, timeZone, today]);
}
