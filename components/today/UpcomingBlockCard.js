import Timer from "lucide-react-native/icons/timer";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { openOccurrence } from "../../hooks/calendar/blockActions";
import { useNow } from "../../hooks/common/useNow";
import { useStartFocus } from "../../hooks/focus/focusActions";
import { Button, Text, Touchable } from "../ui";

export function UpcomingBlockCard({ occurrence }) {
  const { block, project, task } = occurrence;
  const styles = useStyles();
  const startFocus = useStartFocus();
  const hasStarted = occurrence.start <= useNow();
  const timing = `${hasStarted ? "Now" : "Up next"} · ${formatTimeRange(occurrence, useClock())}`;

  return (
    <View style={styles.card}>
      <Touchable
        label={`${timing}, ${block.title}`}
        onPress={() => openOccurrence(occurrence)}
        style={styles.texts}
      >
        <Text color="growth" variant="label">
          {timing}
        </Text>
        <Text numberOfLines={2} variant="section">
          {block.title}
        </Text>
        {project && (
          <Text color="textSecondary" numberOfLines={1} variant="supporting">
            {project.title}
          </Text>
        )}
      </Touchable>
      <Button
        icon={Timer}
        label="Start focus"
        onPress={() => startFocus({ projectId: project?.id, taskId: task?.id })}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.growthSoft,
    borderRadius: radius.lg,
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.lg,
  },
  texts: { gap: 3, minHeight: layout.touchTarget },
  button: { borderRadius: radius.md, minHeight: layout.touchTarget },
}));
