import { StyleSheet } from "react-native";

import { BACKLINK_PAGE_SIZE } from "../../constants/notes";
import { spacing } from "../../design";
import { formatCount } from "../../domain/text";
import { joinSpanText } from "../../domain/textSpans";
import { openItem } from "../../hooks/common/itemActions";
import { usePageLimit } from "../../hooks/common/usePageLimit";
import { useBacklinksQuery } from "../../hooks/notes/noteQueries";
import { HighlightedText, ListGroup, memoizeRow, Text, TextButton, Touchable } from "../ui";

const BacklinkRow = memoizeRow(function BacklinkRow({ backlink }) {
  const { id, title, sentenceSpans } = backlink;
  return (
    <Touchable
      label={`${title}, ${joinSpanText(sentenceSpans)}`}
      onPress={() => openItem({ type: "note", id })}
      style={styles.row}
    >
      <Text numberOfLines={2} variant="bodyStrong">
        {title}
      </Text>
      <HighlightedText
        color="textSecondary"
        numberOfLines={3}
        spans={sentenceSpans}
        variant="supporting"
      />
    </Touchable>
  );
});

export function BacklinksPanel({ noteId }) {
  const { limit, raiseLimit } = usePageLimit(BACKLINK_PAGE_SIZE);
  const { backlinks = [], totalCount } = useBacklinksQuery({ noteId, limit }).data ?? {};
  if (backlinks.length === 0) return null;

  return (
    <ListGroup title={`${formatCount(totalCount, "note links", "notes link")} here`}>
      {backlinks.map((backlink) => (
        <BacklinkRow backlink={backlink} key={backlink.id} />
      ))}
      {backlinks.length < totalCount && <TextButton label="Show more" onPress={raiseLimit} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: spacing.md } });
