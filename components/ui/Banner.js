import { View } from "react-native";

import { createThemedStyles, useColors } from "../../context/theme";
import { radius, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

/** One quiet line, with an optional `action` of `{label, onPress}` and a `Badge` tone. */
export function Banner({ icon, message, tone, action }) {
  const styles = useStyles();
  const colors = useColors();
  const { hasLargeText } = usePageLayout();
  const color = tone ?? "textSecondary";
  const toneStyle = tone && {
    backgroundColor: colors[`${tone}Soft`],
    borderColor: colors[`${tone}Soft`],
  };

  const button = action && (
    <TextButton color={tone} label={action.label} onPress={action.onPress} />
  );
  return (
    <View
      aria-live="polite"
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.banner, toneStyle]}
    >
      <Icon color={color} icon={icon} size={18} />
      <View style={styles.texts}>
        <Text color={color} style={styles.message} variant="supporting">
          {message}
        </Text>
        {hasLargeText && button && <View style={styles.stackedButton}>{button}</View>}
      </View>
      {!hasLargeText && button}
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
  texts: { alignItems: "flex-start", flex: 1 },
  message: { maxWidth: "100%", paddingVertical: 10 },
  stackedButton: { maxWidth: "100%", paddingBottom: spacing.sm },
}));
