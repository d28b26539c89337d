import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { Button } from "./Button";
import { Text } from "./Text";

/** An illustration, a title, an optional line and an optional `action` of `{label, icon, onPress}`. */
export function StateMessage({ illustration, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration}
      <Text align="center" role="heading" variant="heading">
        {title}
      </Text>
      {message ? (
        <Text align="center" color="textSecondary" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: "center",
    paddingVertical: spacing.xxl,
  },
  message: { maxWidth: 330 },
  button: { marginTop: spacing.md, paddingHorizontal: spacing.section },
});
