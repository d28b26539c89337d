import { keepPreviousData } from "@tanstack/react-query";

import { NOTE_SUGGESTION_COUNT } from "../../constants/notes";
import { findNoteDetail, listBacklinks } from "../../storage/noteDetail";
import { listCategories, listNotePage, listNoteSuggestions } from "../../storage/noteLists";
import { listAttachedProjects } from "../../storage/resources";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

/** The previous result stays on screen while a read with new `options` runs. */
function useNoteListQuery(name, read, options) {
  return useDatabaseQuery({
    queryKey: ["notes", name, options],
    tables: ["notes"],
    read: (reader) => read(reader, options),
    placeholderData: keepPreviousData,
  });
}

export function useNotePageQuery(options) {
  return useNoteListQuery("page", listNotePage, options);
}

export function useBacklinksQuery(options) {
  return useNoteListQuery("backlinks", listBacklinks, options);
}

export function useNoteSuggestionsQuery(searchText, excludedIds) {
  const options = { searchText, excludedIds, limit: NOTE_SUGGESTION_COUNT };
  return useNoteListQuery("suggestions", listNoteSuggestions, options);
}

export function useCategories() {
  return useNoteListQuery("categories", listCategories).data ?? [];
}

export function useNoteDetailQuery(noteId) {
  return useDatabaseQuery({
    queryKey: ["notes", "detail", noteId],
    tables: ["notes"],
    read: (reader) => findNoteDetail(reader, noteId),
  });
}

export function useAttachedProjects(noteId) {
  const { data: projects = [] } = useDatabaseQuery({
    queryKey: ["notes", "attachedProjects", noteId],
    tables: ["projects", "resources"],
    read: (reader) => listAttachedProjects(reader, noteId),
  });
  return projects;
}
