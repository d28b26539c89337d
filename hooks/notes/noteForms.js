// The controllers of the note sheets.
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod/v3";

import { MAX_CATEGORY_LENGTH, NOTE_SUGGESTION_COUNT } from "../../constants/notes";
import { useCloseSheet } from "../../context/sheets";
import { defineRequiredText } from "../../domain/fieldSchemas";
import { getTitleKey } from "../../domain/notes/titles";
import { taskSchema } from "../../domain/recordSchemas";
import { foldText } from "../../domain/search/searchText";
import { removeNoteBlock, renameCategory } from "../../storage/notes";
import { attachNote } from "../../storage/resources";
import { createTask } from "../../storage/tasks";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { useFormMutation } from "../common/useFormMutation";
import { useRecordForm } from "../common/useRecordForm";
import { useSaveForm } from "../common/useSaveForm";
import { useCategories, useNoteSuggestionsQuery } from "./noteQueries";
import { openNewNote } from "./useNoteActions";

const categoryFormSchema = z.object({
  name: defineRequiredText(MAX_CATEGORY_LENGTH, "Give the category a name."),
});

/** Returns the one of `names` that differs from `name` only by case, or else `name`. */
function matchExistingName(names, name) {
  return names.find((existingName) => getTitleKey(existingName) === getTitleKey(name)) ?? name;
}

export function useNoteCategoryForm(onSelect) {
  const closeSheet = useCloseSheet();
  const names = useCategories().map((category) => category.name);

  function selectCategory(name) {
    closeSheet();
    onSelect(name);
  }

  const form = useSaveForm({
    schema: categoryFormSchema,
    defaultValues: { name: "" },
    // A reopened sheet would have no `onSelect`.
    keepsDraft: false,
    onSave: ({ name }) => selectCategory(matchExistingName(names, name)),
  });
  const typedName = foldText(useWatch({ control: form.control, name: "name" }).trim());
  const suggestions = names.filter((name) => foldText(name).includes(typedName));
  return { form, suggestions: suggestions.slice(0, NOTE_SUGGESTION_COUNT), selectCategory };
}

export function useRenameCategoryForm({ category, onRenamed }) {
  const closeSheet = useCloseSheet();
  const otherNames = useCategories()
    .map(({ name }) => name)
    .filter((name) => name !== category);
  const runRename = useFormMutation(renameCategory, { undoMessage: "Category renamed" });
  return useSaveForm({
    schema: categoryFormSchema,
    defaultValues: { name: category },
    async onSave(values) {
      const name = matchExistingName(otherNames, values.name);
      await runRename({ category, name });
      closeSheet();
      onRenamed?.(name);
    },
  });
}

/** The open editor removes `block` in `onCreated`. A form that a launch has reopened has no editor. */
export function useChecklistTaskForm({ noteId, block, fields, onCreated }) {
  return useRecordForm({
    schema: taskSchema,
    defaultValues: { ...fields, branchId: null },
    async createRecord(transaction, values) {
      if (!onCreated) await removeNoteBlock(transaction, { noteId, block });
      return createTask(transaction, values);
    },
    onSaved: onCreated,
  });
}

export function useAttachNoteController({ projectId, excludedIds }) {
  const closeSheet = useCloseSheet();
  const [searchText, setSearchText] = useState("");
  const runAttach = useDatabaseAction(attachNote);

  return {
    searchText,
    setSearchText,
    notes: useNoteSuggestionsQuery(searchText, excludedIds).data?.notes,
    attachNote(note) {
      closeSheet();
      return runAttach({ projectId, noteId: note.id });
    },
    createNote() {
      closeSheet();
      openNewNote({ projectId });
    },
  };
}
