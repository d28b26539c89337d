import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { openItem } from "../../hooks/common/itemActions";
import { STAGE_ICONS } from "../tree";
import { Badge, Card, Text } from "../ui";

export function HarvestCard({ project: { id, title, harvestReflection } }) {
  return (
    <Card
      label={`${title}, harvested`}
      onPress={() => openItem({ type: "project", id })}
      style={styles.card}
    >
      <Badge icon={STAGE_ICONS.harvested} label="Harvested" tone="harvest" />
      <Text numberOfLines={2} variant="cardTitle">
        {title}
      </Text>
      <Text color="textSecondary" numberOfLines={4} variant="quote">
        {harvestReflection}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "flex-start", gap: spacing.sm } });
