import * as fc from "fast-check";

import { parseRichText, toPlainText } from "../../domain/notes/richText";
import { getTitleKey, noteTitleSchema, sanitizeTitle } from "../../domain/notes/titles";
import { parseWikiLinks } from "../../domain/notes/wikiLinks";
import { markupText, PROPERTY_OPTIONS } from "../../test/markupText";

test.each([
  ["[[Soil]] and [[ Kale ]]", ["Soil", "Kale"]],
  ["[[v2] guide](https://example.org) and [[Soil]]", ["Soil"]],
  ["[[Soil|the mix]] [[Soil\\|in a table]] ![[Soil]]", ["Soil", "Soil", "Soil"]],
  ["[[Plan [v2]]] and [see [[Soil]]]", ["Plan [v2]", "Soil"]],
  ["[[]] [[ |label]] [[open", []],
  ["`[[Code]]` \\[[Escaped]]", []],
  ["[[A]]\n~~~\n[[Code]]\n~~~\n[[B]]\n```\n[[Unclosed fence]]", ["A", "B"]],
])("the links of %j are %j", (text, expectedTargets) => {
  expect(parseWikiLinks(text).map((link) => link.target)).toEqual(expectedTargets);
});

test.each([
  ["**a**", { text: "a", isBold: true }],
  ["_a_", { text: "a", isItalic: true }],
  ["~~a~~", { text: "a", isStruck: true }],
  ["\\#", { text: "#" }],
  ["jo@example.org", { url: "mailto:jo@example.org" }],
  ["`**a**`", { text: "**a**", isCode: true }],
  ["```js\na\n```", { text: "a", isCode: true }],
  ["[a](https://example.org)", { text: "a", url: "https://example.org" }],
  ["https://example.org/a_b_c", { url: "https://example.org/a_b_c" }],
  ["[[Soil|the mix]]", { text: "the mix", link: { toNoteId: null, title: "Soil" } }],
  ["[[C# notes]]", { link: { title: "C# notes" } }],
  ["<b>a</b> &amp;", { text: "<b>a</b> &amp;" }],
])("%j renders as %j", (text, expectedSpan) => {
  expect(parseRichText(text, new Map())).toMatchObject([expectedSpan]);
});

test.each([
  [" Compost ", "compost"],
  ["Caf\u00e9", "CAFE\u0301"],
  ["Straße", "STRASSE"],
])("%j and %j are one title", (title, otherTitle) => {
  expect(getTitleKey(title)).toBe(getTitleKey(otherTitle));
});

test("for any text, each parsed link's offsets hold its target", () => {
  const property = fc.property(markupText, (text) =>
    parseWikiLinks(text).every(
      (link) => text.slice(link.targetStart, link.targetEnd).trim() === link.target,
    ),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("no text makes rendering throw", () => {
  const property = fc.property(markupText, (text) => {
    expect(() => toPlainText(text)).not.toThrow();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("any text is sanitized to a valid title", () => {
  const property = fc.property(
    markupText,
    (text) => noteTitleSchema.safeParse(sanitizeTitle(text)).success,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
