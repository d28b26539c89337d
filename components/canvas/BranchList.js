import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { BranchCard } from "./BranchCard";
import { DragHandle } from "./DragHandle";

/** The screen's scrolling list: `header`, then draggable `branches`, then `footer`. */
export function BranchList({ branches, header, footer, ...cardProps }) {
  const { actions, isReadOnly } = cardProps;
  const { pagePadding } = usePageLayout();
  // The list needs the new order in the same frame as the drop, before the write has committed.
  const [drop, setDrop] = useState(null);
  const orderedBranches = drop?.source === branches ? drop.result : branches;
  // Only vertical movement belongs to the list, so the swipe that goes back still works.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-layout.touchSlop, layout.touchSlop]),
    [],
  );

  function handleReorder({ from, to }) {
    setDrop({ source: branches, result: reorderItems(orderedBranches, from, to) });
    actions.branch.moveToIndex(orderedBranches[from], to);
  }

  function renderBranch({ item: branch }) {
    const isDraggable = !isReadOnly && branches.length > 1;
    const dragHandle = isDraggable && (
      <DragHandle itemName={branch.name} onPress={() => actions.branch.openMenu(branch)} />
    );
    return <BranchCard {...cardProps} branch={branch} dragHandle={dragHandle} />;
  }

  return (
    <ReorderableList
      contentContainerStyle={{ paddingBottom: spacing.lg, paddingHorizontal: pagePadding }}
      data={orderedBranches}
      initialNumToRender={2}
      keyExtractor={(branch) => branch.id}
      ListFooterComponent={footer}
      ListHeaderComponent={header}
      onReorder={handleReorder}
      panGesture={panGesture}
      renderItem={renderBranch}
    />
  );
}
