import { clamp } from "es-toolkit/math/clamp";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useServices } from "../../context/services";
import { snapDragMinutes } from "../../domain/calendar/blockTimes";
import { findPressedSegment } from "../../domain/calendar/titleLayout";

const LONG_PRESS_MS = 300;
const MAX_END_HANDLE_HEIGHT = 24;

/**
 * A long press on `target` drags the nearest block, or its end if the press is on its bottom edge.
 * `drag` is `{origin, mode, minuteOffset, dayOffset}` from the press until
 * `onDrop(occurrence, drag)` settles.
 */
export function useBlockDrag({ target, dayIndex, grid, onDrop }) {
  const { haptics } = useServices();
  const [drag, setDrag] = useState(null);

  function showDrag(nextDrag) {
    if (isEqual(nextDrag, drag)) return;
    haptics.playSelection();
    setDrag(nextDrag);
  }

  function startDrag({ x, y }) {
    const minute = target.top + y / grid.minuteHeight;
    const { dayWidth } = grid;
    const widthRatio = target.left + x / dayWidth;
    const origin = findPressedSegment(target.segments, { minute, widthRatio, dayWidth });
    const { top, bottom, includesEnd } = origin;
    const handleMinutes = Math.min(MAX_END_HANDLE_HEIGHT / grid.minuteHeight, (bottom - top) / 3);
    const isOnEnd = includesEnd && minute > bottom - handleMinutes;
    showDrag({ origin, mode: isOnEnd ? "resize" : "move", minuteOffset: 0, dayOffset: 0 });
  }

  function measureDrag({ translationX, translationY }) {
    const { origin, mode } = drag;
    const columnOffset = mode === "move" ? Math.round(translationX / grid.dayWidth) : 0;
    return {
      origin,
      mode,
      minuteOffset: snapDragMinutes(origin, mode, translationY / grid.minuteHeight),
      dayOffset: clamp(dayIndex + columnOffset, 0, grid.dayCount - 1) - dayIndex,
    };
  }

  async function finishDrag(event, isCompleted) {
    const lastDrag = drag && isCompleted ? measureDrag(event) : null;
    if (lastDrag?.minuteOffset || lastDrag?.dayOffset) await onDrop(lastDrag.origin.item, lastDrag);
    setDrag(null);
  }

  const gesture = Gesture.Pan()
    .enabled(target.segments.some((segment) => segment.item.block))
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate((event) => drag && showDrag(measureDrag(event)))
    .onEnd(finishDrag);
  return { drag, gesture };
}
