import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatShortDate } from "../../domain/dateFormat";
import { addLocalDays } from "../../domain/dates";
import { Card, IconButton, Text } from "../ui";

const WEEK_NAMES = { 0: "This week", "-1": "Last week" };

/** `weekOffset` is 0 for the current week, and negative for an earlier one. */
export function WeekSwitcher({ startDate, weekOffset, onChange }) {
  const { today } = useClock();
  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChange(weekOffset - 1)}
        variant="plain"
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong">{WEEK_NAMES[weekOffset] ?? `${-weekOffset} weeks ago`}</Text>
        <Text align="center" color="textMuted" variant="caption">
          {formatShortDate(startDate, today)} – {formatShortDate(addLocalDays(startDate, 6), today)}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        isDisabled={weekOffset === 0}
        label="Next week"
        onPress={() => onChange(weekOffset + 1)}
        variant="plain"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    marginBottom: spacing.md,
    padding: spacing.xs,
  },
  texts: { alignItems: "center", flex: 1 },
});
