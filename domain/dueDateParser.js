import { tzOffset } from "@date-fns/tz";
import { casual } from "chrono-node/en";

const MAX_PARSED_LENGTH = 1000;
// chrono also matches ordinary words ("more sun"), durations ("for 2 hours") and fractions ("1/2 cup").
const FALSE_MATCH_PATTERN = /^(now|sun|sat|wed|mon|for .+|\d+[/.-]\d+)$/i;
const PREPOSITION_PATTERN = /\b(due\s+)?(by|on|at|before|until|due)\s+$/i;

function padNumber(value, length = 2) {
  return String(value).padStart(length, "0");
}

function isDueDateMatch(text, { start, index, text: matchedText }) {
  const isSpecific = ["day", "weekday", "hour"].some((component) => start.isCertain(component));
  const isWeekdayAfterPreposition =
    start.isCertain("weekday") && PREPOSITION_PATTERN.test(text.slice(0, index));
  return isSpecific && (isWeekdayAfterPreposition || !FALSE_MATCH_PATTERN.test(matchedText));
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
