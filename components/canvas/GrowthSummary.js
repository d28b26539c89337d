import Timer from "lucide-react-native/icons/timer";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatMinutes } from "../../domain/dateFormat";
import { getStageProgress } from "../../domain/growth";
import { describeNextStage, STAGE_LABELS } from "../../domain/projectText";
import { formatNumber } from "../../domain/text";
import { HabitDoneBadge } from "../projects";
import { STAGE_ICONS } from "../tree";
import { Badge, Icon, ProgressBar, Text } from "../ui";

export function GrowthSummary({ project }) {
  const { stage, growthScore } = project;
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Badge icon={STAGE_ICONS[stage]} label={STAGE_LABELS[stage]} />
        <Text color="textMuted" style={styles.nextStage} variant="label">
          {describeNextStage(growthScore)}
        </Text>
        <HabitDoneBadge projectId={project.id} />
        <Text variant="section">{formatNumber(growthScore)}</Text>
      </View>
      <ProgressBar label="Growth" ratio={getStageProgress(growthScore).ratio} />
      {project.focusMinutes > 0 && (
        <View style={styles.focusTotal}>
          <Icon color="textMuted" icon={Timer} size={14} />
          <Text color="textMuted" variant="caption">
            {formatMinutes(project.focusMinutes)} in focus
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  focusTotal: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  nextStage: { flexGrow: 1 },
});
