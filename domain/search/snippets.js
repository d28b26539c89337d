import { clipSpans } from "../textSpans";
import { foldText, listTokens } from "./searchText";

function matchesPhrase(tokens, startIndex, phrase) {
  return phrase.every((phraseToken, offset) => {
    const token = tokens[startIndex + offset]?.token;
    return offset === phrase.length - 1 ? token?.startsWith(phraseToken) : token === phraseToken;
  });
}

/** Splits `text` into spans `{text, isHighlighted}`, highlighting the words that `phrases` match. */
export function highlightMatches(text, phrases) {
  const tokens = phrases.length > 0 ? listTokens(text) : [];
  const spans = [];
  let offset = 0;
  tokens.forEach(({ start }, index) => {
    const phrase = phrases.find((candidate) => matchesPhrase(tokens, index, candidate));
    if (!phrase || start < offset) return;
    const { end } = tokens[index + phrase.length - 1];
    spans.push({ text: text.slice(offset, start), isHighlighted: false });
    spans.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  });
  spans.push({ text: text.slice(offset), isHighlighted: false });
  return spans.filter((span) => span.text !== "");
}

export function hasMatch(text, phrases) {
  // The substring test rejects most texts without tokenizing them.
  const foldedText = foldText(text);
  if (!phrases.some(([token]) => foldedText.includes(token))) return false;
  return highlightMatches(text, phrases).some((span) => span.isHighlighted);
}

/** Returns the highlighted spans of `text` around its first match, on one line. */
export function buildSnippet(text, phrases) {
  return clipSpans(highlightMatches(text.replace(/\s+/g, " ").trim(), phrases));
}

/** Returns the start of `text` on one line, with a dot between lines that end without punctuation. */
export function buildExcerpt(text) {
  return buildSnippet(text.trim().replace(/([^\s.!?:;,…。！？]) *\n/g, "$1 · "), []);
}
