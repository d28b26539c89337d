import { FocusHistory } from "../../../components/focus";
import { NavigationHeader, QueryBoundary, Screen } from "../../../components/ui";
import { useFocusHistoryController } from "../../../hooks/focus/useFocusHistoryController";

export default function FocusHistoryScreen() {
  const controller = useFocusHistoryController();
  return (
    <Screen header={<NavigationHeader title="Focus history" />}>
      <QueryBoundary query={controller.historyQuery}>
        {(history) => (
          <FocusHistory
            dayCount={controller.dayCount}
            history={history}
            onEndReached={controller.loadNextPage}
            onOpenMenu={controller.openSessionMenu}
            onSelectDayCount={controller.selectDayCount}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
