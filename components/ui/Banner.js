import { View } from "react-native";

import { createThemedStyles, useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

/** One quiet line, with an optional `action` of `{label, onPress}` and a `Badge` tone. */
export function Banner({ icon, message, tone, action }) {
  const styles = useStyles();
  const colors = useColors();
  const color = tone ?? "textSecondary";
  const toneStyle = tone && {
    backgroundColor: colors[`${tone}Soft`],
    borderColor: colors[`${tone}Soft`],
  };

  return (
    <View
      aria-live="polite"
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, toneStyle]}
    >
      <Icon color={color} icon={icon} size={18} />
      <Text color={color} style={styles.message} variant="supporting">
        {message}
      </Text>
      {action && <TextButton color={tone} label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: 10 },
}));
