import { FlashList } from "@shopify/flash-list";

import { layout } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { useScrollReset } from "../../hooks/common/useScrollReset";
import { CardRow, ScreenScrollView } from "../ui";
import { NoteRow } from "./NoteRow";

export function NoteList({ notes, filterKey, emptyState, onOpenNote, onOpenMenu, onEndReached }) {
  const { pagePadding } = usePageLayout();
  const listRef = useScrollReset(filterKey);
  if (notes.length === 0) {
    return <ScreenScrollView keyboardDismissMode="on-drag">{emptyState}</ScreenScrollView>;
  }

  function renderRow({ item: note, index }) {
    return (
      <CardRow isFirst={index === 0} isLast={index === notes.length - 1}>
        <NoteRow note={note} onOpenMenu={() => onOpenMenu(note)} onPress={() => onOpenNote(note)} />
      </CardRow>
    );
  }

  return (
    <FlashList
      contentContainerStyle={{
        paddingBottom: layout.floatingButtonClearance,
        paddingHorizontal: pagePadding,
      }}
      data={notes}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(note) => note.id}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      ref={listRef}
      renderItem={renderRow}
    />
  );
}
