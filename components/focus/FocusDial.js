import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../../design";
import { ProgressRing, StumpIllustration } from "../ui";
import { DialTree } from "./DialTree";
import { TimerRing } from "./TimerRing";

/** The tree stays mounted from setup to break, so that it grows when the points land. */
export function FocusDial({ project, timer, size }) {
  return (
    <View style={styles.dial}>
      {timer ? <TimerRing size={size} timer={timer} /> : <ProgressRing ratio={0} size={size} />}
      {project ? (
        <DialTree key={project.id} project={project} size={size} />
      ) : (
        <View style={styles.stump}>
          <StumpIllustration />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: "center" },
  stump: {
    alignItems: "center",
    borderRadius: radius.pill,
    inset: spacing.md,
    justifyContent: "center",
    overflow: "hidden",
    position: "absolute",
  },
});
