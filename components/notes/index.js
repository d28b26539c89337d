export { DuplicateTitleBadge } from "./DuplicateTitleBadge";
export { NoteFilters } from "./NoteFilters";
export { NoteList } from "./NoteList";
export { NoteListEmptyState } from "./NoteListEmptyState";
export { NoteSuggestionRow } from "./NoteSuggestionRow";
