import { layout } from "../../design";
import { useScrollReset } from "../../hooks/common/useScrollReset";
import { CardRow, ScreenList, ScreenScrollView } from "../ui";
import { NoteRow } from "./NoteRow";

export function NoteList({ notes, filterKey, emptyState, onOpenNote, onOpenMenu, onEndReached }) {
  const listRef = useScrollReset(filterKey);
  if (notes.length === 0) {
    return <ScreenScrollView keyboardDismissMode="on-drag">{emptyState}</ScreenScrollView>;
  }

  function renderRow({ item: note, index }) {
    return (
      <CardRow isFirst={index === 0} isLast={index === notes.length - 1}>
        <NoteRow note={note} onOpenMenu={onOpenMenu} onPress={onOpenNote} />
      </CardRow>
    );
  }

  return (
    <ScreenList
      bottomPadding={layout.floatingButtonClearance}
      data={notes}
      keyExtractor={(note) => note.id}
      onEndReached={onEndReached}
      ref={listRef}
      renderItem={renderRow}
    />
  );
}
