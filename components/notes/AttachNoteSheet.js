import Plus from "lucide-react-native/icons/plus";

import { useAttachNoteController } from "../../hooks/notes/noteForms";
import { ListGroup, ListRow, PickerEmptyState, SearchField, Sheet } from "../ui";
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
        <ListRow
          color="growth"
          hasChevron={false}
          icon={Plus}
          label="Write a new note"
          onPress={createNote}
        />
        {notes?.map((note) => (
          <NoteSuggestionRow key={note.id} note={note} onSelect={attachNote} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
