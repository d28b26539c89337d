import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "../../design";

const ACTIVATION_DISTANCE = 20;
const PAGE_DISTANCE = 70;
const FADE_DISTANCE = 220;
/** A flick counts as the distance that it would travel in this time. */
const FLICK_SECONDS = 0.1;
const SLIDE = { duration: motion.durationMs.standard };

/** A sideways swipe calls `onChangePage` with 1 or -1, and `children` slide in from that side. */
export function SwipePager({ onChangePage, children }) {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (!isCompleted || Math.abs(distance) < PAGE_DISTANCE) {
        offset.set(withTiming(0, SLIDE));
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onChangePage, direction);
      offset.set(
        withSequence(withTiming(direction * FADE_DISTANCE, { duration: 0 }), withTiming(0, SLIDE)),
      );
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
