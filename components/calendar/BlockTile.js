import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useClock } from "../../context/clock";
import { useColors } from "../../context/theme";
import { radius, shadows } from "../../design";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { applyDrag, DRAG_STEP_MINUTES } from "../../domain/calendar/blockTimes";
import { formatLocalDate } from "../../domain/dateFormat";
import { joinCaption } from "../../domain/text";
import { openOccurrence } from "../../hooks/calendar/blockActions";
import { useBlockDrag } from "../../hooks/calendar/useBlockDrag";
import { Touchable } from "../ui";
import { getTileFrame, getTileHitSlop } from "./tileFrame";
import { TileLabel } from "./TileLabel";

const MIN_HANDLE_TILE_HEIGHT = 56;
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

function getTone({ task, habit }) {
  if (task) return "growth";
  return habit ? "habit" : "calendarBlock";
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

/** `onDrop(occurrence, drag)` saves a drag. */
export function BlockTile({ segment, date, dayIndex, grid, onDrop }) {
  const occurrence = segment.item;
  const { block, project, isDone } = occurrence;
  const clock = useClock();
  const colors = useColors();
  const { drag, gesture } = useBlockDrag({
    segment,
    dayIndex,
    grid,
    onDrop: (lastDrag) => onDrop(occurrence, lastDrag),
  });

  const isWeek = grid.dayCount > 1;
  const tone = getTone(occurrence);
  const contentColor = drag ? "onPrimary" : tone;
  const frame = drag
    ? getDraggedFrame(drag, dayIndex, grid)
    : getTileFrame(segment, dayIndex, grid);
  const timeRange = formatTimeRange(
    drag ? applyDrag(drag.origin.item, drag, clock.timeZone) : occurrence,
    clock,
  );
  const details = [timeRange, block.repeatWeekly ? "weekly" : project?.title];
  const spokenParts = [
    block.title,
    isWeek && formatLocalDate(date, "EEEE"),
    ...details,
    isDone && "done",
  ];
  const hasHandle = segment.includesEnd && !isWeek && frame.height >= MIN_HANDLE_TILE_HEIGHT;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        hitSlop={getTileHitSlop(frame)}
        style={[frame, drag && [styles.lifted, { backgroundColor: colors[tone] }]]}
      >
        <Touchable
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          hitSlop={getTileHitSlop(frame)}
          label={spokenParts.filter(Boolean).join(", ")}
          onAccessibilityAction={({ nativeEvent }) =>
            onDrop(occurrence, { ...DRAG_ACTIONS[nativeEvent.actionName], dayOffset: 0 })
          }
          onPress={drag ? undefined : () => openOccurrence(occurrence)}
          style={[styles.tile, { backgroundColor: colors[drag ? tone : `${tone}Soft`] }]}
        >
          <TileLabel
            caption={joinCaption(details)}
            color={contentColor}
            frame={frame}
            isDone={isDone && !drag}
            title={drag && isWeek ? timeRange : block.title}
          />
          {hasHandle && <View style={[styles.handle, { backgroundColor: colors[contentColor] }]} />}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.sm, flex: 1, overflow: "hidden" },
  lifted: { borderRadius: radius.sm, boxShadow: shadows.floating, zIndex: 1 },
  handle: {
    alignSelf: "center",
    borderRadius: radius.pill,
    bottom: 4,
    height: 3,
    opacity: 0.35,
    position: "absolute",
    width: 22,
  },
});
