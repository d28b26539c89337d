import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles } from "../../context/theme";
import { layout, motion, radius } from "../../design";
import { ListRow } from "./ListRow";
import { Selectable } from "./Selectable";

const THUMB_TRAVEL = 20;

export function SwitchRow({ icon, label, description, isOn, onChange }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.durationMs.fast }) },
    ],
  }));
  const control = (
    <Selectable
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      role="switch"
      style={styles.control}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Selectable>
  );
  return <ListRow description={description} icon={icon} label={label} trailing={control} />;
}

const useStyles = createThemedStyles((colors) => ({
  control: { justifyContent: "center", minHeight: layout.touchTarget },
  track: {
    backgroundColor: colors.controlBorder,
    borderRadius: radius.pill,
    padding: 3,
    width: 48,
  },
  activeTrack: { backgroundColor: colors.growth },
  thumb: { backgroundColor: colors.card, borderRadius: radius.pill, height: 22, width: 22 },
}));
