import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { openItem } from "../../hooks/common/itemActions";
import { ProjectTree } from "../tree";
import { Card, Icon, Text } from "../ui";

const TREE_SIZE = 64;

export function LinkedProjectCard({ project }) {
  return (
    <Card
      label={`Waters ${project.title}`}
      onPress={() => openItem({ type: "project", id: project.id })}
      style={styles.card}
    >
      <ProjectTree height={TREE_SIZE} project={project} width={TREE_SIZE} />
      <View style={styles.texts}>
        <Text color="textMuted" variant="caption">
          Waters
        </Text>
        <Text numberOfLines={2} variant="cardTitle">
          {project.title}
        </Text>
      </View>
      <Icon color="textMuted" icon={ChevronRight} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
