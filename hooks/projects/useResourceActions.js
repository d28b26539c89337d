import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import Unlink from "lucide-react-native/icons/unlink";
import { useMemo } from "react";

import { openMenu, openSheet } from "../../context/sheets";
import { formatDisplayUrl } from "../../domain/urls";
import { deleteResource, detachNote } from "../../storage/resources";
import { buildRemindAction } from "../common/itemActions";
import { openExternalUrl } from "../common/navigation";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { openNote } from "../notes/useNoteActions";

/** The result is stable, so rows can be memoized. */
export function useResourceActions(projectId) {
  const runDelete = useDatabaseAction(deleteResource, { undoMessage: "Link deleted" });
  const runDetach = useDatabaseAction(detachNote, { undoMessage: "Note removed from project" });

  return useMemo(() => {
    function openLinkMenu(resource) {
      openMenu({
        title: resource.label || formatDisplayUrl(resource.url),
        actions: [
          {
            label: "Edit",
            icon: Pencil,
            onPress: () => openSheet("linkResourceForm", { resource }),
          },
          {
            label: "Delete",
            icon: Trash2,
            isDestructive: true,
            onPress: () => runDelete(resource.id),
          },
        ],
      });
    }

    function openNoteMenu(note) {
      openMenu({
        title: note.title,
        actions: [
          { label: "Edit", icon: Pencil, onPress: () => openNote(note) },
          buildRemindAction({ type: "note", id: note.id, title: note.title }),
          {
            label: "Remove from project",
            icon: Unlink,
            onPress: () => runDetach({ projectId, noteId: note.id }),
          },
        ],
      });
    }

    return {
      addNote: (listedNotes) =>
        openSheet("attachNote", { projectId, excludedIds: listedNotes.map((note) => note.id) }),
      openNote,
      openNoteMenu,
      addLink: () => openSheet("linkResourceForm", { projectId }),
      openLink: (resource) => openExternalUrl(resource.url),
      openLinkMenu,
    };
  }, [projectId, runDelete, runDetach]);
}
