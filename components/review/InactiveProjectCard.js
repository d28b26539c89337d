import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatCount } from "../../domain/text";
import { openItem } from "../../hooks/common/itemActions";
import { Card, Divider, ListRow, memoizeRow, TextButton } from "../ui";

export const InactiveProjectCard = memoizeRow(function InactiveProjectCard({ project, actions }) {
  const buttons = [
    { label: "Add a leaf", onPress: actions.addTask },
    { label: "Book time", onPress: actions.scheduleBlock },
    { label: "Let it rest", onPress: actions.archiveProject, color: "textSecondary" },
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        description={`Untouched for ${formatCount(project.inactiveDayCount, "day")}`}
        label={project.title}
        onPress={() => openItem({ type: "project", id: project.id })}
      />
      <Divider />
      <View style={styles.buttons}>
        {buttons.map(({ label, color, onPress }) => (
          <TextButton
            accessibilityLabel={`${label}, ${project.title}`}
            color={color}
            key={label}
            label={label}
            onPress={() => onPress(project)}
          />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.xs },
  buttons: {
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
