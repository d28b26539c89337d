import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { COLLECTION_LABELS } from "../../domain/recordText";
import { memoizeRow, Text } from "../ui";
import { VersionComparison } from "./VersionComparison";

/** One item, with a comparison for each of its conflict copies. */
export const ConflictGroup = memoizeRow(function ConflictGroup({ conflict, actions }) {
  return (
    <View style={styles.group}>
      <View>
        <Text color="textMuted" variant="label">
          {COLLECTION_LABELS[conflict.collection]}
        </Text>
        <Text numberOfLines={2} role="heading" variant="cardTitle">
          {conflict.title}
        </Text>
      </View>
      {conflict.copies.map((copy) => (
        <VersionComparison actions={actions} conflict={conflict} copy={copy} key={copy.id} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ group: { gap: spacing.sm, paddingBottom: spacing.md } });
