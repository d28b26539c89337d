import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { ScreenList, Text } from "../ui";
import { ConflictGroup } from "./ConflictGroup";

export function ConflictList({ conflicts, actions, onEndReached }) {
  return (
    <ScreenList
      batchSize={2}
      bottomPadding={spacing.xxl}
      data={conflicts}
      keyExtractor={(conflict) => conflict.recordId}
      ListHeaderComponent={
        <Text color="textSecondary" style={styles.introduction} variant="supporting">
          The later edit is the current one. Restore swaps the two, and Dismiss removes the other
          version.
        </Text>
      }
      onEndReached={onEndReached}
      renderItem={({ item }) => <ConflictGroup actions={actions} conflict={item} />}
    />
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: spacing.lg } });
