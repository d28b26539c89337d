// A list is not a block type: its items are paragraphs that start with a Markdown list marker.
const LIST_MARKER_PATTERN = /^([ \t]*)(?:([-*+])|(\d{1,3})([.)])) /;

/** Returns the `marker` that starts `line`, and the `nextMarker` of its list, or null. */
export function parseListMarker(line) {
  const match = LIST_MARKER_PATTERN.exec(line);
  if (!match) return null;
  const [marker, indentation, bullet, number, delimiter] = match;
  const nextSymbol = bullet ?? `${Number(number) + 1}${delimiter}`;
  return { marker, nextMarker: `${indentation}${nextSymbol} ` };
}

/** Replaces the bullet marker of each line of `text` with a bullet character. */
export function formatBullets(text) {
  return text.replace(/^([ \t]*)[-*+] /gm, "$1• ");
}
