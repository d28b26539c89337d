import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";

import { openMenu, openSheet } from "../../context/sheets";
import { formatDisplayUrl } from "../../domain/urls";
import { deleteResource } from "../../storage/resources";
import { openExternalUrl } from "../common/navigation";
import { useDatabaseAction } from "../common/useDatabaseMutation";

export function useResourceActions(projectId) {
  const runDelete = useDatabaseAction(deleteResource, { undoMessage: "Link deleted" });

  function openLinkMenu(resource) {
    openMenu({
      title: resource.label || formatDisplayUrl(resource.url),
      actions: [
        { label: "Edit", icon: Pencil, onPress: () => openSheet("linkResourceForm", { resource }) },
        {
          label: "Delete",
          icon: Trash2,
          isDestructive: true,
          onPress: () => runDelete(resource.id),
        },
      ],
    });
  }

  return {
    addLink: () => openSheet("linkResourceForm", { projectId }),
    openLink: (resource) => openExternalUrl(resource.url),
    openLinkMenu,
  };
}
