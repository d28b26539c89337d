import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Icon, useIconSize } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { Touchable } from "./Touchable";

const ICON_SIZE = 20;

/** A row's `action` on a line of its own, aligned with the label. */
function StackedAction({ action, hasIcon }) {
  const iconSize = useIconSize(ICON_SIZE);
  return (
    <View style={[styles.stackedAction, hasIcon && { paddingLeft: iconSize + spacing.md }]}>
      <TextButton {...action} />
    </View>
  );
}

/**
 * A row of a `ListGroup`. `trailing` is a separate control beside the row's own touch target.
 * `action` holds the props of a `TextButton` there, which moves under the row in large text.
 */
export function ListRow({
  icon,
  label,
  description,
  value,
  color = "text",
  iconColor = color === "text" ? "textSecondary" : color,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  ...touchableProps
}) {
  const { hasLargeText } = usePageLayout();
  const isStacked = Boolean(action) && hasLargeText;
  const contentStyle = [styles.content, !isStacked && styles.sideContent];
  const lineCount = hasLargeText ? 4 : 2;
  const valueText = value ? (
    <Text
      color="textSecondary"
      numberOfLines={lineCount}
      style={!hasLargeText && styles.sideValue}
      variant="supporting"
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <Icon color={iconColor} icon={icon} size={ICON_SIZE} />}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={lineCount}>
          {label}
        </Text>
        {description ? (
          <Text color="textMuted" numberOfLines={lineCount} variant="caption">
            {description}
          </Text>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {hasChevron && <Icon color="textMuted" icon={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={!isStacked && styles.row}>
      {onPress ? (
        <Touchable
          label={[label, description, value].filter(Boolean).join(", ")}
          {...touchableProps}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
      {isStacked && <StackedAction action={action} hasIcon={Boolean(icon)} />}
      {action && !isStacked && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: spacing.xs },
  stackedAction: { alignItems: "flex-start", paddingBottom: spacing.sm },
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    minHeight: layout.rowHeight,
    paddingVertical: spacing.sm,
  },
  sideContent: { flex: 1 },
  texts: { flex: 1 },
  sideValue: { maxWidth: "58%", textAlign: "right" },
});
