import Apple from "lucide-react-native/icons/apple";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet, View } from "react-native";

import { READ_ONLY_MESSAGE } from "../../constants/messages";
import { spacing } from "../../design";
import { canHarvestProject } from "../../domain/growth";
import { openFocus } from "../../hooks/focus/focusActions";
import { Button, ButtonRow, IconButton, Text } from "../ui";

export function CanvasFooter({ project, actions, onAddTask }) {
  if (project.harvestedAt) {
    return (
      <>
        <Text align="center" color="textMuted" variant="caption">
          {READ_ONLY_MESSAGE}
        </Text>
        <Button
          icon={RotateCcw}
          label="Reopen"
          onPress={actions.reopenProject}
          variant="secondary"
        />
      </>
    );
  }

  const startFocus = () => openFocus({ projectId: project.id });
  if (!canHarvestProject(project)) {
    return (
      <ButtonRow>
        <Button icon={Timer} label="Focus" onPress={startFocus} variant="secondary" />
        <Button icon={Plus} label="Add leaf" onPress={onAddTask} />
      </ButtonRow>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton icon={Timer} label="Focus" onPress={startFocus} />
      <IconButton icon={Plus} label="Add leaf" onPress={onAddTask} />
      <Button
        icon={Apple}
        label="Harvest"
        onPress={actions.openHarvestForm}
        style={styles.harvestButton}
        variant="harvest"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.md },
  harvestButton: { flex: 1 },
});
