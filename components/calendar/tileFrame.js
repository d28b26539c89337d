export const TILE_GAP = 2;
export const COMPACT_TILE_RADIUS = 5;

const MIN_CAPTION_WIDTH = 84;

/** A compact tile has room only for a small title. */
export function isCompactFrame(frame) {
  return frame.width < MIN_CAPTION_WIDTH;
}

/** Returns the position and size, in points, of `area` in the column `dayIndex` of `grid`. */
export function getAreaFrame({ top, bottom, left, width }, dayIndex, { dayWidth, minuteHeight }) {
  return {
    position: "absolute",
    left: (dayIndex + left) * dayWidth,
    top: top * minuteHeight,
    width: width * dayWidth,
    height: (bottom - top) * minuteHeight,
  };
}

/** Like `getAreaFrame`, less the gap between tiles. */
export function getTileFrame(area, dayIndex, grid) {
  const { left, top, width, height } = getAreaFrame(area, dayIndex, grid);
  return {
    position: "absolute",
    left: left + TILE_GAP,
    top: top + TILE_GAP / 2,
    width: Math.max(1, width - TILE_GAP),
    height: Math.max(1, height - TILE_GAP),
  };
}
