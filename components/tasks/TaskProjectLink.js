import { usePathname } from "expo-router";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { confirmDiscard } from "../../context/dialog";
import { closeAllSheets } from "../../context/sheets";
import { openItem } from "../../hooks/common/itemActions";
import { ListGroup, ListRow } from "../ui";

/** Leads from a task's sheet to its `project`, unless that is the screen under the sheet. */
export function TaskProjectLink({ project, isDirty = false }) {
  const pathname = usePathname();
  if (!project || pathname === `/projects/${project.id}`) return null;

  async function openProject() {
    if (isDirty && !(await confirmDiscard())) return;
    closeAllSheets();
    openItem({ type: "project", id: project.id });
  }

  return (
    <ListGroup>
      <ListRow
        icon={ITEM_ICONS.project}
        label="Open project"
        onPress={openProject}
        value={project.title}
      />
    </ListGroup>
  );
}
