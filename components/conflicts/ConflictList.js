import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Text } from "../ui";
import { ConflictGroup } from "./ConflictGroup";

export function ConflictList({ conflicts, actions, onEndReached }) {
  const { pagePadding } = usePageLayout();
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: spacing.xxl, paddingHorizontal: pagePadding }}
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
