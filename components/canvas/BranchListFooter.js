import Apple from "lucide-react-native/icons/apple";
import GitBranchPlus from "lucide-react-native/icons/git-branch-plus";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { canHarvestProject } from "../../domain/growth";
import { describeHarvestRequirement } from "../../domain/projectText";
import { Button, ButtonRow, Card, Text } from "../ui";

/** Once the project can be harvested, the enabled Harvest button is in `CanvasFooter` instead. */
export function BranchListFooter({ project, onAddBranch }) {
  const isHarvestBlocked = !canHarvestProject(project);
  return (
    <View style={styles.footer}>
      {project.branches.length === 0 && (
        <Card style={styles.hint}>
          <Text variant="cardTitle">Start with one leaf</Text>
          <Text color="textSecondary" variant="supporting">
            Each leaf is a task, and finishing it grows the tree. Branches group leaves when you
            need them.
          </Text>
        </Card>
      )}
      <ButtonRow>
        <Button icon={GitBranchPlus} label="Add branch" onPress={onAddBranch} variant="secondary" />
        {isHarvestBlocked && <Button icon={Apple} isDisabled label="Harvest" variant="secondary" />}
      </ButtonRow>
      {isHarvestBlocked && (
        <Text align="center" color="textMuted" variant="caption">
          {describeHarvestRequirement(project)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md }, hint: { gap: spacing.xs } });
