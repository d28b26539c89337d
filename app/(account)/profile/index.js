import { CoachSection } from "../../../components/coach";
import {
  AccountSection,
  AppearanceSection,
  DataSection,
  DeviceCalendarSection,
  PermissionsSection,
  SessionSection,
} from "../../../components/profile";
import { ReviewLink } from "../../../components/review";
import {
  BelowFold,
  NavigationHeader,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../../components/ui";
import { useSyncCountsQuery } from "../../../hooks/profile/profileQueries";

export default function ProfileScreen() {
  return (
    <Screen header={<NavigationHeader title="Profile" />}>
      <QueryBoundary query={useSyncCountsQuery()}>
        {(counts) => (
          <ScreenScrollView>
            <AccountSection counts={counts} />
            <ReviewLink />
            <CoachSection />
            <PermissionsSection />
            <DeviceCalendarSection />
            <BelowFold>
              <AppearanceSection />
              <DataSection />
              <SessionSection />
            </BelowFold>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
