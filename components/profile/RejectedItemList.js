import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { ScreenList, Text } from "../ui";
import { RejectedItemCard } from "./RejectedItemCard";

export function RejectedItemList({ items }) {
  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        <Text color="textSecondary" style={styles.introduction} variant="supporting">
          These are safe on this phone, and everything else keeps syncing. Edit one to send it
          again.
        </Text>
      }
      renderItem={({ item }) => <RejectedItemCard item={item} />}
    />
  );
}

const styles = StyleSheet.create({ introduction: { paddingBottom: spacing.lg } });
