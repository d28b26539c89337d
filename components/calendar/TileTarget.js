import { GestureDetector } from "react-native-gesture-handler";

import { useClock } from "../../context/clock";
import { describeGridItem } from "../../domain/calendar/blockText";
import { applyDrag, DRAG_STEP_MINUTES } from "../../domain/calendar/blockTimes";
import { groupOverlapping } from "../../domain/calendar/dayLayout";
import { hasNarrowLane } from "../../domain/calendar/titleLayout";
import { openGridItems } from "../../hooks/calendar/blockActions";
import { useBlockDrag } from "../../hooks/calendar/useBlockDrag";
import { memoizeRow, Touchable } from "../ui";
import { OverlapTile } from "./OverlapTile";
import { DraggedTile, Tile } from "./Tile";
import { getAreaFrame, getTileFrame } from "./tileFrame";

const DRAG_ACTIONS = {
  earlier: { label: "Move 15 minutes earlier", mode: "move", minuteOffset: -DRAG_STEP_MINUTES },
  later: { label: "Move 15 minutes later", mode: "move", minuteOffset: DRAG_STEP_MINUTES },
  shorter: { label: "End 15 minutes earlier", mode: "resize", minuteOffset: -DRAG_STEP_MINUTES },
  longer: { label: "End 15 minutes later", mode: "resize", minuteOffset: DRAG_STEP_MINUTES },
};
const ACCESSIBILITY_ACTIONS = Object.entries(DRAG_ACTIONS).map(([name, { label }]) => ({
  name,
  label,
}));

function getInnerFrame({ top, bottom, left, width }, target, grid) {
  return getTileFrame(
    { top: top - target.top, bottom: bottom - target.top, left: left - target.left, width },
    0,
    grid,
  );
}

/** A dragged block takes the whole width of the column under it. */
function getDraggedFrame({ origin, mode, minuteOffset, dayOffset }, dayIndex, grid) {
  const top = mode === "move" ? origin.top + minuteOffset : origin.top;
  return getTileFrame(
    { left: 0, width: 1, top, bottom: origin.bottom + minuteOffset },
    dayIndex + dayOffset,
    grid,
  );
}

/** The control for one `target` of `layOutTargets`. `onDrop(occurrence, drag)` saves a drag. */
export const TileTarget = memoizeRow(function TileTarget({ target, date, dayIndex, grid, onDrop }) {
  const clock = useClock();
  const { drag, gesture } = useBlockDrag({ target, dayIndex, grid, onDrop });
  const items = target.segments.map((segment) => segment.item);
  const isWeek = grid.dayCount > 1;
  const isSingleBlock = items.length === 1 && Boolean(items[0].block);
  const draggedKey = drag?.origin.item.key;

  function renderTiles(segments) {
    if (hasNarrowLane(segments, grid.dayWidth)) {
      const bottom = Math.max(...segments.map((segment) => segment.bottom));
      return (
        <OverlapTile
          dimmedKey={draggedKey}
          frame={getInnerFrame({ top: segments[0].top, bottom, left: 0, width: 1 }, target, grid)}
          key={segments[0].item.key}
          minuteHeight={grid.minuteHeight}
          segments={segments}
        />
      );
    }
    return segments.map((segment) => (
      <Tile
        frame={getInnerFrame(segment, target, grid)}
        isDimmed={segment.item.key === draggedKey}
        isResizable={segment.includesEnd && !isWeek}
        isWeek={isWeek}
        item={segment.item}
        key={segment.item.key}
      />
    ));
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Touchable
          accessibilityActions={isSingleBlock ? ACCESSIBILITY_ACTIONS : undefined}
          label={items.map((item) => describeGridItem(item, isWeek && date, clock)).join("; ")}
          onAccessibilityAction={({ nativeEvent }) =>
            onDrop(items[0], { ...DRAG_ACTIONS[nativeEvent.actionName], dayOffset: 0 })
          }
          onPress={drag ? undefined : () => openGridItems(items, date, clock)}
          style={getAreaFrame(target, dayIndex, grid)}
        >
          {groupOverlapping(target.segments).flatMap(renderTiles)}
        </Touchable>
      </GestureDetector>
      {drag && (
        <DraggedTile
          frame={getDraggedFrame(drag, dayIndex, grid)}
          isWeek={isWeek}
          occurrence={{ ...drag.origin.item, ...applyDrag(drag.origin.item, drag, clock.timeZone) }}
        />
      )}
    </>
  );
});
