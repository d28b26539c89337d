import { useAttachNoteController } from "../../hooks/notes/noteForms";
import { AddRow, ListGroup, PickerEmptyState, SearchField, Sheet } from "../ui";
import { NoteSuggestionRow } from "./NoteSuggestionRow";

export function AttachNoteSheet({ projectId, excludedIds }) {
  const { notes, searchText, setSearchText, attachNote, createNote } = useAttachNoteController({
    projectId,
    excludedIds,
  });

  return (
    <Sheet title="Add a note">
      <SearchField label="Search titles" onChangeText={setSearchText} value={searchText} />
      {notes?.length === 0 && searchText !== "" && (
        <PickerEmptyState message={`No notes match “${searchText}”.`} />
      )}
      <ListGroup>
        <AddRow label="Write a new note" onPress={createNote} />
        {notes?.map((note) => (
          <NoteSuggestionRow key={note.id} note={note} onSelect={attachNote} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
