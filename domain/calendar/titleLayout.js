// Fits upright titles into columns that are only one word wide.
import { sortBy } from "es-toolkit/array/sortBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { findNearestSegment, groupOverlapping } from "./dayLayout";

const MIN_LANE_WIDTH = 40;
const LINE_MINUTES = 15;
const TITLE_MINUTES = 2 * LINE_MINUTES;
const ELLIPSIS = "…";
// A line can end after a hyphen, and between any two Chinese or Japanese characters or emoji.
const WORD_PATTERN = /[!-,.-~\u00a1-\u052f]+/g;
// Advance widths of Inter Medium, in em.
const CHARACTER_WIDTHS = [
  { characters: "ijl", width: 0.25 },
  { characters: "tI!,.:'", width: 0.34 },
  { characters: "fr", width: 0.39 },
  { characters: "s1", width: 0.54 },
  { characters: "akvxzL", width: 0.57 },
  { characters: "cehnouyEFJ", width: 0.6 },
  { characters: "bdgpq", width: 0.62 },
  { characters: "023456789BPRSTZ", width: 0.66 },
  { characters: "w", width: 0.83 },
  { characters: `mM${ELLIPSIS}`, width: 0.9 },
  { characters: "W", width: 1 },
];
const DEFAULT_CHARACTER_WIDTH = 0.77;

function estimateTextWidth(text, { fontSize, letterSpacing }) {
  return sumBy(Array.from(text), (character) => {
    const entry = CHARACTER_WIDTHS.find(({ characters }) => characters.includes(character));
    return (entry?.width ?? DEFAULT_CHARACTER_WIDTH) * fontSize + letterSpacing;
  });
}

/** Ends each word that is wider than `maxWidth` with an ellipsis, so no word breaks across lines. */
export function shortenWords(title, maxWidth, font) {
  const fitsLine = (text) => estimateTextWidth(text, font) <= maxWidth;
  return title.replace(WORD_PATTERN, (word) => {
    if (fitsLine(word)) return word;
    let length = 1;
    while (fitsLine(word.slice(0, length + 1) + ELLIPSIS)) length += 1;
    return word.slice(0, length) + ELLIPSIS;
  });
}

/** Tells whether a lane of overlapping `segments` is too narrow for a word. */
export function hasNarrowLane(segments, dayWidth) {
  return segments.some(({ width }) => width * dayWidth < MIN_LANE_WIDTH);
}

/**
 * Stacks the titles of overlapping `segments`, each within its own time, and returns them as
 * `{item, top, bottom, hiddenCount}`. `hiddenCount` counts the later segments that get no title.
 */
export function layOutTitles(segments) {
  const titles = [];
  let freeMinute = 0;
  for (const { item, top, bottom } of sortBy(segments, ["top", "bottom"])) {
    const titleTop = Math.max(top, freeMinute);
    if (bottom - titleTop < LINE_MINUTES) {
      titles.filter((title) => title.bottom - title.top >= TITLE_MINUTES).at(-1).hiddenCount += 1;
      continue;
    }
    titles.push({ item, top: titleTop, bottom, hiddenCount: 0 });
    freeMinute = Math.min(titleTop + TITLE_MINUTES, bottom);
  }
  return titles.map((title, index) => ({
    ...title,
    bottom: Math.min(title.bottom, titles[index + 1]?.top ?? Infinity),
  }));
}

/** Returns the block at or nearest to a press. Where titles are stacked, they stand for the blocks. */
export function findPressedSegment(segments, { minute, widthRatio, dayWidth }) {
  const pressedTitle = groupOverlapping(segments)
    .filter((group) => hasNarrowLane(group, dayWidth))
    .flatMap(layOutTitles)
    .find(({ top, bottom }) => top <= minute && minute < bottom);
  const blockSegments = segments.filter(({ item }) => item.block);
  return (
    blockSegments.find(({ item }) => item === pressedTitle?.item) ??
    findNearestSegment(blockSegments, minute, widthRatio)
  );
}
