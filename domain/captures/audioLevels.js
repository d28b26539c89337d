import { clamp } from "es-toolkit/math/clamp";
import { mean } from "es-toolkit/math/mean";
import { round } from "es-toolkit/math/round";

const SILENCE_DECIBELS = -55;

/** Maps a meter reading in dBFS to a level from 0 to 1. */
export function toAudioLevel(decibels = SILENCE_DECIBELS) {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

/** Averages or repeats `levels` to exactly `levelCount` values. */
export function resampleLevels(levels, levelCount) {
  if (levels.length === 0) return Array(levelCount).fill(0);
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / levelCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / levelCount);
    return round(mean(levels.slice(startIndex, Math.max(endIndex, startIndex + 1))), 2);
  });
}
