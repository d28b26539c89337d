import Apple from "lucide-react-native/icons/apple";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { canHarvestProject } from "../../domain/growth";
import { Button, ButtonRow, Text } from "../ui";

export function CanvasFooter({ project, actions, onAddTask }) {
  if (project.harvestedAt) {
    return (
      <>
        <Text align="center" color="textMuted" variant="caption">
          Harvested. Reopen to make changes.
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

  const canHarvest = canHarvestProject(project);
  return (
    <ButtonRow>
      <Button
        icon={Plus}
        label="Add leaf"
        onPress={onAddTask}
        variant={canHarvest ? "secondary" : "primary"}
      />
      {canHarvest && (
        <Button icon={Apple} label="Harvest" onPress={actions.openHarvestForm} variant="harvest" />
      )}
    </ButtonRow>
  );
}
