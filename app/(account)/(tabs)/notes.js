import { NoteFilters, NoteList, NoteListEmptyState } from "../../../components/notes";
import { TabScreen } from "../../../components/shell";
import { QueryBoundary } from "../../../components/ui";
import { useNoteListController } from "../../../hooks/notes/useNoteListController";

export default function NoteListScreen() {
  const controller = useNoteListController();
  const { pageQuery, searchText, selectedCategory, createNote } = controller;
  const totalCount = pageQuery.data?.totalCount ?? 0;

  return (
    <TabScreen
      createAction={{ label: "New note", onPress: createNote }}
      subtitle={controller.subtitle}
      title="Notes"
    >
      {(totalCount > 0 || searchText !== "") && (
        <NoteFilters
          categories={controller.categories}
          onChangeSearchText={controller.changeSearchText}
          onRenameCategory={controller.renameCategory}
          onSelectCategory={controller.selectCategory}
          searchText={searchText}
          selectedCategory={selectedCategory}
        />
      )}
      <QueryBoundary query={pageQuery}>
        {(page) => (
          <NoteList
            emptyState={
              <NoteListEmptyState
                onCreate={createNote}
                onCreateSearched={controller.createSearchedNote}
                searchText={page.searchText.trim()}
              />
            }
            filterKey={`${selectedCategory?.name}/${searchText}`}
            notes={page.notes}
            onEndReached={controller.loadNextPage}
            onOpenMenu={controller.openNoteMenu}
            onOpenNote={controller.openNote}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
