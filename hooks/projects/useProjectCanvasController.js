import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useProjectTaskActions } from "../tasks/useProjectTaskActions";
import { useProjectDetailQuery } from "./projectQueries";
import { useBranchActions } from "./useBranchActions";
import { useProjectActions } from "./useProjectActions";
import { useResourceActions } from "./useResourceActions";

export function useProjectCanvasController() {
  const { id } = useLocalSearchParams();
  const projectQuery = useProjectDetailQuery(id);
  const project = projectQuery.data;
  const [section, setSection] = useState("branches");
  const actions = {
    project: useProjectActions(project),
    branch: useBranchActions(project),
    resource: useResourceActions(id),
    task: useProjectTaskActions(project),
  };

  /** `part` is a result of `findTreePartAt`. */
  function editTreePart(part) {
    if (part.question) {
      setSection("answers");
      actions.project.editAnswer(part.question);
    } else if (part.isTrunk) {
      setSection("strategy");
      actions.project.editStrategy();
    } else {
      setSection("branches");
      if (part.task) actions.task.openTask(part.task);
      else if (part.branch.id) actions.branch.openMenu(part.branch);
      else actions.branch.addTask(part.branch);
    }
  }

  function addTask() {
    setSection("branches");
    actions.branch.addTask();
  }

  return {
    projectQuery,
    project,
    section,
    actions,
    selectSection: setSection,
    editTreePart,
    addTask,
  };
}
