import * as z from "zod";

import { countCodePoints, formatCount } from "./text";

// With the `u` flag, the surrogate range matches only a surrogate that has no partner.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** PostgreSQL cannot store NUL or a lone surrogate, and a user can neither see nor fix one. */
export const text = z.string().overwrite((value) => value.replace(UNSTORABLE_CHARACTERS, "\uFFFD"));

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ precision: 3 });
export const localDate = z.iso.date();
export const localTime = z.iso.time({ precision: -1 });
export const mediaPath = z
  .string()
  .regex(/^media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.[a-z0-9]{1,8}$/);
export const weekdays = z.array(z.int().min(0).max(6)).max(7);
export const flag = z.boolean().default(false);
export const jsonObject = z.record(z.string(), z.unknown());

export function allowNull(schema) {
  return schema.nullable().default(null);
}

export function defineList(itemSchema) {
  return z.array(itemSchema).default(() => []);
}

export function formatExcessLength(excessLength) {
  return `${formatCount(excessLength, "character")} over`;
}

/** A trimmed text of 1 to `maxLength` code points. */
export function defineRequiredText(maxLength, blankMessage) {
  return text
    .trim()
    .min(1, blankMessage)
    .refine((value) => countCodePoints(value) <= maxLength, {
      error: ({ input }) => formatExcessLength(countCodePoints(input) - maxLength),
    });
}
