import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { v4 as createUuid } from "uuid";

import { NEW_NOTE_PARAMETER } from "../../constants/notes";
import { id as idSchema } from "../../domain/fieldSchemas";
import { useNoteDetailQuery } from "./noteQueries";

function buildNewNote({ category, projectId }) {
  return {
    id: createUuid(),
    updatedAt: "",
    title: "",
    category: typeof category === "string" ? category : null,
    projectId: idSchema.safeParse(projectId).data ?? null,
    blocks: [],
    storedBlocks: [],
    links: [],
  };
}

/** A new note exists only here until its first edit is saved, so an untouched one leaves nothing. */
export function useNoteEditorController() {
  const parameters = useLocalSearchParams();
  const [newNote, setNewNote] = useState(() =>
    parameters.id === NEW_NOTE_PARAMETER ? buildNewNote(parameters) : null,
  );
  const [newNoteId] = useState(newNote?.id);
  const noteQuery = useNoteDetailQuery(newNoteId ?? parameters.id);
  if (newNote && noteQuery.data) setNewNote(null);

  // The route takes the id of a saved new note, so a link to that note opens no second editor.
  const navigation = useNavigation();
  const isNewNoteSaved = Boolean(newNoteId) && !newNote;
  useEffect(() => {
    if (isNewNoteSaved) navigation.setParams({ id: newNoteId });
  }, [isNewNoteSaved, navigation, newNoteId]);

  return {
    noteQuery,
    note: noteQuery.data ?? newNote,
    changeNewNote: (fields) => setNewNote((current) => current && { ...current, ...fields }),
  };
}
