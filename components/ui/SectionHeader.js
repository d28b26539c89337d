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
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    minHeight: layout.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
