import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatNumber } from "../../domain/text";
import { usePageLimit } from "../../hooks/common/usePageLimit";
import { Text, TextButton } from "../ui";

const INITIAL_NAME_COUNT = 3;
const NAME_PAGE_SIZE = 50;

export function OmissionRow({ title, explanation, count, names }) {
  const { limit, raiseLimit } = usePageLimit(NAME_PAGE_SIZE, INITIAL_NAME_COUNT);
  const nextCount = Math.min(names.length - limit, NAME_PAGE_SIZE);

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text style={styles.title} variant="bodyStrong">
          {title}
        </Text>
        <Text color="textSecondary">{formatNumber(count)}</Text>
      </View>
      <Text color="textSecondary" variant="supporting">
        {explanation}
      </Text>
      <Text color="textMuted" variant="caption">
        {names.slice(0, limit).join("\n")}
      </Text>
      {nextCount > 0 && (
        <View style={styles.action}>
          <TextButton label={`Show ${nextCount} more`} onPress={raiseLimit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
  action: { alignItems: "flex-start" },
});
