import { omit } from "es-toolkit/object/omit";
import Moon from "lucide-react-native/icons/moon";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sun from "lucide-react-native/icons/sun";
import Trash2 from "lucide-react-native/icons/trash-2";

import { requestConfirmation } from "../../context/dialog";
import { openMenu, openSheet } from "../../context/sheets";
import { formatChildCounts } from "../../domain/projectText";
import {
  archiveProject,
  deleteProject,
  reopenProject,
  unarchiveProject,
} from "../../storage/projects";
import { buildRemindAction } from "../common/itemActions";
import { navigateBack } from "../common/navigation";
import { useDatabaseAction } from "../common/useDatabaseMutation";

function confirmDeletion(project) {
  const childCounts = formatChildCounts(project);
  if (!childCounts) return true;

  return requestConfirmation({
    title: `Delete “${project.title}”?`,
    message: `Its ${childCounts} will go with it. Notes, habits and reminders stay.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
}

/** A form's props are stored with its draft on each keystroke, so the project's lists are left out. */
function openForm(name, project) {
  openSheet(name, { project: omit(project, ["branches", "notes", "resources"]) });
}

/** The actions on a whole project, given its detail. */
export function useProjectActions(project) {
  const runArchive = useDatabaseAction(archiveProject, { undoMessage: "Project is resting" });
  const runUnarchive = useDatabaseAction(unarchiveProject);
  const runReopen = useDatabaseAction(reopenProject, { undoMessage: "Project reopened" });
  const runDelete = useDatabaseAction(deleteProject, { undoMessage: "Project deleted" });

  async function confirmAndDelete() {
    if (!(await confirmDeletion(project))) return;
    navigateBack();
    await runDelete(project.id);
  }

  function openProjectMenu() {
    const isEditable = !project.harvestedAt;
    openMenu({
      title: project.title,
      actions: [
        isEditable && {
          label: "Rename",
          icon: Pencil,
          onPress: () => openForm("projectForm", project),
        },
        isEditable &&
          !project.archivedAt && {
            label: "Let it rest",
            icon: Moon,
            onPress: () => runArchive(project.id),
          },
        project.archivedAt && {
          label: "Wake it up",
          icon: Sun,
          onPress: () => runUnarchive(project.id),
        },
        !isEditable && { label: "Reopen", icon: RotateCcw, onPress: () => runReopen(project.id) },
        buildRemindAction({ type: "project", id: project.id, title: project.title }),
        { label: "Delete", icon: Trash2, isDestructive: true, onPress: confirmAndDelete },
      ],
    });
  }

  return {
    openMenu: openProjectMenu,
    editAnswer: (question) => openSheet("projectAnswers", { project, initialQuestion: question }),
    editStrategy: () => openSheet("projectStrategy", { project }),
    openHarvestForm: () => openForm("harvestForm", project),
    reopenProject: () => runReopen(project.id),
    unarchiveProject: () => runUnarchive(project.id),
  };
}
