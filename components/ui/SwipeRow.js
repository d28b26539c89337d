import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "../../context/services";
import { useColors } from "../../context/theme";
import { layout, motion, radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";

const PANEL_WIDTH = 80;
const SWIPE_DISTANCE = PANEL_WIDTH / 2;
/** Past the panel, the card follows the finger at this ratio. */
const OVERSHOOT_RATIO = 0.25;
/** A flick counts as the distance that it would travel in this time. */
const FLICK_SECONDS = 0.05;
const RETURN_SPRING = { ...motion.spring, overshootClamping: true };

function getCardOffset(translationX) {
  "worklet";
  const panelOffset = Math.min(Math.max(translationX, -PANEL_WIDTH), PANEL_WIDTH);
  return panelOffset + (translationX - panelOffset) * OVERSHOOT_RATIO;
}

function SwipePanels({ icon, label, tone }) {
  const colors = useColors();
  const panel = (
    <View style={styles.panel}>
      <Icon color={tone} icon={icon} />
      <Text allowFontScaling={false} color={tone} variant="captionStrong">
        {label}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={[styles.panels, { backgroundColor: colors[`${tone}Soft`] }]}>
      {panel}
      {panel}
    </View>
  );
}

/**
 * A swipe of the card in `children` to either side reveals a panel, calls `onSwipe` and springs back.
 * Gesture Handler's `Swipeable` can also stay open, and mounts six animated views a row for that.
 */
export function SwipeRow({ onSwipe, style, children, ...panelProps }) {
  const { haptics } = useServices();
  // Most rows are never swiped, so the panels mount with the first drag.
  const [wasDragged, setWasDragged] = useState(false);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function handleSwipe() {
    haptics.playSelection();
    onSwipe();
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-layout.touchSlop, layout.touchSlop])
    .onStart(() => scheduleOnRN(setWasDragged, true))
    .onUpdate(({ translationX }) => offset.set(getCardOffset(translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      offset.set(withSpring(0, RETURN_SPRING));
      const distance = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) scheduleOnRN(handleSwipe);
    });

  return (
    <View style={style}>
      {wasDragged && <SwipePanels {...panelProps} />}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: {
    borderRadius: radius.lg,
    flexDirection: "row",
    // The inset keeps the color from showing through the antialiased corners of the card at rest.
    inset: 1,
    justifyContent: "space-between",
    position: "absolute",
  },
  panel: { alignItems: "center", gap: spacing.xs, justifyContent: "center", width: PANEL_WIDTH },
});
