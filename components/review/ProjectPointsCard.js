import { sumBy } from "es-toolkit/math/sumBy";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { formatCount } from "../../domain/text";
import { openItem } from "../../hooks/common/itemActions";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { usePageLimit } from "../../hooks/common/usePageLimit";
import { ProjectTree } from "../tree";
import { Card, ProgressBar, Text, TextButton, Touchable } from "../ui";

const TREE_HEIGHT = 112;
const PAGE_SIZE = 6;

/** `projects` is sorted by `points`, most first. */
export function ProjectPointsCard({ projects }) {
  const { contentWidth } = usePageLayout();
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE);
  const summaries = projects.flatMap((project) => project.summary ?? []);
  const treeWidth = (contentWidth - spacing.lg) / summaries.length;
  const totalPoints = sumBy(projects, (project) => project.points);

  return (
    <Card>
      <View style={styles.trees}>
        {summaries.map((summary) => (
          <ProjectTree height={TREE_HEIGHT} key={summary.id} project={summary} width={treeWidth} />
        ))}
      </View>
      <Text align="center" role="heading" variant="heading">
        +{formatCount(totalPoints, "point")}
      </Text>
      <Text align="center" color="textMuted" style={styles.caption} variant="supporting">
        {formatCount(projects.length, "project")} grew
      </Text>
      {projects.slice(0, limit).map(({ id, title, points }) => (
        <Touchable
          key={id}
          label={`${title}, ${formatCount(points, "point")}`}
          onPress={() => openItem({ type: "project", id })}
          style={styles.row}
        >
          <View style={styles.texts}>
            <Text numberOfLines={2} style={styles.title} variant="supporting">
              {title}
            </Text>
            <Text color="growth" variant="action">
              +{points}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar label={title} ratio={points / (projects[0].points || 1)} />
          </View>
        </Touchable>
      ))}
      {projects.length > limit && <TextButton label="Show more" onPress={raiseLimit} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  trees: {
    flexDirection: "row",
    justifyContent: "center",
    marginBottom: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  caption: { marginBottom: spacing.xs },
  row: { gap: 6, justifyContent: "center", minHeight: layout.touchTarget, paddingVertical: 6 },
  texts: { flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
});
