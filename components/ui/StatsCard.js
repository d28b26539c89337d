import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatNumber } from "../../domain/text";
import { Card } from "./Card";
import { Text } from "./Text";

/** `stats` is a list of `{value, label}`. */
export function StatsCard({ stats }) {
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }) => (
        <View accessible key={label} style={styles.stat}>
          <Text variant="heading">{typeof value === "number" ? formatNumber(value) : value}</Text>
          <Text color="textMuted" variant="caption">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stat: { alignItems: "center", flexGrow: 1, minWidth: 72 },
});
