import { router } from "expo-router";
import FolderInput from "lucide-react-native/icons/folder-input";
import Tag from "lucide-react-native/icons/tag";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useMemo } from "react";

import { NEW_NOTE_PARAMETER } from "../../constants/notes";
import { openMenu, openSheet } from "../../context/sheets";
import { deleteNote, moveNote, setNoteCategory } from "../../storage/notes";
import { buildOpenAction, buildRemindAction, openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { NO_PROJECT_OPTION, useProjectOptions, useProjectTitles } from "../projects/projectQueries";

export function openNote({ id }) {
  openItem({ type: "note", id });
}

/** `fields` may hold the new note's `category` and `projectId`. */
export function openNewNote(fields) {
  router.navigate({ pathname: "/notes/[id]", params: { ...fields, id: NEW_NOTE_PARAMETER } });
}

/** The actions on a note, in the list and in the editor. The result is stable, so rows can be memoized. */
export function useNoteActions() {
  const projects = useProjectTitles();
  const projectOptions = useProjectOptions();
  const runSetCategory = useDatabaseAction(setNoteCategory);
  const runMove = useDatabaseAction(moveNote, { undoMessage: "Note moved" });
  const runDelete = useDatabaseAction(deleteNote, { undoMessage: "Note deleted" });

  return useMemo(() => {
    function pickCategory({ id, category }, onPick = runSetCategory) {
      openSheet("noteCategory", { category, onSelect: (name) => onPick({ id, category: name }) });
    }

    function pickProject({ id, projectId }, onPick = runMove) {
      openSheet("picker", {
        title: "Project",
        options: [NO_PROJECT_OPTION, ...projectOptions],
        selectedValue: projectId,
        onSelect: (value) => onPick({ id, projectId: value }),
      });
    }

    function openNoteMenu(note, { onDelete } = {}) {
      const project = projects.find(({ id }) => id === note.projectId);

      function handleDelete() {
        onDelete?.();
        return runDelete(note.id);
      }

      openMenu({
        title: note.title,
        actions: [
          project && buildOpenAction({ type: "project", id: project.id }),
          { label: "Category", icon: Tag, onPress: () => pickCategory(note) },
          { label: "Move", icon: FolderInput, onPress: () => pickProject(note) },
          buildRemindAction({ type: "note", id: note.id, title: note.title }),
          { label: "Delete", icon: Trash2, isDestructive: true, onPress: handleDelete },
        ],
      });
    }

    return { pickCategory, pickProject, openMenu: openNoteMenu };
  }, [projectOptions, projects, runDelete, runMove, runSetCategory]);
}
