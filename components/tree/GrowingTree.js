import { memo, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import { motion } from "../../design";
import { GROUND, SCENE } from "../../domain/tree/scene";
import { interpolateNumber } from "../../domain/tree/shapes";
import { AnimatedLeaf } from "./AnimatedLeaf";
import { TreeCrown } from "./TreeCrown";
import { TreeGround } from "./TreeGround";

const VIEW_BOX = `0 0 ${SCENE.width} ${SCENE.height}`;
const SMALLEST_RELATIVE_HEIGHT = 0.48;

/** A tree that springs to its new size when it grows, and unfurls the leaf of `animatedTaskId`. */
export const GrowingTree = memo(function GrowingTree({ geometry, width, animatedTaskId = null }) {
  const scale = width / SCENE.width;
  const size = { width, height: SCENE.height * scale };
  const relativeHeight = interpolateNumber(SMALLEST_RELATIVE_HEIGHT, 1, geometry.sizeRatio);
  const previousHeightRef = useRef(relativeHeight);
  const crownScale = useSharedValue(1);
  const crownStyle = useAnimatedStyle(() => ({ transform: [{ scale: crownScale.get() }] }));
  const animatedLeaf = geometry.limbs
    .flatMap((limb) => limb.leafShapes)
    .find(({ task }) => task.done && task.id === animatedTaskId);

  // The new geometry is drawn at once, scaled to the old size, and then springs to its own.
  useLayoutEffect(() => {
    const startScale = previousHeightRef.current / relativeHeight;
    previousHeightRef.current = relativeHeight;
    if (startScale === 1) return;
    crownScale.set(
      withSequence(withTiming(startScale, { duration: 0 }), withSpring(1, motion.bouncySpring)),
    );
  }, [crownScale, relativeHeight]);

  return (
    <View style={size}>
      <Svg {...size} aria-hidden viewBox={VIEW_BOX}>
        <TreeGround geometry={geometry} viewWidth={SCENE.width} />
      </Svg>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transformOrigin: [GROUND.x * scale, GROUND.y * scale, 0] },
          crownStyle,
        ]}
      >
        <Svg {...size} aria-hidden viewBox={VIEW_BOX}>
          <TreeCrown excludedTaskId={animatedLeaf?.task.id} geometry={geometry} />
        </Svg>
        {animatedLeaf && (
          <AnimatedLeaf key={animatedTaskId} leafShape={animatedLeaf} scale={scale} />
        )}
      </Animated.View>
    </View>
  );
});
