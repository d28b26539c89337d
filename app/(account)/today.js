import { router } from "expo-router";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { AgendaList, UpcomingBlockCard } from "../../components/today";
import {
  Button,
  ButtonRow,
  NavigationHeader,
  QueryBoundary,
  Screen,
  SegmentedControl,
} from "../../components/ui";
import { spacing } from "../../design";
import { useTodayController } from "../../hooks/today/useTodayController";

const VIEW_OPTIONS = [
  { value: "today", label: "Today" },
  { value: "upcoming", label: "Upcoming" },
  { value: "anytime", label: "Anytime" },
  { value: "done", label: "Done" },
];

function openReview() {
  router.navigate("/review");
}

export default function TodayScreen() {
  const controller = useTodayController();
  const { upcomingOccurrence } = controller;

  const header = (
    <View style={styles.header}>
      <NavigationHeader title="Today" />
      <SegmentedControl
        onChange={controller.selectView}
        options={VIEW_OPTIONS}
        value={controller.view}
      />
    </View>
  );
  const footer = (
    <ButtonRow>
      <Button icon={ChartColumn} label="Review" onPress={openReview} variant="secondary" />
      <Button icon={Plus} label="Add leaf" onPress={controller.openAddForm} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer} header={header}>
      <QueryBoundary query={controller.pageQuery}>
        {(page) => (
          <AgendaList
            header={upcomingOccurrence && <UpcomingBlockCard occurrence={upcomingOccurrence} />}
            onEndReached={controller.loadNextPage}
            sections={controller.buildSections(page)}
            view={page.view}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
