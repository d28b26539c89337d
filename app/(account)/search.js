import { SearchHeader, SearchResults, SearchStart } from "../../components/search";
import { QueryBoundary, Screen } from "../../components/ui";
import { useSearchController } from "../../hooks/search/useSearchController";

export default function SearchScreen() {
  const controller = useSearchController();
  const { changeSearchText, selectType } = controller;
  const header = (
    <SearchHeader
      onChangeSearchText={changeSearchText}
      onSelectType={selectType}
      searchText={controller.searchText}
      type={controller.type}
    />
  );

  return (
    <Screen header={header}>
      <QueryBoundary query={controller.resultsQuery}>
        {(results) =>
          results.searchText === "" ? (
            <SearchStart
              onClear={controller.clearRecentSearches}
              onSelect={changeSearchText}
              recentSearches={controller.recentSearches}
            />
          ) : (
            <SearchResults
              onEndReached={controller.loadNextPage}
              onOpenResult={controller.openResult}
              onSelectType={selectType}
              results={results}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
