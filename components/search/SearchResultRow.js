import { StyleSheet, View } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { ITEM_TYPES } from "../../constants/itemTypes";
import { useFontScale } from "../../context/fontScale";
import { layout, spacing, typography } from "../../design";
import { joinCaption } from "../../domain/text";
import { joinSpanText } from "../../domain/textSpans";
import { HighlightedText, Icon, memoizeRow, Text, Touchable } from "../ui";

export const SearchResultRow = memoizeRow(function SearchResultRow({ result, onPress }) {
  const { type, titleSpans, snippetSpans, projectTitle, isDone } = result;
  const titleLineHeight = typography.bodyStrong.lineHeight * useFontScale();
  const caption = joinCaption([projectTitle, isDone && "Done"]);

  return (
    <Touchable
      accessibilityHint={joinCaption([joinSpanText(snippetSpans), caption])}
      label={`${joinSpanText(titleSpans)}, ${ITEM_TYPES[type].label}`}
      onPress={() => onPress(result)}
      style={styles.row}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
        <Icon color="textSecondary" icon={ITEM_ICONS[type]} />
      </View>
      <View style={styles.texts}>
        <HighlightedText numberOfLines={2} spans={titleSpans} variant="bodyStrong" />
        {snippetSpans.length > 0 && (
          <HighlightedText
            color="textSecondary"
            numberOfLines={2}
            spans={snippetSpans}
            variant="supporting"
          />
        )}
        {caption ? (
          <Text color="textMuted" numberOfLines={1} variant="caption">
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, minHeight: layout.rowHeight, paddingVertical: 14 },
  icon: { justifyContent: "center" },
  texts: { flex: 1, gap: 2 },
});
