import { tzOffset } from "@date-fns/tz";
import { casual } from "chrono-node/en";

const MAX_PARSED_LENGTH = 1000;
// chrono also matches ordinary words ("more sun") and fractions ("1/2 cup").
const FALSE_MATCH_PATTERN = /^(now|sun|sat|wed|mon|\d+[/.-]\d+)$/i;
// It reads any duration ("a second", "1970s") as an offset from now, but only these phrases mean one.
const OFFSET_PATTERN = /^(in|within|next)\b|\bfrom now$/i;
const PREPOSITION_PATTERN = /\b(due\s+)?(by|on|at|before|until|due)\s+$/i;

function padNumber(value, length = 2) {
  return String(value).padStart(length, "0");
}

function isDueDateMatch(text, match) {
  const { start } = match;
  if (!["day", "weekday", "hour"].some((component) => start.isCertain(component))) return false;
  if (match.tags().has("result/relativeDate")) return OFFSET_PATTERN.test(match.text);
  const hasPreposition = PREPOSITION_PATTERN.test(text.slice(0, match.index));
  return (hasPreposition && start.isCertain("weekday")) || !FALSE_MATCH_PATTERN.test(match.text);
}

function removeMatch(text, { index, text: matchedText }) {
  const prefix = text.slice(0, index).replace(PREPOSITION_PATTERN, "").trimEnd();
  const suffix = text.slice(index + matchedText.length);
  return (prefix + suffix).replace(/^[\s,:;]+/, "").trimEnd();
}

/**
 * Finds the first English date phrase in `text`, such as "by Friday" or "tomorrow 9am", relative to
 * the instant `now`. `remainingText` is `text` without the phrase, and can be empty.
 *
 * @returns {{dueDate: string, dueTime: string | null, matchedText: string, remainingText: string} | null}
 */
export function parseDueDate(text, { now, timeZone }) {
  const instant = new Date(now);
  const reference = { instant, timezone: tzOffset(timeZone, instant) };
  const match = casual
    .parse(text.slice(0, MAX_PARSED_LENGTH), reference, { forwardDate: true })
    .find((result) => isDueDateMatch(text, result));
  if (!match) return null;

  const [year, month, day, hour, minute] = ["year", "month", "day", "hour", "minute"].map(
    (component) => match.start.get(component),
  );
  return {
    dueDate: `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`,
    dueTime: match.start.isCertain("hour") ? `${padNumber(hour)}:${padNumber(minute)}` : null,
    matchedText: match.text,
    remainingText: removeMatch(text, match),
  };
}
