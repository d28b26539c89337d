import { findKey } from "es-toolkit/object/findKey";
import { StyleSheet, View } from "react-native";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { spacing } from "../../design";
import { openItem } from "../../hooks/common/itemActions";
import { Card, memoizeRow, Text, TextButton } from "../ui";

export const RejectedItemCard = memoizeRow(function RejectedItemCard({ item }) {
  const type = findKey(ITEM_TYPES, ({ collection }) => collection === item.collection);

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text color="textMuted" variant="label">
          {item.label}
        </Text>
        <Text numberOfLines={2} variant="cardTitle">
          {item.title}
        </Text>
        <Text color="danger" selectable variant="supporting">
          {item.reason}
        </Text>
      </View>
      {type && (
        <TextButton
          accessibilityLabel={`Open ${item.title}`}
          label="Open"
          onPress={() => openItem({ type, id: item.id })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: spacing.md, marginBottom: spacing.md },
  texts: { flex: 1, gap: 2 },
});
