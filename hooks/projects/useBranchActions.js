import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";

import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { openMenu, openSheet } from "../../context/sheets";
import { formatTaskCount } from "../../domain/projectText";
import { deleteBranch, moveBranch } from "../../storage/branches";
import { buildReorderActions } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";

export function useBranchActions(project) {
  const { haptics } = useServices();
  const runMove = useDatabaseAction(moveBranch, { undoMessage: "Branch moved" });
  const runDelete = useDatabaseAction(deleteBranch, { undoMessage: "Branch deleted" });

  function addTask(branch) {
    openSheet("addTask", { projectId: project.id, branchId: branch?.id ?? null });
  }

  function moveToIndex(branch, toIndex) {
    haptics.playSelection();
    return runMove({ id: branch.id, toIndex });
  }

  async function confirmAndDelete(branch) {
    const dialog = {
      title: `Delete “${branch.name}”?`,
      message: `Its ${formatTaskCount(branch.tasks.length)} will go with it.`,
      confirmLabel: "Delete",
      isDestructive: true,
    };
    if (branch.tasks.length === 0 || (await requestConfirmation(dialog)))
      await runDelete(branch.id);
  }

  function openRenameForm({ id, name }, order) {
    openSheet("branchForm", { branch: { id, projectId: project.id, name, order } });
  }

  function openBranchMenu(branch) {
    const branchIds = project.branches.map(({ id }) => id).filter(Boolean);
    const index = branchIds.indexOf(branch.id);
    openMenu({
      title: branch.name,
      actions: [
        { label: "Add leaf", icon: Plus, onPress: () => addTask(branch) },
        { label: "Rename", icon: Pencil, onPress: () => openRenameForm(branch, index) },
        ...buildReorderActions(branchIds, branch.id, (toIndex) => moveToIndex(branch, toIndex)),
        {
          label: "Delete",
          icon: Trash2,
          isDestructive: true,
          onPress: () => confirmAndDelete(branch),
        },
      ],
    });
  }

  return {
    addBranch: () => openSheet("branchForm", { projectId: project.id }),
    addTask,
    moveToIndex,
    openMenu: openBranchMenu,
  };
}
