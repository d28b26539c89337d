import { tzOffset } from "@date-fns/tz";
import { casual } from "chrono-node/en";

import { addLocalDays, toLocalDate } from "./dates";
import { toDueFields } from "./taskDue";

const MAX_PARSED_LENGTH = 1000;
// chrono also matches ordinary words ("more sun") and fractions ("1/2 cup").
const FALSE_MATCH_PATTERN = /^(now|sun|sat|wed|mon|\d+[/.-]\d+)$/i;
// It reads any duration ("a second", "1970s") as an offset from now, but only these phrases mean one.
const OFFSET_PATTERN = /^(in|within|next)\b|\bfrom now$/i;
const PREPOSITION_PATTERN = /\b(due\s+)?(by|on|at|before|until|due)\s+$/i;
const WEEKDAY_PATTERN = /^(mon|tues|wednes|thurs|fri|satur|sun)day$/i;
const LAST_IMPLIED_AFTERNOON_HOUR = 6;
const BARE_TIME_PATTERN = /^[1-9]\d?:\d\d(-\d+)?$/;
const ROUND_MINUTE_STEP = 5;
// A task repeats on one weekday, so "every Monday and Thursday" does not match.
const WEEKDAY_REPEAT_PATTERN =
  /\b(?:every|each) ((?:mon|tues|wednes|thurs|fri|satur|sun)day)\b(?!['’]|\W+(?:(?:and|or|to|through) )?\w+day\b)/i;
const MONTH_DAY = String.raw`the ([1-9]|[12]\d|3[01])(?:st|nd|rd|th)\b(?! \w+day\b)`;
const MONTH_DAY_REPEAT_PATTERN = new RegExp(
  String.raw`\b(?:every|each) month on ${MONTH_DAY}|\b${MONTH_DAY} (?:of )?(?:every|each) month\b`,
  "i",
);
// This matches neither "make every day count" nor "the end of each week".
const INTERVAL_REPEAT_PATTERN =
  /\b(?<!\bof )(?:every|each) (day|week|month)(?=$|[.,:!\n]| (?:at|on) | \d)/i;
const INTERVAL_REPEATS = { day: "daily", week: "weekly", month: "monthly" };

/** Drops "3:16" in "John 3:16". A bare time must be round, or follow a preposition or a date. */
function removeUnlikelyTimes(context, matches) {
  return matches.filter(({ index, start, text }, matchIndex) => {
    if (!BARE_TIME_PATTERN.test(text) || start.get("minute") % ROUND_MINUTE_STEP === 0) return true;
    const prefix = context.text.slice(0, index);
    const followsDate = matchIndex > 0 && prefix.trimEnd().endsWith(matches[matchIndex - 1].text);
    return followsDate || PREPOSITION_PATTERN.test(prefix);
  });
}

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
// These run first: later refiners merge a time with a date, and move a past time to the next day.
dateParser.refiners.unshift({ refine: removeUnlikelyTimes }, { refine: applyAfternoonHours });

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
  if (end || /^['’]s\b/.test(suffix) || /\b(every( other)?|each)\s+$/i.test(prefix)) return true;
  const isBetweenWords = /\w $/.test(prefix) && /^ \w/.test(suffix);
  return isBetweenWords && WEEKDAY_PATTERN.test(matchedText) && !PREPOSITION_PATTERN.test(prefix);
}

function removeMatch(text, { index, text: matchedText }) {
  const prefix = text.slice(0, index).replace(PREPOSITION_PATTERN, "").trimEnd();
  const suffix = text.slice(index + matchedText.length);
  return (prefix + suffix).replace(/^[\s,:;]+/, "").trimEnd();
}

/** Reads the first date phrase that ends after `startIndex`. */
function parseDatePhrase(text, { now, timeZone, startIndex = 0 }) {
  const instant = new Date(now);
  const reference = { instant, timezone: tzOffset(timeZone, instant) };
  const match = dateParser
    .parse(text.slice(0, MAX_PARSED_LENGTH), reference, { forwardDate: true })
    .filter((result) => result.index + result.text.length > startIndex)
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

/** Returns the first date from `startDate` on whose day of the month is `monthDay`, from 1 to 31. */
function findNextMonthDay(startDate, monthDay) {
  let date = startDate;
  while (!date.endsWith(padNumber(monthDay))) date = addLocalDays(date, 1);
  return date;
}

/**
 * `dateText` is `text` with only what the phrase says about the first date. If the phrase names a
 * day, that day is at `startIndex`.
 */
function parseRepeatPhrase(text, today) {
  const weekdayMatch = WEEKDAY_REPEAT_PATTERN.exec(text);
  if (weekdayMatch) {
    const [phrase, weekday] = weekdayMatch;
    const dateText = text.replace(phrase, `on ${weekday}`);
    return { phrase, repeat: "weekly", dateText, startIndex: weekdayMatch.index };
  }
  const monthDayMatch = MONTH_DAY_REPEAT_PATTERN.exec(text);
  if (monthDayMatch) {
    const [phrase, trailingDay, leadingDay] = monthDayMatch;
    const dateText = text.replace(phrase, findNextMonthDay(today, trailingDay ?? leadingDay));
    return { phrase, repeat: "monthly", dateText, startIndex: monthDayMatch.index };
  }
  const intervalMatch = INTERVAL_REPEAT_PATTERN.exec(text);
  if (!intervalMatch) return null;
  const [phrase, interval] = intervalMatch;
  const dateText = removeMatch(text, { index: intervalMatch.index, text: phrase });
  return { phrase, repeat: INTERVAL_REPEATS[interval.toLowerCase()], dateText };
}

/**
 * Finds the first English date phrase in `text`, such as "by Friday", "tomorrow 9am" or "every
 * Monday", relative to the instant `now`. `remainingText` is `text` without the phrase, if it reads
 * well without it, and can be empty.
 *
 * @returns {{dueDate: string, dueTime: string | null, repeat: string, matchedText: string, remainingText: string} | null}
 */
export function parseDueDate(text, { now, timeZone }) {
  // The first parse compiles all of chrono's patterns, which would delay opening an empty form.
  if (text === "") return null;
  const today = toLocalDate(now, timeZone);
  const {
    phrase,
    repeat = "none",
    dateText = text,
    startIndex,
  } = parseRepeatPhrase(text, today) ?? {};
  const due = parseDatePhrase(dateText, { now, timeZone, startIndex });
  if (!phrase) return due && { ...due, repeat };

  const dueToday = { dueDate: today, dueTime: null, remainingText: dateText };
  return { ...(due ?? dueToday), repeat, matchedText: phrase };
}

/** Returns the task fields that `text` states, or null unless it has a date and a title. */
export function parseDatedTask(text, { now, timeZone }) {
  const match = parseDueDate(text, { now, timeZone });
  if (!match?.remainingText) return null;
  const fields = { title: match.remainingText, ...toDueFields(match, timeZone) };
  return match.repeat === "none" ? fields : { ...fields, repeat: match.repeat };
}
