import { NoteEditor } from "../../../components/noteEditor";
import { NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { useNoteEditorController } from "../../../hooks/notes/useNoteEditorController";

export default function NoteEditorScreen() {
  const { noteQuery, note, changeNewNote } = useNoteEditorController();
  if (note) return <NoteEditor key={note.id} note={note} onChangeNewNote={changeNewNote} />;

  return (
    <Screen header={<NavigationHeader />}>
      <QueryBoundary query={noteQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}
