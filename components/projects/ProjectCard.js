import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { getStageProgress } from "../../domain/growth";
import { describeOpenTasks, STAGE_LABELS } from "../../domain/projectText";
import { formatCount } from "../../domain/text";
import { ProjectTree, STAGE_ICONS } from "../tree";
import { Card, Icon, ProgressBar, Text } from "../ui";
import { HabitDoneBadge } from "./HabitDoneBadge";

const MIN_TREE_HEIGHT = 132;
const TREE_HEIGHT_RATIO = 0.7;

export const ProjectCard = memo(function ProjectCard({ project, width, onPress }) {
  const { title, stage, growthScore } = project;
  const isHarvested = stage === "harvested";
  const tone = isHarvested ? "harvest" : "growth";
  const treeHeight = Math.max(MIN_TREE_HEIGHT, width * TREE_HEIGHT_RATIO);
  const status = describeOpenTasks(project);
  const label = [title, STAGE_LABELS[stage], formatCount(growthScore, "point"), status].join(", ");

  return (
    <Card label={label} onPress={() => onPress(project)} style={[styles.card, { width }]}>
      <View style={project.archivedAt && styles.archivedTree}>
        <ProjectTree height={treeHeight} project={project} width={width - 2} />
        <HabitDoneBadge projectId={project.id} style={styles.habitBadge} />
      </View>
      <View aria-hidden style={styles.details}>
        <Text numberOfLines={2} style={styles.title} variant="bodyStrong">
          {title}
        </Text>
        <View style={styles.stageRow}>
          <Icon color={tone} icon={STAGE_ICONS[stage]} size={14} />
          <Text color="textMuted" style={styles.stage} variant="caption">
            {STAGE_LABELS[stage]}
          </Text>
          <Text variant="captionStrong">{growthScore}</Text>
        </View>
        <ProgressBar
          label="Growth"
          ratio={isHarvested ? 1 : getStageProgress(growthScore).ratio}
          tone={tone}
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
  habitBadge: { alignSelf: "center", bottom: 2, position: "absolute" },
  archivedTree: { opacity: 0.5 },
  details: { flexGrow: 1, gap: 6, paddingBottom: spacing.md, paddingHorizontal: 14 },
  title: { flexGrow: 1 },
  stageRow: { alignItems: "center", flexDirection: "row", gap: 6, marginTop: -spacing.xs },
  stage: { flex: 1 },
});
