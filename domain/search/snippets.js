import { clipSpans } from "../textSpans";
import { containsPhrase, listTokens } from "./searchText";

// A long text is searched a section at a time, so that the work ends at its first match.
const SECTION_PATTERN = /[^]{1,2000}\S{0,40}/gu;

function matchesPhrase(tokens, startIndex, phrase) {
  return phrase.tokens.every((phraseToken, offset) => {
    const token = tokens[startIndex + offset]?.token;
    const isPrefix = phrase.isPrefix && offset === phrase.tokens.length - 1;
    return isPrefix ? token?.startsWith(phraseToken) : token === phraseToken;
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
    const { end } = tokens[index + phrase.tokens.length - 1];
    spans.push({ text: text.slice(offset, start), isHighlighted: false });
    spans.push({ text: text.slice(start, end), isHighlighted: true });
    offset = end;
  });
  spans.push({ text: text.slice(offset), isHighlighted: false });
  return spans.filter((span) => span.text !== "");
}

function findMatchingSection(text, phrases) {
  return text.match(SECTION_PATTERN)?.find((section) => containsPhrase(section, phrases));
}

export function hasMatch(text, phrases) {
  return findMatchingSection(text, phrases) !== undefined;
}

/** Returns the highlighted spans of `text` around its first match, on one line. */
export function buildSnippet(text, phrases) {
  const line = text.replace(/\s+/g, " ").trim();
  const [firstSection = "", nextSection] = line.match(SECTION_PATTERN) ?? [];
  const section = (nextSection && findMatchingSection(line, phrases)) ?? firstSection;
  return clipSpans(highlightMatches(section, phrases));
}

/** Returns the start of `text` on one line, with a dot between lines that end without punctuation. */
export function buildExcerpt(text) {
  const lines = text.replace(/^[ \t]*• /gm, "").trim();
  return buildSnippet(lines.replace(/([^\s.!?:;,…。！？]) *\n/g, "$1 · "), []);
}
