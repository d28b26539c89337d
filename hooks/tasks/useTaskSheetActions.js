import { useServices } from "../../context/services";
import { useTaskQuery } from "./taskQueries";
import { useTaskActions } from "./useTaskActions";

/** A row's actions for the task sheet, which the tree, Search and reminders open without a row. */
export function useTaskSheetActions(loadedTask) {
  const actions = useTaskActions();
  const { haptics } = useServices();
  const task = useTaskQuery(loadedTask.id).data?.task ?? loadedTask;

  function toggleDone() {
    if (!task.done) haptics.playSuccess();
    return actions.setDone(task, !task.done);
  }

  return { isDone: task.done, toggleDone, openMenu: () => actions.openMenu(task) };
}
