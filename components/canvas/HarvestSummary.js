import Lock from "lucide-react-native/icons/lock";
import { StyleSheet } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatShortDate } from "../../domain/dateFormat";
import { toLocalDate } from "../../domain/dates";
import { ProjectStats } from "../projects";
import { Badge, Card, Text } from "../ui";

export function HarvestSummary({ project }) {
  const { today, timeZone } = useClock();
  const harvestDate = formatShortDate(toLocalDate(project.harvestedAt, timeZone), today);
  return (
    <>
      <Card style={styles.card}>
        <Badge icon={Lock} label={`Harvested ${harvestDate}`} style={styles.badge} tone="harvest" />
        <Text color="textMuted" variant="label">
          What did I gain?
        </Text>
        <Text selectable variant="quote">
          {project.harvestReflection}
        </Text>
      </Card>
      <ProjectStats project={project} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  badge: { alignSelf: "flex-start", marginBottom: spacing.sm },
});
