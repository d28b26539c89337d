import { useEffect, useState } from "react";

import { motion } from "../../design";

const STAGE_ORDER = ["seed", "sapling", "tree", "harvested"];
const NO_EVENTS = { recentlyDoneIds: [], reachedStage: null };

function listTasks(project) {
  return project.branches.flatMap((branch) => branch.tasks);
}

/** Reports, for a short time, the tasks that were just done and the stage that was just reached. */
export function useGrowthEvents(project) {
  const [previousProject, setPreviousProject] = useState(project);
  const [events, setEvents] = useState(NO_EVENTS);

  if (project !== previousProject) {
    const openIds = new Set(
      listTasks(previousProject)
        .filter((task) => !task.done)
        .map((task) => task.id),
    );
    const doneTasks = listTasks(project).filter((task) => task.done && openIds.has(task.id));
    const hasAdvanced =
      STAGE_ORDER.indexOf(project.stage) > STAGE_ORDER.indexOf(previousProject.stage);
    const isStageCurrent = hasAdvanced || events.reachedStage === project.stage;
    setPreviousProject(project);
    setEvents({
      recentlyDoneIds: [...events.recentlyDoneIds, ...doneTasks.map((task) => task.id)],
      reachedStage: isStageCurrent ? project.stage : null,
    });
  }

  useEffect(() => {
    if (events === NO_EVENTS) return undefined;
    const timeoutId = setTimeout(() => setEvents(NO_EVENTS), motion.durationMs.celebration);
    return () => clearTimeout(timeoutId);
  }, [events]);

  return events;
}
