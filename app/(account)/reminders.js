import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { NotificationPermissionBanner, ReminderList } from "../../components/reminders";
import {
  Button,
  NavigationHeader,
  QueryBoundary,
  Screen,
  SegmentedControl,
} from "../../components/ui";
import { spacing } from "../../design";
import { useReminderListController } from "../../hooks/reminders/useReminderListController";

const STATUS_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
  { value: "done", label: "Done" },
];

export default function ReminderListScreen() {
  const { remindersQuery, status, selectStatus, loadNextPage, openCreateForm } =
    useReminderListController();

  const header = (
    <>
      <NavigationHeader title="Reminders" />
      <View style={styles.controls}>
        <SegmentedControl onChange={selectStatus} options={STATUS_OPTIONS} value={status} />
        {status === "upcoming" && remindersQuery.data?.length > 0 && (
          <NotificationPermissionBanner />
        )}
      </View>
    </>
  );
  return (
    <Screen
      footer={<Button icon={Plus} label="New reminder" onPress={openCreateForm} />}
      header={header}
    >
      <QueryBoundary query={remindersQuery}>
        {(reminders) => (
          <ReminderList onEndReached={loadNextPage} reminders={reminders} status={status} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md, paddingBottom: spacing.md } });
