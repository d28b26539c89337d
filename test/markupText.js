import * as fc from "fast-check";

export const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 };

const MARKDOWN_FRAGMENTS = [
  "[[",
  "]]",
  "[[Soil]]",
  "```",
  "~~~",
  "https://a.b/",
  ..."[]|\\`*_#!()<> \n\r",
];
const QUERY_FRAGMENTS = [" AND ", " NOT ", "NEAR(", "title:", "花", "\0", "\uD83C", ...`"'^+-{}＂`];

/** A fast-check arbitrary of text that is dense in Markdown and FTS5 syntax. */
export const markupText = fc.string({
  maxLength: 30,
  size: "max",
  unit: fc.oneof(
    fc.constantFrom(...MARKDOWN_FRAGMENTS),
    fc.constantFrom(...QUERY_FRAGMENTS),
    fc.string({ unit: "binary", maxLength: 2 }),
  ),
});
