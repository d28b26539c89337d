import { sumBy } from "es-toolkit/math/sumBy";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatMinutes } from "../../domain/dateFormat";
import { formatCount } from "../../domain/text";
import { usePageLimit } from "../../hooks/common/usePageLimit";
import { Card, ProgressBar, Text, TextButton } from "../ui";

const BAR_PAGE_SIZE = 6;

/** `totals` is a list of `{id, title, minuteCount, sessionCount}`, largest first. */
export function ProjectMinutesChart({ totals }) {
  const { limit, raiseLimit } = usePageLimit(BAR_PAGE_SIZE);
  const totalMinutes = sumBy(totals, (total) => total.minuteCount);
  const sessionCount = sumBy(totals, (total) => total.sessionCount);

  return (
    <>
      <View accessible>
        <Text adjustsFontSizeToFit align="center" numberOfLines={1} variant="hero">
          {formatMinutes(totalMinutes)}
        </Text>
        <Text align="center" color="textSecondary" variant="supporting">
          in {formatCount(sessionCount, "finished session")}
        </Text>
      </View>
      <Card style={styles.chart}>
        <Text role="heading" variant="cardTitle">
          By project
        </Text>
        {totals.slice(0, limit).map(({ id, title, minuteCount }) => {
          const label = title ?? "Deleted projects";
          return (
            <View key={String(id)} style={styles.bar}>
              <View style={styles.labels}>
                <Text numberOfLines={1} style={styles.title} variant="supporting">
                  {label}
                </Text>
                <Text color="textSecondary" variant="label">
                  {formatMinutes(minuteCount)}
                </Text>
              </View>
              <ProgressBar label={`Share of ${label}`} ratio={minuteCount / totalMinutes} />
            </View>
          );
        })}
        {totals.length > limit && <TextButton label="Show more" onPress={raiseLimit} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  bar: { gap: 6 },
  labels: { alignItems: "baseline", flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
});
