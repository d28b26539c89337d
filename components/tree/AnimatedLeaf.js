import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { motion } from "../../design";
import { POINTS_PER_TASK } from "../../domain/growth";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Badge } from "../ui";
import { FIRST_LEAF_SHADE } from "./TreeCrown";

// The drawing is centered on the leaf's base, so the leaf grows and turns around that point.
const VIEW_RADIUS = 32;
const FLOAT_DURATION_MS = 1200;
const FLOAT_DISTANCE = 40;

/** One leaf that opens when it mounts, with its points floating up from it. */
export function AnimatedLeaf({ leafShape, scale }) {
  const { tree } = useColors();
  const { base, angle, length, shadeIndex } = leafShape;
  const size = 2 * VIEW_RADIUS * scale;
  const scaleProgress = useSharedValue(0);
  const floatProgress = useSharedValue(0);

  useEffect(() => {
    scaleProgress.set(withSpring(1, motion.bouncySpring));
    floatProgress.set(withTiming(1, { duration: FLOAT_DURATION_MS }));
  }, [floatProgress, scaleProgress]);

  const leafStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scaleProgress.get() }, { rotate: `${scaleProgress.get() - 1}rad` }],
  }));
  const pointsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(floatProgress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [{ translateY: -FLOAT_DISTANCE * floatProgress.get() }],
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.container,
        { left: base.x * scale - size / 2, top: base.y * scale - size / 2 },
      ]}
    >
      <Animated.View style={leafStyle}>
        <Svg height={size} viewBox={`0 0 ${2 * VIEW_RADIUS} ${2 * VIEW_RADIUS}`} width={size}>
          <Path
            d={buildLeafPath({ x: VIEW_RADIUS, y: VIEW_RADIUS }, angle, length)}
            fill={tree.foliage[FIRST_LEAF_SHADE + shadeIndex]}
          />
        </Svg>
      </Animated.View>
      <Animated.View style={[styles.points, pointsStyle]}>
        <Badge label={`+${POINTS_PER_TASK}`} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", pointerEvents: "none", position: "absolute" },
  points: { position: "absolute" },
});
