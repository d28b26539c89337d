import { View } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { layout, radius, spacing } from "../../design";
import { Text, Touchable } from "../ui";

// The labels sit between the shapes of a drawing, and the lists below repeat them at any text size.
const MAX_FONT_SCALE = 1.15;

/** A button on the drawing. `position` is `{side, width, y}` in scene units. */
export function TreeLabel({ name, count, position, scale, onPress }) {
  const styles = useStyles();
  const frame = { top: position.y * scale - layout.touchTarget / 2, width: position.width * scale };

  return (
    <View style={[styles.frame, position.side < 0 ? styles.leftFrame : styles.rightFrame, frame]}>
      <Touchable
        label={count ? `Edit ${name}, ${count}` : `Edit ${name}`}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.name}
            variant="caption"
          >
            {name}
          </Text>
          {count && (
            <Text
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.count}
              variant="caption"
            >
              {count}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { pointerEvents: "box-none", position: "absolute" },
  leftFrame: { alignItems: "flex-end", left: 0 },
  rightFrame: { alignItems: "flex-start", right: 0 },
  target: { height: layout.touchTarget, justifyContent: "center", maxWidth: "100%" },
  pill: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
}));
