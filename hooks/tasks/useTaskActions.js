import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo } from "react";

import { openMenu, openSheet } from "../../context/sheets";
import { deleteTask, setTaskDone } from "../../storage/tasks";
import { buildScheduleAction } from "../calendar/blockActions";
import { buildRemindAction } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { buildFocusAction } from "../focus/focusActions";

function openTask(task) {
  openSheet("task", { taskId: task.id });
}

/** The actions on a task, wherever it is listed. The result is stable, so rows can be memoized. */
export function useTaskActions() {
  const runSetDone = useDatabaseAction(setTaskDone);
  const runDelete = useDatabaseAction(deleteTask, { undoMessage: "Leaf deleted" });

  return useMemo(() => {
    function openTaskMenu(task) {
      openMenu({
        title: task.title,
        actions: [
          { label: "Edit", icon: Pencil, onPress: () => openTask(task) },
          { label: "Move", icon: FolderInput, onPress: () => openSheet("moveTask", { task }) },
          buildScheduleAction({ title: task.title, taskId: task.id }),
          !task.done && buildFocusAction(task),
          buildRemindAction({ type: "task", id: task.id, title: task.title }),
          { label: "Delete", icon: Trash2, isDestructive: true, onPress: () => runDelete(task.id) },
        ],
      });
    }
    return {
      openTask,
      openMenu: openTaskMenu,
      setDone: (task, done) => runSetDone({ id: task.id, done }),
    };
  }, [runDelete, runSetDone]);
}
