import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { layout, spacing } from "../../design";
import { addLocalDays, countDaysBetween, getWeekStart } from "../../domain/dates";
import { getGridPage } from "../../domain/habits/habitGrid";
import { getDayState } from "../../domain/habits/habitHistory";
import { formatWeekday, listWeekdays } from "../../domain/habits/habitSchedule";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Card, IconButton, Text } from "../ui";
import { DayCell } from "./DayCell";

export function DayGridCard({ history, onPressDay }) {
  const { today, firstWeekday } = useClock();
  const { contentWidth } = usePageLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const { title, dates } = getGridPage(today, pageIndex);
  const hasEarlierDays = getDayState(history, addLocalDays(dates[0], -1)) !== null;
  const blankCellCount = countDaysBetween(getWeekStart(dates[0], firstWeekday), dates[0]);

  return (
    <Card style={[styles.card, contentWidth < layout.minWeekRowWidth && styles.fullWidthCard]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text color="textMuted" variant="caption">
            Tap a day to change it
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          isDisabled={!hasEarlierDays}
          label="Earlier days"
          onPress={() => setPageIndex(pageIndex + 1)}
          variant="plain"
        />
        <IconButton
          icon={ChevronRight}
          isDisabled={pageIndex === 0}
          label="Later days"
          onPress={() => setPageIndex(pageIndex - 1)}
          variant="plain"
        />
      </View>
      <View style={styles.grid}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            align="center"
            aria-hidden
            color="textMuted"
            key={weekday}
            style={styles.column}
            variant="caption"
          >
            {formatWeekday(weekday, "EEEEE")}
          </Text>
        ))}
        {Array.from({ length: blankCellCount }, (_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {dates.map((date) => (
          <DayCell
            date={date}
            isToday={date === today}
            key={date}
            onPress={onPressDay}
            state={getDayState(history, date)}
            style={styles.column}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  fullWidthCard: {
    borderLeftWidth: 0,
    borderRadius: 0,
    borderRightWidth: 0,
    marginHorizontal: -layout.compactPagePadding,
  },
  header: { alignItems: "center", flexDirection: "row" },
  titles: { flex: 1, paddingLeft: spacing.xs },
  grid: {
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    minWidth: layout.minWeekRowWidth,
    width: "100%",
  },
  // Slightly under a seventh, so that rounding never wraps the last column.
  column: { width: "14.28%" },
});
