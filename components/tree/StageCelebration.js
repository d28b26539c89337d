import Leaf from "lucide-react-native/icons/leaf";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "../../context/theme";
import { motion, radius, shadows, spacing } from "../../design";
import { Icon, Text } from "../ui";
import { STAGE_ICONS } from "./stageIcons";

const MESSAGES = {
  sapling: "It's a Sapling now",
  tree: "It's a Tree now",
  harvested: "Harvested. Well grown.",
};
const PARTICLE_COUNT = 12;
const BURST_DURATION_MS = 1400;

function Particle({ index, progress, color }) {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = index % 2 === 0 ? 160 : 125;
  const particleStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * 0.5 * progress.get() },
      { rotate: `${angle + progress.get() * 2}rad` },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, particleStyle]}>
      <Icon color={color} icon={Leaf} size={16} />
    </Animated.View>
  );
}

/** A short, non-blocking announcement that a project has reached `stage`. */
export function StageCelebration({ stage }) {
  const colors = useColors();
  const tone = stage === "harvested" ? "harvestFill" : "growth";
  const contentColor = stage === "harvested" ? "onHarvestFill" : "onPrimary";
  const progress = useSharedValue(0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(MESSAGES[stage]);
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress, stage]);

  return (
    <Animated.View
      entering={FadeIn.duration(motion.durationMs.fast)}
      exiting={FadeOut.duration(motion.durationMs.slow)}
      style={styles.container}
    >
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle color={tone} index={index} key={index} progress={progress} />
      ))}
      <View style={[styles.pill, { backgroundColor: colors[tone] }]}>
        <Icon color={contentColor} icon={STAGE_ICONS[stage]} />
        <Text color={contentColor} variant="bodyStrong">
          {MESSAGES[stage]}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    left: 0,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
    top: spacing.xxl,
  },
  particle: { position: "absolute" },
  pill: {
    alignItems: "center",
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
