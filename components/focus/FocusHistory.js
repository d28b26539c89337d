import { router } from "expo-router";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatMinutes, formatRelativeDate } from "../../domain/dateFormat";
import { buildHistoryRows } from "../../domain/focus/historyRows";
import { CardRow, EmptyState, ScreenList, ScreenScrollView, SegmentedControl, Text } from "../ui";
import { HourglassIllustration } from "./HourglassIllustration";
import { ProjectMinutesChart } from "./ProjectMinutesChart";
import { SessionRow } from "./SessionRow";

const PERIOD_OPTIONS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: null, label: "All time" },
];

// As `ListHeaderComponent`, the summary would add its height in off-screen rows to the first frame.
const SUMMARY_ROW = { key: "summary", type: "summary" };

export function FocusHistory({ history, dayCount, onSelectDayCount, onOpenMenu, onEndReached }) {
  const { today, timeZone } = useClock();
  const periodControl = (
    <SegmentedControl onChange={onSelectDayCount} options={PERIOD_OPTIONS} value={dayCount} />
  );

  function renderRow({ item: row }) {
    if (row === SUMMARY_ROW) {
      return (
        <View style={styles.summary}>
          {periodControl}
          {history.projectTotals.length > 0 && (
            <ProjectMinutesChart totals={history.projectTotals} />
          )}
        </View>
      );
    }
    if (row.type === "session") {
      return (
        <CardRow isFirst={row.isFirst} isLast={row.isLast}>
          <SessionRow onOpenMenu={onOpenMenu} session={row.session} />
        </CardRow>
      );
    }
    return (
      <View style={styles.day}>
        <Text role="heading" variant="cardTitle">
          {formatRelativeDate(row.date, today)}
        </Text>
        <Text color="textMuted" variant="label">
          {formatMinutes(row.minuteCount)}
        </Text>
      </View>
    );
  }

  if (history.sessions.length === 0) {
    return (
      <ScreenScrollView>
        {periodControl}
        <EmptyState
          action={{
            label: "Open the timer",
            icon: Timer,
            onPress: () => router.dismissTo("/focus"),
          }}
          illustration={<HourglassIllustration />}
          message="Finish one to see where your time goes."
          title={dayCount ? `No sessions in ${dayCount} days` : "No sessions yet"}
        />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      bottomPadding={spacing.xxl}
      data={[SUMMARY_ROW, ...buildHistoryRows(history.sessions, timeZone)]}
      getItemType={(row) => row.type}
      keyExtractor={(row) => row.key}
      onEndReached={onEndReached}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xl },
  day: {
    alignItems: "baseline",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingBottom: spacing.sm,
    paddingTop: spacing.xl,
  },
});
