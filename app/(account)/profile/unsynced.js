import { DandelionIllustration, RejectedItemList } from "../../../components/profile";
import {
  Button,
  NavigationHeader,
  QueryBoundary,
  Screen,
  ScreenScrollView,
  Skeleton,
  StateMessage,
} from "../../../components/ui";
import { useSyncStatus } from "../../../context/account";
import { useIsOnline } from "../../../context/connectivity";
import { navigateBack } from "../../../hooks/common/navigation";
import { useRejectedItemsQuery } from "../../../hooks/profile/profileQueries";
import { useManualSync } from "../../../hooks/profile/syncStatus";

export default function RejectedItemsScreen() {
  const itemsQuery = useRejectedItemsQuery();
  const startSync = useManualSync();
  const isOnline = useIsOnline();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const hasItems = itemsQuery.data?.length > 0;

  const emptyState = isSyncing ? (
    <Skeleton message="Syncing…" />
  ) : (
    <StateMessage
      action={{ label: "Go back", onPress: navigateBack }}
      illustration={<DandelionIllustration />}
      message="Anything that can't sync is listed here, with the reason."
      title="Nothing is stuck"
    />
  );

  return (
    <Screen
      footer={hasItems && <Button isDisabled={!isOnline} label="Try again" onPress={startSync} />}
      header={<NavigationHeader title="Couldn't sync" />}
    >
      <QueryBoundary query={itemsQuery}>
        {(items) =>
          hasItems ? (
            <RejectedItemList items={items} />
          ) : (
            <ScreenScrollView>{emptyState}</ScreenScrollView>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
