import { View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { radius, spacing } from "../../design";
import { formatLocalDate, formatLongDate } from "../../domain/dateFormat";
import { useGridMetrics } from "../../hooks/calendar/useGridMetrics";
import { Icon, Touchable } from "../ui";
import { GridText } from "./GridText";

function describeDay({ date, dueTasks, allDayEvents }) {
  const dueLabels = dueTasks.length > 0 ? [`${dueTasks.length} due`] : [];
  return [formatLongDate(date), ...dueLabels, ...allDayEvents.map((event) => event.title)].join(
    ", ",
  );
}

/** The heads of the week's columns. Each counts its due tasks, and opens its day. */
export function WeekHeader({ days, onSelect }) {
  const styles = useStyles();
  const { today } = useClock();
  const { padding, gutterWidth, dayWidth } = useGridMetrics(days.length);

  return (
    <View style={[styles.header, { paddingLeft: padding + gutterWidth }]}>
      {days.map((day) => {
        const { date, dueTasks, allDayEvents } = day;
        const isToday = date === today;
        return (
          <Touchable
            key={date}
            label={describeDay(day)}
            onPress={() => onSelect(date)}
            style={[styles.day, { width: dayWidth }]}
          >
            <View style={[styles.date, isToday && styles.today]}>
              <GridText color={isToday ? "onPrimary" : "textMuted"} variant="caption">
                {formatLocalDate(date, "EEE")}
              </GridText>
              <GridText color={isToday ? "onPrimary" : "text"} variant="cardTitle">
                {formatLocalDate(date, "d")}
              </GridText>
            </View>
            {dueTasks.length > 0 && (
              <View style={styles.dueCount}>
                <Icon color="growth" icon={ITEM_ICONS.task} size={11} />
                <GridText color="growth" variant="tab">
                  {dueTasks.length}
                </GridText>
              </View>
            )}
            {allDayEvents.length > 0 && (
              <GridText color="textSecondary" numberOfLines={1} style={styles.allDay} variant="tab">
                {allDayEvents.length > 1 ? `${allDayEvents.length} events` : allDayEvents[0].title}
              </GridText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: "row", paddingBottom: 6 },
  day: { gap: spacing.xs, paddingHorizontal: 1 },
  date: { alignItems: "center", borderRadius: radius.lg, justifyContent: "center", minHeight: 54 },
  today: { backgroundColor: colors.primary },
  dueCount: {
    alignItems: "center",
    flexDirection: "row",
    gap: 3,
    justifyContent: "center",
    paddingVertical: 2,
  },
  allDay: {
    backgroundColor: colors.raised,
    borderRadius: spacing.xs,
    padding: 2,
    textAlign: "center",
  },
}));
