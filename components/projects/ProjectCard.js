import Droplets from "lucide-react-native/icons/droplets";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { getStageProgress } from "../../domain/growth";
import { describeOpenTasks, HABIT_DONE_LABEL, STAGE_LABELS } from "../../domain/projectText";
import { formatCount, formatNumber } from "../../domain/text";
import { useHasHabitDoneToday } from "../../hooks/habits/habitQueries";
import { ProjectTree, STAGE_ICONS } from "../tree";
import { Card, Icon, memoizeRow, ProgressBar, Text } from "../ui";

const MIN_TREE_HEIGHT = 132;
const TREE_HEIGHT_RATIO = 0.7;

export const ProjectCard = memoizeRow(function ProjectCard({ project, width, onPress }) {
  const { title, stage, growthScore } = project;
  const isHarvested = stage === "harvested";
  const tone = isHarvested ? "harvest" : "growth";
  const treeHeight = Math.max(MIN_TREE_HEIGHT, width * TREE_HEIGHT_RATIO);
  const status = describeOpenTasks(project);
  const habitStatus = useHasHabitDoneToday(project.id) ? HABIT_DONE_LABEL : null;
  const label = [title, STAGE_LABELS[stage], formatCount(growthScore, "point"), status, habitStatus]
    .filter(Boolean)
    .join(", ");

  return (
    <Card label={label} onPress={() => onPress(project)} style={[styles.card, { width }]}>
      <View style={project.archivedAt && styles.archivedTree}>
        <ProjectTree height={treeHeight} project={project} width={width - 2} />
      </View>
      <View aria-hidden style={styles.details}>
        <Text numberOfLines={2} style={styles.title} variant="bodyStrong">
          {title}
        </Text>
        {habitStatus && (
          <View style={styles.captionRow}>
            <Icon color="habit" icon={Droplets} size={14} />
            <Text color="habit" style={styles.caption} variant="caption">
              {habitStatus}
            </Text>
          </View>
        )}
        <View style={styles.captionRow}>
          <Icon color={tone} icon={STAGE_ICONS[stage]} size={14} />
          <Text color="textMuted" style={styles.caption} variant="caption">
            {STAGE_LABELS[stage]}
          </Text>
          <Text variant="captionStrong">{formatNumber(growthScore)}</Text>
        </View>
        <ProgressBar
          label="Growth"
          ratio={isHarvested ? 1 : getStageProgress(growthScore).ratio}
          tone={isHarvested ? "harvestFill" : "growth"}
        />
        <Text color="textMuted" variant="caption">
          {status}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 0, paddingTop: spacing.sm },

  archivedTree: { opacity: 0.5 },
  details: { flexGrow: 1, gap: 6, paddingBottom: spacing.md, paddingHorizontal: 14 },
  title: { flexGrow: 1 },
  captionRow: { alignItems: "center", flexDirection: "row", gap: 6, marginTop: -spacing.xs },
  caption: { flex: 1 },
});
