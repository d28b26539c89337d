import { navigateBack } from "../../hooks/common/navigation";
import { useBlockActions } from "../../hooks/notes/useBlockActions";
import { useNoteActions } from "../../hooks/notes/useNoteActions";
import { useNoteEditor } from "../../hooks/notes/useNoteEditor";
import { SourceCapture } from "../captures";
import { LinkedReminders } from "../reminders";
import { Screen } from "../ui";
import { AttachedProjects } from "./AttachedProjects";
import { BacklinksPanel } from "./BacklinksPanel";
import { BlockList } from "./BlockList";
import { EditorAccessory } from "./EditorAccessory";
import { EditorHeader } from "./EditorHeader";
import { NoteProperties } from "./NoteProperties";
import { NoteTitleInput } from "./NoteTitleInput";

export function NoteEditor({ note, onChangeNewNote }) {
  const editor = useNoteEditor(note);
  const blockActions = useBlockActions(editor, note.projectId);
  const noteActions = useNoteActions();
  const isNew = !note.updatedAt;

  async function openMenu() {
    await editor.stopEditing();
    noteActions.openMenu(note, { onDelete: navigateBack });
  }

  /** A choice for a note that is not stored yet waits for its first save. */
  async function openPicker(pickValue) {
    await editor.stopEditing();
    pickValue(note, editor.isStored() ? undefined : onChangeNewNote);
  }

  return (
    <Screen
      header={<EditorHeader editor={editor} isNew={isNew} onOpenMenu={openMenu} />}
      toolbar={<EditorAccessory actions={blockActions} editor={editor} />}
    >
      <BlockList
        actions={blockActions}
        editor={editor}
        footer={
          <>
            <AttachedProjects noteId={note.id} />
            <LinkedReminders itemId={note.id} />
            <SourceCapture targetId={note.id} />
            <BacklinksPanel noteId={note.id} />
          </>
        }
        header={
          <>
            <NoteTitleInput editor={editor} isNew={isNew} />
            <NoteProperties
              note={note}
              onPickCategory={() => openPicker(noteActions.pickCategory)}
              onPickProject={() => openPicker(noteActions.pickProject)}
            />
          </>
        }
      />
    </Screen>
  );
}
