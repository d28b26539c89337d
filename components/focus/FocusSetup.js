import { uniqBy } from "es-toolkit/array/uniqBy";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { useProjectOptions } from "../../hooks/projects/projectQueries";
import { ListGroup, PickerRow } from "../ui";
import { LengthPicker } from "./LengthPicker";

export function FocusSetup({ page, controller }) {
  const { project, task, openTasks } = page;
  const projectOptions = useProjectOptions();
  // A chosen task without a project is not among the project's open tasks.
  const tasks = uniqBy(task ? [...openTasks, task] : openTasks, ({ id }) => id);
  const taskOptions = [
    { value: null, label: "Any" },
    ...tasks.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <>
      <LengthPicker onChange={controller.selectMinutes} value={controller.plannedMin} />
      <ListGroup>
        <PickerRow
          icon={ITEM_ICONS.project}
          label="Project"
          onChange={controller.selectProject}
          options={projectOptions}
          placeholder={project.title}
          value={project.id}
        />
        {tasks.length > 0 && (
          <PickerRow
            icon={ITEM_ICONS.task}
            label="Leaf"
            onChange={controller.selectTask}
            options={taskOptions}
            value={task?.id ?? null}
          />
        )}
      </ListGroup>
    </>
  );
}
