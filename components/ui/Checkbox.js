import Check from "lucide-react-native/icons/check";
import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { useServices } from "../../context/services";
import { createThemedStyles, useColors } from "../../context/theme";
import { layout, motion, radius } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function CheckMark({ tone, size, isAnimated }) {
  const styles = useStyles();
  const colors = useColors();
  const scale = useSharedValue(isAnimated ? 0.4 : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (isAnimated) scale.set(withSpring(1, motion.bouncySpring));
  }, [isAnimated, scale]);

  return (
    <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, scaleStyle]}>
      <Icon color="onPrimary" icon={Check} size={size * 0.6} strokeWidth={3} />
    </Animated.View>
  );
}

/** Without `onChange` it only shows the state. `tone` is a key of the palette. */
export function Checkbox({ label, isChecked, tone = "growth", size = 24, onChange, style }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [wasPressed, setWasPressed] = useState(false);

  function toggleValue() {
    if (!isChecked) haptics.playSuccess();
    setWasPressed(true);
    return onChange(!isChecked);
  }

  const circle = (
    <View style={[styles.circle, { height: size, width: size }]}>
      {isChecked && <CheckMark isAnimated={wasPressed} size={size} tone={tone} />}
    </View>
  );

  if (!onChange) {
    return (
      <View
        accessible
        aria-label={isChecked ? "Done" : "Not done"}
        role="img"
        style={[styles.target, style]}
      >
        {circle}
      </View>
    );
  }
  return (
    <Touchable
      aria-checked={isChecked}
      label={label}
      onPress={toggleValue}
      role="checkbox"
      style={[styles.target, style]}
    >
      {circle}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
  },
  circle: { borderColor: colors.controlBorder, borderRadius: radius.pill, borderWidth: 1.5 },
  fill: {
    alignItems: "center",
    borderRadius: radius.pill,
    inset: -1.5,
    justifyContent: "center",
    position: "absolute",
  },
}));
