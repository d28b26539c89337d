const ELLIPSIS = "…";
const NO_BREAK_SPACE = "\u00a0";
// `toLocaleString` would build a formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat("en");

export function countCodePoints(text) {
  return Array.from(text).length;
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

/** Shortens `text` to at most `maxLength` code points, ending a shortened text with an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  return (
    codePoints
      .slice(0, maxLength - 1)
      .join("")
      .trimEnd() + ELLIPSIS
  );
}

export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

/** Returns, for example, "1 leaf" or "1,200 leaves". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/**
 * Joins the non-empty `parts` of a caption with a middle dot. No-break spaces keep a number with the
 * word after it, and a dot off the start of a line.
 */
export function joinCaption(parts) {
  return parts
    .filter(Boolean)
    .join(`${NO_BREAK_SPACE}· `)
    .replace(/(\d) (?=[a-z])/gi, `$1${NO_BREAK_SPACE}`);
}
