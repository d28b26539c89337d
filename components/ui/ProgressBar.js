import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createThemedStyles, useColors } from "../../context/theme";
import { motion, radius } from "../../design";

const BAR_HEIGHT = 6;

/** `ratio` is between 0 and 1, and `tone` is a key of the palette. */
export function ProgressBar({ label, ratio, tone = "growth" }) {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(ratio * 100);
  const minWidth = ratio > 0 ? BAR_HEIGHT : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: motion.durationMs.slow }),
  }));

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[tone], minWidth }, fillStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.border,
    borderRadius: radius.pill,
    height: BAR_HEIGHT,
    overflow: "hidden",
  },
  fill: { borderRadius: radius.pill, height: "100%" },
}));
