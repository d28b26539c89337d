import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

/** `action` is `{label, onPress}`. */
export function SectionHeader({ title, action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" style={styles.title} variant="section">
        {title}
      </Text>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.touchTarget,
  },
  title: { flex: 1 },
});
