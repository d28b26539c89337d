import { useMemo } from "react";

import { MAX_LENGTH } from "../../constants/limits";
import { useAccount } from "../../context/account";
import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { openSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { toPlainText } from "../../domain/notes/richText";
import { truncateText } from "../../domain/text";
import { createNote, findNoteIdByTitle } from "../../storage/notes";
import { deleteTask } from "../../storage/tasks";
import { openItem } from "../common/itemActions";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useProjectOptions } from "../projects/projectQueries";

/** The editor's actions that reach beyond the note. The result is stable, for memoized blocks. */
export function useBlockActions(editor, noteProjectId) {
  // A harvested or deleted project takes no task.
  const projectId = useProjectOptions().find(({ value }) => value === noteProjectId)?.value ?? null;
  const { database, mediaStore } = useAccount();
  const { images } = useServices();
  const runCreateNote = useDatabaseAction(createNote);
  const runDeleteTask = useDatabaseAction(deleteTask);

  return useMemo(() => {
    async function offerToCreateNote(title) {
      const isConfirmed = await requestConfirmation({
        title: `Create “${title}”?`,
        message: "No note has this title. Creating it repairs every link to it.",
        confirmLabel: "Create note",
      });
      return isConfirmed ? (await runCreateNote({ title }))?.id : null;
    }

    async function openLink({ toNoteId, title }) {
      await editor.stopEditing();
      const id =
        toNoteId ??
        (await database.read((reader) => findNoteIdByTitle(reader, title))) ??
        (await offerToCreateNote(title));
      if (id && id !== editor.noteId) openItem({ type: "note", id });
    }

    async function linkToNewNote(title) {
      const note = await runCreateNote({ title });
      if (note) editor.linkToNote(note);
    }

    async function addImage() {
      const { activeBlockId } = editor.store.getState();
      try {
        const pickedImage = await images.pickImage();
        if (!pickedImage) return;
        const { uri } = await images.reduceImage(pickedImage.uri);
        editor.insertImage(activeBlockId, await mediaStore.saveFile({ uri, extension: "jpg" }));
      } catch {
        showToast({ message: "That image couldn't be added." });
      }
    }

    function convertToTask(block) {
      const text = toPlainText(block.text, editor.store.getState().linksByKey).trim();
      const title = truncateText(text, MAX_LENGTH.taskTitle);

      // The description keeps what the title loses: link addresses, and text past the limit.
      const description = title === block.text.trim() ? "" : block.text;

      function replaceBlock(task) {
        const restoreBlock = editor.removeBlock(block.id);
        function undoConversion() {
          restoreBlock();
          return runDeleteTask(task.id);
        }
        showToast({ message: "Leaf added", action: { label: "Undo", onPress: undoConversion } });
      }
      openSheet("checklistTask", {
        noteId: editor.noteId,
        block,
        fields: { title, description, projectId },
        onCreated: replaceBlock,
      });
    }

    return { openLink, linkToNewNote, addImage, convertToTask };
  }, [database, editor, images, mediaStore, projectId, runCreateNote, runDeleteTask]);
}
