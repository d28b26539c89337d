import { useState } from "react";

import { NOTE_PAGE_SIZE } from "../../constants/notes";
import { openSheet } from "../../context/sheets";
import { formatCount } from "../../domain/text";
import { createNote, findNoteIdByTitle } from "../../storage/notes";
import { useDatabaseAction } from "../common/useDatabaseMutation";
import { usePageLimit } from "../common/usePageLimit";
import { useCategories, useNotePageQuery } from "./noteQueries";
import { openNewNote, openNote, useNoteActions } from "./useNoteActions";

async function findOrCreateNoteId(transaction, fields) {
  const id = await findNoteIdByTitle(transaction, fields.title);
  return id ?? (await createNote(transaction, fields)).id;
}

function describeNoteCount(noteCount) {
  return noteCount > 0 ? formatCount(noteCount, "note") : "Nothing written yet";
}

export function useNoteListController() {
  const categories = useCategories();
  const [filter, setFilter] = useState({ searchText: "", category: null });
  const { limit, raiseLimit, resetLimit } = usePageLimit(NOTE_PAGE_SIZE);
  // A category ends with its last note, and the filter with it.
  const selectedCategory = categories.find(({ name }) => name === filter.category) ?? null;
  const category = selectedCategory?.name ?? null;
  const pageQuery = useNotePageQuery({ ...filter, category, limit });
  const runFindOrCreate = useDatabaseAction(findOrCreateNoteId);

  function changeFilter(changes) {
    setFilter((current) => ({ ...current, ...changes }));
    resetLimit();
  }

  function selectCategory(name) {
    changeFilter({ category: name });
  }

  function loadNextPage() {
    if (pageQuery.data?.hasMore && !pageQuery.isFetching) raiseLimit();
  }

  async function createSearchedNote() {
    const id = await runFindOrCreate({ title: filter.searchText, category });
    if (id) openNote({ id });
  }

  return {
    pageQuery,
    subtitle: pageQuery.data && describeNoteCount(pageQuery.data.totalCount),
    categories,
    selectedCategory,
    searchText: filter.searchText,
    changeSearchText: (searchText) => changeFilter({ searchText }),
    selectCategory,
    renameCategory: () => openSheet("renameCategory", { category, onRenamed: selectCategory }),
    loadNextPage,
    openNote,
    openNoteMenu: useNoteActions().openMenu,
    createNote: () => openNewNote(category ? { category } : {}),
    createSearchedNote,
  };
}
