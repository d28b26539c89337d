import { useEffect, useMemo, useRef } from "react";

import { reorderTasks } from "../../storage/tasks";
import { buildReorderActions } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useTaskActions } from "./useTaskActions";

function listOpenSiblingIds(project, task) {
  const branch = project.branches.find(({ tasks }) => tasks.some(({ id }) => id === task.id));
  return branch.tasks.filter(({ done }) => !done).map(({ id }) => id);
}

/** `useTaskActions` for the detail `project`, where the menu also reorders a branch's open tasks. */
export function useProjectTaskActions(project) {
  const actions = useTaskActions();
  const runReorder = useDatabaseAction(reorderTasks, { undoMessage: "Leaf moved" });
  // A ref keeps the result stable while `project` changes, so rows stay memoized.
  const projectRef = useRef(project);
  useEffect(() => {
    projectRef.current = project;
  }, [project]);

  return useMemo(() => {
    function listReorderActions(task) {
      const siblingIds = listOpenSiblingIds(projectRef.current, task);
      return buildReorderActions(siblingIds, task.id, (toIndex) => {
        const ids = siblingIds.filter((id) => id !== task.id);
        ids.splice(toIndex, 0, task.id);
        return runReorder(ids);
      });
    }

    return {
      ...actions,
      openMenu: (task) => actions.openMenu(task, task.done ? [] : listReorderActions(task)),
    };
  }, [actions, runReorder]);
}
