import { clamp } from "es-toolkit/math/clamp";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";

import { useServices } from "../../context/services";
import { snapDragMinutes } from "../../domain/calendar/blockTimes";

const LONG_PRESS_MS = 300;
const MAX_END_HANDLE_HEIGHT = 24;

/**
 * A long press drags the block of `segment`, or its end if the press is on its bottom edge.
 * `drag` is `{origin, mode, minuteOffset, dayOffset}` from the press until `onDrop(drag)` settles.
 */
export function useBlockDrag({ segment, dayIndex, grid, onDrop }) {
  const { haptics } = useServices();
  const [drag, setDrag] = useState(null);

  function showDrag(nextDrag) {
    if (isEqual(nextDrag, drag)) return;
    haptics.playSelection();
    setDrag(nextDrag);
  }

  function startDrag({ y }) {
    const height = (segment.bottom - segment.top) * grid.minuteHeight;
    const isOnEnd = segment.includesEnd && y > height - Math.min(MAX_END_HANDLE_HEIGHT, height / 3);
    showDrag({ origin: segment, mode: isOnEnd ? "resize" : "move", minuteOffset: 0, dayOffset: 0 });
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
    if (lastDrag?.minuteOffset || lastDrag?.dayOffset) await onDrop(lastDrag);
    setDrag(null);
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(startDrag)
    .onUpdate((event) => drag && showDrag(measureDrag(event)))
    .onEnd(finishDrag);
  return { drag, gesture };
}
