import Plus from "lucide-react-native/icons/plus";

import { truncateText } from "../../domain/text";
import { EmptyState } from "../ui";
import { NotesIllustration } from "./NotesIllustration";
import { PencilIllustration } from "./PencilIllustration";

export function NoteListEmptyState({ searchText, onCreate, onCreateSearched }) {
  if (searchText !== "") {
    return (
      <EmptyState
        action={{ label: "Create it", icon: Plus, onPress: onCreateSearched }}
        illustration={<PencilIllustration />}
        title={`No notes match “${truncateText(searchText, 40)}”.`}
      />
    );
  }
  return (
    <EmptyState
      action={{ label: "Write a note", icon: Plus, onPress: onCreate }}
      illustration={<NotesIllustration />}
      message="Type [[ in any note to link it to another, and your ideas grow together."
      title="Start with one thought"
    />
  );
}
