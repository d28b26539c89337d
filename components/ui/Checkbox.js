import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { useServices } from "../../context/services";
import { createThemedStyles, useColors } from "../../context/theme";
import { layout, motion, radius } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Without `onChange` it only shows the state. `tone` is a key of the palette. */
export function Checkbox({ label, isChecked, tone = "growth", size = 24, onChange, style }) {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: isChecked ? 1 : 0,
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, motion.bouncySpring) }],
  }));

  function toggleValue() {
    if (!isChecked) haptics.playSuccess();
    return onChange(!isChecked);
  }

  const circle = (
    <View style={[styles.circle, { height: size, width: size }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]}>
        {isChecked && <Icon color="onPrimary" icon={Check} size={size * 0.6} strokeWidth={3} />}
      </Animated.View>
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
