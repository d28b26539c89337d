import { Pressable, StyleSheet } from "react-native";

import { motion } from "../../design";
import { useSingleFlight } from "../../hooks/common/useSingleFlight";

/** The base of every control: it shows the press, and ignores taps while `onPress` is pending. */
export function Touchable({
  role = "button",
  label,
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const handlePress = useSingleFlight(onPress);
  return (
    <Pressable
      {...pressableProps}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => handlePress()}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.45 },
});
