import { confirmDiscard } from "../../context/dialog";
import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { useTaskQuery } from "./taskQueries";
import { useTaskActions } from "./useTaskActions";

/** A row's actions for the task sheet, which the tree, Search and reminders open without a row. */
export function useTaskSheetActions({ loadedTask, isDirty }) {
  const actions = useTaskActions();
  const closeSheet = useCloseSheet();
  const { haptics } = useServices();
  const task = useTaskQuery(loadedTask.id).data?.task ?? loadedTask;

  function toggleDone() {
    if (!task.done) haptics.playSuccess();
    return actions.setDone(task, !task.done);
  }

  /** The menu replaces the form, whose values its actions would make stale. */
  async function openMenu() {
    if (isDirty && !(await confirmDiscard())) return;
    closeSheet();
    actions.openMenu(task);
  }

  return { isDone: task.done, toggleDone, openMenu };
}
