import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { listDifferences } from "../../domain/conflicts/versionDifferences";
import { formatInstant } from "../../domain/dateFormat";
import { Badge, Text } from "../ui";
import { FieldDifference } from "./FieldDifference";

/** Shows where `record` differs from `otherRecord`, or `missingMessage` if `record` is null. */
export function VersionPanel({ label, tone, record, otherRecord, context, missingMessage }) {
  const differences = record ? listDifferences(record, otherRecord, context) : [];

  return (
    <View aria-label={label} role="group" style={styles.panel}>
      <View style={styles.header}>
        <Badge label={label} tone={tone} />
        {record && (
          <Text color="textMuted" variant="caption">
            {formatInstant(record.updatedAt, context)}
          </Text>
        )}
      </View>
      {differences.map((difference) => (
        <FieldDifference difference={difference} key={difference.label} tone={tone} />
      ))}
      {differences.length === 0 && (
        <Text color="textSecondary">
          {record ? "Both versions read the same." : missingMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    justifyContent: "space-between",
  },
});
