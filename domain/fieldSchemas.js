import { mapValues } from "es-toolkit/object/mapValues";
import { z } from "zod/v3";

import { INVALID_LINK_MESSAGE } from "../constants/messages";
import { countCodePoints, formatCount } from "./text";
import { normalizeUrl } from "./urls";

// With the `u` flag, the surrogate range matches only a surrogate that has no partner.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// The server enforces the same ranges.
const MIN_INSTANT = "1000-01-01T00:00:00.000Z";
const MAX_INSTANT = "9999-12-31T00:00:00.000Z";
const MIN_DATE = "0001-01-01";
const MAX_JSON_DEPTH = 32;
const DATE_RANGE_MESSAGE = "That date is too far away.";

function isStorableJson(value, depth = 0) {
  if (depth > MAX_JSON_DEPTH) return false;
  if (typeof value === "string") return value.search(UNSTORABLE_CHARACTERS) === -1;
  if (typeof value === "number") return Number.isFinite(value);
  if (value === null || typeof value !== "object") return true;
  return Object.entries(value)
    .flat()
    .every((item) => isStorableJson(item, depth + 1));
}

/** PostgreSQL cannot store NUL or a lone surrogate, and a user can neither see nor fix one. */
function replaceUnstorableCharacters(value) {
  return typeof value === "string" ? value.replace(UNSTORABLE_CHARACTERS, "\uFFFD") : value;
}

export const text = z.string().transform(replaceUnstorableCharacters);
export const trimmedText = z.string().trim().transform(replaceUnstorableCharacters);

export const id = z.string().uuid().toLowerCase();
export const int32 = z
  .number()
  .int()
  .min(-(2 ** 31))
  .max(2 ** 31 - 1);
export const instant = z
  .string()
  .datetime({ precision: 3 })
  .refine((value) => value >= MIN_INSTANT && value <= MAX_INSTANT, DATE_RANGE_MESSAGE);
export const localDate = z
  .string()
  .date()
  .refine((value) => value >= MIN_DATE, DATE_RANGE_MESSAGE);
export const localTime = z.string().time().length("HH:mm".length);
export const mediaPath = z
  .string()
  .regex(/^media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[a-z0-9]{1,8}$/);
export const openableUrl = z
  .string()
  .refine(normalizeUrl, INVALID_LINK_MESSAGE)
  .transform(normalizeUrl);
export const weekdays = z.array(z.number().int().min(0).max(6)).max(7);
export const flag = z.boolean().default(false);
export const jsonObject = z
  .record(z.string(), z.unknown())
  .refine((value) => isStorableJson(value));

export function allowNull(schema) {
  return schema.nullable().default(null);
}

export function defineList(itemSchema) {
  return z.array(itemSchema).default(() => []);
}

/**
 * A list of objects whose strings are cleaned as `text` is. It has one transform for all items,
 * because each zod transform retains its parse context until a full garbage collection.
 */
export function defineObjectList(shape) {
  return defineList(z.object(shape)).transform((items) =>
    items.map((item) => mapValues(item, replaceUnstorableCharacters)),
  );
}

export function formatExcessLength(excessLength) {
  return `${formatCount(excessLength, "character")} over`;
}

/** Limits `textSchema` to `maxLength` code points. */
export function limitLength(textSchema, maxLength) {
  return textSchema.refine(
    (value) => countCodePoints(value) <= maxLength,
    (value) => ({ message: formatExcessLength(countCodePoints(value) - maxLength) }),
  );
}

/** A trimmed text of 1 to `maxLength` code points. */
export function defineRequiredText(maxLength, blankMessage) {
  return limitLength(
    trimmedText.refine((value) => value !== "", blankMessage),
    maxLength,
  );
}
