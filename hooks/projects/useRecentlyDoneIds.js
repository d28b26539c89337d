import { useEffect, useState } from "react";

import { motion } from "../../design";

const NO_IDS = [];

function listTasks(project) {
  return project.branches.flatMap((branch) => branch.tasks);
}

/** Returns, for a short time, the ids of the tasks of `project` that were just done. */
export function useRecentlyDoneIds(project) {
  const [previousProject, setPreviousProject] = useState(project);
  const [doneIds, setDoneIds] = useState(NO_IDS);

  if (project !== previousProject) {
    const openIds = new Set(
      listTasks(previousProject)
        .filter((task) => !task.done)
        .map((task) => task.id),
    );
    const doneTasks = listTasks(project).filter((task) => task.done && openIds.has(task.id));
    setPreviousProject(project);
    if (doneTasks.length > 0) setDoneIds([...doneIds, ...doneTasks.map((task) => task.id)]);
  }

  useEffect(() => {
    if (doneIds.length === 0) return undefined;
    const timeoutId = setTimeout(() => setDoneIds(NO_IDS), motion.durationMs.celebration);
    return () => clearTimeout(timeoutId);
  }, [doneIds]);

  return doneIds;
}
