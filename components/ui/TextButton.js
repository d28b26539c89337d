import { StyleSheet } from "react-native";

import { layout } from "../../design";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function TextButton({
  label,
  accessibilityLabel = label,
  color = "growth",
  isDisabled,
  onPress,
}) {
  return (
    <Touchable
      isDisabled={isDisabled}
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Text color={color} variant="action">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
  },
});
