import { listFieldTexts } from "./fieldTexts";

const CONTEXT_LINE_COUNT = 1;
const OMISSION_LINE = { text: "…", isChanged: false };

function splitLines(text) {
  return text ? text.split("\n") : [];
}

/** A line is changed if the other version lacks it or, when both hold the same lines, moved it. */
function markChangedLines(lines, otherLines) {
  const lineSet = new Set(lines);
  const otherLineSet = new Set(otherLines);
  const hasSameLines =
    lineSet.size === otherLineSet.size && lines.every((line) => otherLineSet.has(line));
  return lines.map((text, index) => ({
    text,
    isChanged: hasSameLines ? text !== otherLines[index] : !otherLineSet.has(text),
  }));
}

/** Keeps the changed lines and their neighbors, and replaces each other run with an ellipsis. */
function omitUnchangedLines(lines) {
  const hasChanges = lines.some((line) => line.isChanged);
  const visibleLines = [];
  lines.forEach((line, index) => {
    const startIndex = Math.max(index - CONTEXT_LINE_COUNT, 0);
    const neighbors = lines.slice(startIndex, index + CONTEXT_LINE_COUNT + 1);
    const isVisible = hasChanges ? neighbors.some((item) => item.isChanged) : startIndex === 0;
    if (isVisible) visibleLines.push(line);
    else if (visibleLines.at(-1) !== OMISSION_LINE) visibleLines.push(OMISSION_LINE);
  });
  return visibleLines;
}

/**
 * Returns the fields in which `record` differs from `otherRecord`, each
 * `{label, lines: [{text, isChanged}]}`. `otherRecord` is null if it was deleted.
 */
export function listDifferences(record, otherRecord, context) {
  const otherFields = otherRecord ? listFieldTexts(otherRecord, context) : [];
  return listFieldTexts(record, context).flatMap(({ label, text }, index) => {
    const otherText = otherFields[index]?.text ?? "";
    if (text === otherText) return [];
    const lines = markChangedLines(splitLines(text), splitLines(otherText));
    return [{ label, lines: omitUnchangedLines(lines) }];
  });
}
