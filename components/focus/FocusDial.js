import { StyleSheet, View } from "react-native";

import { ProgressRing } from "../ui";
import { DialTree } from "./DialTree";
import { TimerRing } from "./TimerRing";

/** The tree stays mounted from setup to break, so that it grows when the points land. */
export function FocusDial({ project, timer, size }) {
  return (
    <View style={styles.dial}>
      {timer ? <TimerRing size={size} timer={timer} /> : <ProgressRing ratio={0} size={size} />}
      {project && <DialTree key={project.id} project={project} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignSelf: "center" } });
