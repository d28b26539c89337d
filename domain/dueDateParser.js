import { tzOffset } from "@date-fns/tz";
import { casual } from "chrono-node/en";

const MAX_PARSED_LENGTH = 1000;
// chrono also matches ordinary words ("more sun") and fractions ("1/2 cup").
const FALSE_MATCH_PATTERN = /^(now|sun|sat|wed|mon|\d+[/.-]\d+)$/i;
// It reads any duration ("a second", "1970s") as an offset from now, but only these phrases mean one.
const OFFSET_PATTERN = /^(in|within|next)\b|\bfrom now$/i;
const PREPOSITION_PATTERN = /\b(due\s+)?(by|on|at|before|until|due)\s+$/i;
const WEEKDAY_PATTERN = /^(mon|tues|wednes|thurs|fri|satur|sun)day$/i;
const LAST_IMPLIED_AFTERNOON_HOUR = 6;

/** Reads "at 5" as 17:00. A leading zero, "am" or "morning" keeps it at 05:00. */
function applyAfternoonHours(context, matches) {
  if (/\bmorning\b/i.test(context.text)) return matches;
  for (const { start, text } of matches) {
    const hour = start.get("hour");
    const isAmbiguous =
      start.isCertain("hour") && !start.isCertain("meridiem") && !text.includes(`0${hour}:`);
    if (isAmbiguous && hour >= 1 && hour <= LAST_IMPLIED_AFTERNOON_HOUR)
      start.assign("hour", hour + 12);
  }
  return matches;
}

const dateParser = casual.clone();
// It runs first, because a later refiner moves a time that has passed to the next day.
dateParser.refiners.unshift({ refine: applyAfternoonHours });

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

/** Tells whether `text` needs the phrase, as in "Monday's slides" and "Black Friday ideas". */
function isPartOfSentence(text, { index, text: matchedText, end }) {
  const prefix = text.slice(0, index);
  const suffix = text.slice(index + matchedText.length);
  if (end || /^['’]s\b/.test(suffix) || /\b(every|each)\s+$/i.test(prefix)) return true;
  const isBetweenWords = /\w $/.test(prefix) && /^ \w/.test(suffix);
  return isBetweenWords && WEEKDAY_PATTERN.test(matchedText) && !PREPOSITION_PATTERN.test(prefix);
}

function removeMatch(text, { index, text: matchedText }) {
  const prefix = text.slice(0, index).replace(PREPOSITION_PATTERN, "").trimEnd();
  const suffix = text.slice(index + matchedText.length);
  return (prefix + suffix).replace(/^[\s,:;]+/, "").trimEnd();
}

/**
 * Finds the first English date phrase in `text`, such as "by Friday" or "tomorrow 9am", relative to
 * the instant `now`. `remainingText` is `text` without the phrase, if it reads well without it,
 * and can be empty.
 *
 * @returns {{dueDate: string, dueTime: string | null, matchedText: string, remainingText: string} | null}
 */
export function parseDueDate(text, { now, timeZone }) {
  const instant = new Date(now);
  const reference = { instant, timezone: tzOffset(timeZone, instant) };
  const match = dateParser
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
    remainingText: isPartOfSentence(text, match) ? text.trim() : removeMatch(text, match),
  };
}
