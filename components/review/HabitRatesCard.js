import Equal from "lucide-react-native/icons/equal";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { StyleSheet, View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { spacing } from "../../design";
import { formatRate } from "../../domain/habits/habitStats";
import { openItem } from "../../hooks/common/itemActions";
import { Card, Icon, ProgressRing, Text, Touchable } from "../ui";

function describeTrend({ rate, previousRate }) {
  const previous = `${formatRate(previousRate)} the week before`;
  if (previousRate === null) return { icon: ITEM_ICONS.habit, text: "Not due the week before" };
  if (rate === null) return { icon: ITEM_ICONS.habit, text: previous };
  if (rate > previousRate) return { icon: TrendingUp, text: `Up from ${previous}` };
  if (rate < previousRate) return { icon: TrendingDown, text: `Down from ${previous}` };
  return { icon: Equal, text: "Same as the week before" };
}

export function HabitRatesCard({ habits }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        Habits
      </Text>
      {habits.map((habit) => {
        const { id, name, rate } = habit;
        const trend = describeTrend(habit);
        return (
          <Touchable
            key={id}
            label={`${name}, ${formatRate(rate)}, ${trend.text}`}
            onPress={() => openItem({ type: "habit", id })}
            style={styles.row}
          >
            <ProgressRing ratio={rate ?? 0} size={44} strokeWidth={4} tone="habit">
              <Icon color="habit" icon={trend.icon} size={16} />
            </ProgressRing>
            <View style={styles.texts}>
              <Text numberOfLines={2}>{name}</Text>
              <Text color="textMuted" variant="caption">
                {trend.text}
              </Text>
            </View>
            <Text variant="bodyStrong">{formatRate(rate)}</Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
});
