import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Feather from "lucide-react-native/icons/feather";
import Sprout from "lucide-react-native/icons/sprout";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { canReceivePoints } from "../../domain/focus/focusTimer";
import { NotificationPermissionBanner } from "../reminders";
import { Badge, Banner, Chip, Text } from "../ui";
import { Countdown } from "./Countdown";

export function TimerStatus({ page: { timer, project, task } }) {
  const isBreak = timer.phase === "break";
  const needsProject = !isBreak && !canReceivePoints(project);
  const title = isBreak ? "Take a break" : project?.title;
  const subtitle = isBreak ? project?.title : task?.title;

  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <Countdown timer={timer} variant="hero" />
        <View aria-live="polite">
          {title && (
            <Text align="center" numberOfLines={2} variant="section">
              {title}
            </Text>
          )}
          {subtitle && (
            <Text align="center" color="textSecondary" numberOfLines={2} variant="supporting">
              {subtitle}
            </Text>
          )}
        </View>
        {!needsProject && (
          <Badge
            icon={Sprout}
            label={`+${timer.plannedMin} ${isBreak ? "points earned" : "when you finish"}`}
          />
        )}
      </View>
      {needsProject && (
        <Banner
          icon={CircleAlert}
          message={`This project was ${project ? "harvested" : "deleted"}. Choose another to give this time to.`}
          tone="harvest"
        />
      )}
      <View style={styles.summary}>
        <Chip
          icon={Feather}
          label="Capture a thought"
          onPress={() => router.navigate("/capture")}
        />
      </View>
      <NotificationPermissionBanner message="Notifications are off, so the timer won't ring." />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the setup controls, so the dial stays in place when a session starts.
  status: { gap: spacing.md, minHeight: 237 },
  summary: { alignItems: "center", gap: spacing.sm },
});
