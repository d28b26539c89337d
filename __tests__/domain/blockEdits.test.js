import * as fc from "fast-check";

import { applyTextChange, mergeBlocks, splitBlock } from "../../domain/notes/blockEdits";
import { createBlock } from "../../domain/notes/blocks";
import { completeLink, findTappedOffset, toggleMarker } from "../../domain/notes/inlineEdits";
import { markupText, PROPERTY_OPTIONS } from "../../test/markupText";

function describeChange(fields, text) {
  return applyTextChange(createBlock(fields), text).blocks.map(
    (block) => `${block.type}:${block.text}`,
  );
}

test.each([
  ["# Beds", "heading:Beds"],
  ["> Beds", "quote:Beds"],
  ["[] Beds", "checklist:Beds"],
  ["#Beds", "paragraph:#Beds"],
])("typing the marker of %j gives %s", (text, expectedBlock) => {
  expect(describeChange({ text: "Beds" }, text)).toEqual([expectedBlock]);
});

test.each([
  [{ text: "ab" }, "a\nb", ["paragraph:a", "paragraph:b"]],
  [{ text: "teh" }, "the\n", ["paragraph:the", "paragraph:"]],
  [{ type: "heading", text: "a" }, "a\n", ["heading:a", "paragraph:"]],
  [{ type: "heading", text: "a" }, "\na", ["paragraph:", "heading:a"]],
  [{ type: "checklist", text: "a" }, "a\n", ["checklist:a", "checklist:"]],
  [{ type: "checklist", text: "" }, "\n", ["paragraph:"]],
  [{ type: "image", text: "" }, "\n", ["image:", "paragraph:"]],
  [{ text: "```\na" }, "```\na\n", ["paragraph:```\na\n"]],
  [{ text: "```\na\n```" }, "```\na\n```\n", ["paragraph:```\na\n```", "paragraph:"]],
])("Enter in %j", (fields, text, expectedBlocks) => {
  expect(describeChange(fields, text)).toEqual(expectedBlocks);
});

test.each([
  ["- a", "- "],
  ["  * a", "  * "],
  ["9. a", "10. "],
])("Enter after the list item %j starts the item %j", (text, expectedText) => {
  expect(describeChange({ text }, `${text}\n`)).toEqual([
    `paragraph:${text}`,
    `paragraph:${expectedText}`,
  ]);
});

test("Enter in an empty list item ends the list", () => {
  expect(describeChange({ text: "- " }, "- \n")).toEqual(["paragraph:"]);
});

test("Enter at the end of an inner line leaves the caret on an empty line", () => {
  const edit = applyTextChange(createBlock({ text: "a\nb" }), "a\n\nb", 1);

  expect(edit).toMatchObject({ blocks: [{ text: "a" }, { text: "\nb" }], caret: 0 });
});

test.each([
  ["**a**", 2, "***a***"],
  ["***a***", 3, "**a**"],
])("toggling italic in %j keeps the bold marker", (text, start, expectedText) => {
  expect(toggleMarker(text, { start, end: start + 1 }, "*").text).toBe(expectedText);
});

test("pasted Markdown becomes blocks between the text around the caret", () => {
  const blocks = describeChange({ text: "()" }, "(a\r\n## b\r\n\r\n- [ ] c)");

  expect(blocks).toEqual(["paragraph:(a", "heading:b", "checklist:c)"]);
});

test("typing in a block of several lines does not split it", () => {
  expect(describeChange({ text: "- a\n- b" }, "- a\n- bc")).toEqual(["paragraph:- a\n- bc"]);
});

test("a split followed by a merge returns the same text", () => {
  const property = fc.property(markupText, fc.nat(), (text, number) => {
    const { blocks } = splitBlock(createBlock({ text }), number % (text.length + 1));
    expect(mergeBlocks(...blocks).blocks[0].text).toBe(text);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["a big bed", { start: 2, end: 6 }, "a **big** bed"],
  ["a **big** bed", { start: 4, end: 7 }, "a big bed"],
  ["a ", { start: 2, end: 2 }, "a ****"],
])("Bold on %j with the selection %j gives %j", (text, selection, expectedText) => {
  expect(toggleMarker(text, selection, "**").text).toBe(expectedText);
});

test.each([
  ["[[So and [[Kale]]", "[[Soil]] and [[Kale]]"],
  ["[[Sox|the mix]] here", "[[Soil|the mix]] here"],
])("completing the link in %j gives %j", (text, expectedText) => {
  expect(completeLink(text, 4, "Soil").text).toBe(expectedText);
});

test("a tap on a rendered word gives the offset after it in the Markdown", () => {
  const lines = [
    { text: "Sow beans ", x: 0, y: 0, width: 100, height: 24 },
    { text: "in spring", x: 0, y: 24, width: 90, height: 24 },
  ];

  expect(findTappedOffset("**Sow** beans in spring", lines, { x: 5, y: 30 })).toBe(16);
});
