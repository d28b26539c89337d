import Link2 from "lucide-react-native/icons/link-2";
import Tag from "lucide-react-native/icons/tag";
import { StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { spacing } from "../../design";
import { formatEditTime } from "../../domain/notes/noteTime";
import { formatCount, joinCaption } from "../../domain/text";
import { joinSpanText } from "../../domain/textSpans";
import { HighlightedText, Icon, memoizeRow, Text, Touchable } from "../ui";
import { DuplicateTitleBadge } from "./DuplicateTitleBadge";

const MENU_ACTIONS = [{ name: "longpress", label: "Open menu" }];

export const NoteRow = memoizeRow(function NoteRow({ note, onPress, onOpenMenu }) {
  const { title, titleSpans, excerptSpans, category, backlinkCount, hasDuplicateTitle } = note;
  const editTime = formatEditTime(note.editedAt, useClock());
  const backlinkLabel = backlinkCount > 0 && formatCount(backlinkCount, "backlink");
  const details = [
    { key: "category", icon: Tag, value: category },
    { key: "backlinks", icon: Link2, value: backlinkCount },
  ].filter((detail) => detail.value);

  return (
    <Touchable
      accessibilityActions={MENU_ACTIONS}
      accessibilityHint={joinCaption([
        category,
        backlinkLabel,
        editTime,
        joinSpanText(excerptSpans),
      ])}
      label={hasDuplicateTitle ? `${title}, Duplicate title` : title}
      onAccessibilityAction={() => onOpenMenu(note)}
      onLongPress={() => onOpenMenu(note)}
      onPress={() => onPress(note)}
      style={styles.row}
    >
      <View style={styles.heading}>
        <HighlightedText
          numberOfLines={2}
          spans={titleSpans}
          style={styles.title}
          variant="cardTitle"
        />
        <Text color="textMuted" variant="caption">
          {editTime}
        </Text>
      </View>
      {excerptSpans.length > 0 && (
        <HighlightedText
          color="textSecondary"
          numberOfLines={2}
          spans={excerptSpans}
          variant="supporting"
        />
      )}
      {(details.length > 0 || hasDuplicateTitle) && (
        <View style={styles.details}>
          {details.map(({ key, icon, value }) => (
            <View key={key} style={styles.detail}>
              <Icon color="textMuted" icon={icon} size={13} />
              <Text color="textMuted" numberOfLines={1} style={styles.value} variant="caption">
                {value}
              </Text>
            </View>
          ))}
          {hasDuplicateTitle && <DuplicateTitleBadge />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 14 },
  heading: { alignItems: "baseline", flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
  details: {
    alignItems: "center",
    columnGap: spacing.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingTop: spacing.xs,
  },
  detail: { alignItems: "center", flexDirection: "row", gap: 5, maxWidth: "100%" },
  value: { flexShrink: 1 },
});
