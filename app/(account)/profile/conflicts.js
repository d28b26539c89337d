import { ConflictList } from "../../../components/conflicts";
import { SyncIllustration } from "../../../components/profile";
import {
  EmptyState,
  NavigationHeader,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../../components/ui";
import { navigateBack } from "../../../hooks/common/navigation";
import { useConflictListController } from "../../../hooks/conflicts/useConflictListController";

export default function ConflictListScreen() {
  const { pageQuery, loadNextPage, actions } = useConflictListController();

  return (
    <Screen header={<NavigationHeader title="Edited on two devices" />}>
      <QueryBoundary query={pageQuery}>
        {({ conflicts }) =>
          conflicts.length > 0 ? (
            <ConflictList actions={actions} conflicts={conflicts} onEndReached={loadNextPage} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                action={{ label: "Go back", onPress: navigateBack }}
                illustration={<SyncIllustration />}
                message="If two devices change the same thing, both versions wait for you here."
                title="Nothing to compare"
              />
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
