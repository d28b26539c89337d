import { truncateText } from "./text";

const DEFAULT_LEAD_LENGTH = 36;
const MAX_CLIPPED_LENGTH = 220;

export function joinSpanText(spans) {
  return spans.map((span) => span.text).join("");
}

function truncateStart(text, maxLength) {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const ending = codePoints.slice(-maxLength).join("");
  return `…${ending.replace(/^\S*\s+(?=\S)/, "")}`;
}

/** Shortens spans `{text, isHighlighted}` so that the first highlighted one is near the start. */
export function clipSpans(spans, leadLength = DEFAULT_LEAD_LENGTH) {
  const firstIndex = Math.max(
    spans.findIndex((span) => span.isHighlighted),
    0,
  );
  const leadText = truncateStart(joinSpanText(spans.slice(0, firstIndex)), leadLength);
  const clippedSpans = [{ text: leadText, isHighlighted: false }];
  let remainingLength = MAX_CLIPPED_LENGTH - leadText.length;
  for (const { text, isHighlighted } of spans.slice(firstIndex)) {
    if (remainingLength <= 0) break;
    clippedSpans.push({ text: truncateText(text, remainingLength), isHighlighted });
    remainingLength -= text.length;
  }
  return clippedSpans.filter((span) => span.text !== "");
}
