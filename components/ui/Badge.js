import { StyleSheet, View } from "react-native";

import { useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `tone` is "growth", "harvest", "habit", "calendarBlock" or "danger". */
export function Badge({ label, icon, tone = "growth", style }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }, style]}>
      {icon && <Icon color={tone} icon={icon} size={13} strokeWidth={2} />}
      <Text color={tone} style={styles.label} variant="captionStrong">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    borderRadius: radius.pill,
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
