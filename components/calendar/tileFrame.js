import { layout } from "../../design";

const TILE_GAP = 2;

/** Returns the position and size, in points, of `segment` in the column `dayIndex` of `grid`. */
export function getTileFrame(segment, dayIndex, { dayWidth, minuteHeight }) {
  return {
    position: "absolute",
    left: (dayIndex + segment.left) * dayWidth + TILE_GAP,
    top: segment.top * minuteHeight + TILE_GAP / 2,
    width: Math.max(1, segment.width * dayWidth - TILE_GAP),
    height: Math.max(1, (segment.bottom - segment.top) * minuteHeight - TILE_GAP),
  };
}

/** Extends the touch target of a short tile. */
export function getTileHitSlop({ height }) {
  const slop = Math.max(0, (layout.touchTarget - height) / 2);
  return { top: slop, bottom: slop };
}
