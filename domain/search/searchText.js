// Indexed text and queries are normalized alike, so that they meet in FTS5's tokenizer.
const MAX_QUERY_LENGTH = 200;
const SHORT_WORD_PATTERN = /^[a-z]{1,2}$/;
const NON_ASCII_PATTERN = /[^\0-\x7F]+/g;
// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and variation selectors.
const IGNORED_MARK_PATTERN = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u0652\uFE00-\uFE0F]/g;
// NFKD splits this Thai vowel in two, and NFC does not join it again.
const SPLIT_SARA_AM_PATTERN = /\u0E4D\u0E32/g;
const BASE_LETTERS = { đ: "d", ł: "l", ø: "o", ß: "ss", æ: "ae", œ: "oe", ı: "i", ς: "σ" };
const MAPPED_LETTER_PATTERN = /[đłøßæœıς]/g;
// Thai, Lao, Burmese, Khmer, kana and Han put no space between words, so each character is a token.
const UNSPACED_CHARACTER =
  "[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3040-\\u30FF\\u3400-\\u9FFF]|[\\uD840-\\uD8BF][\\uDC00-\\uDFFF]";
const UNSPACED_CHARACTER_PATTERN = new RegExp(`(${UNSPACED_CHARACTER})`, "g");
const WORD_PATTERN = /[\p{L}\p{N}\p{M}\p{Co}]+/gu;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}\p{Co}]+/gu;

function foldNonAsciiText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, "")
    .replace(SPLIT_SARA_AM_PATTERN, "\u0E33")
    .replace(MAPPED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .normalize("NFC");
}

/** Removes case and accents. */
export function foldText(text) {
  return text.replace(NON_ASCII_PATTERN, foldNonAsciiText).toLowerCase();
}

/** FTS5 handles ASCII itself. Its Unicode tables are old, and take a recent emoji for a letter. */
export function toIndexText(text) {
  return text.replace(NON_ASCII_PATTERN, (nonAsciiText) =>
    foldNonAsciiText(nonAsciiText)
      .replace(SEPARATOR_PATTERN, " ")
      .replace(UNSPACED_CHARACTER_PATTERN, " $1 "),
  );
}

/** Tells whether one of `phrases` matches `text`, without building an object for each token. */
export function containsPhrase(text, phrases) {
  const indexText = toIndexText(text).toLowerCase();
  // Most texts fail this test, which is faster than finding their separators.
  if (!phrases.some(({ tokens }) => indexText.includes(tokens[0]))) return false;
  const tokenText = ` ${indexText} `.replace(SEPARATOR_PATTERN, " ");
  return phrases.some(({ tokens, isPrefix }) =>
    tokenText.includes(` ${tokens.join(" ")}${isPrefix ? "" : " "}`),
  );
}

/** Returns `{token, start, end}` for each token of `text`. `token` is folded. */
export function listTokens(text) {
  const tokens = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    let start = match.index;
    for (const part of match[0].split(UNSPACED_CHARACTER_PATTERN)) {
      const token = foldText(part);
      if (token !== "") tokens.push({ token, start, end: start + part.length });
      start += part.length;
    }
  }
  return tokens;
}

/**
 * Returns a phrase `{tokens, isPrefix}` for each word of `searchText`. A short word such as "a" is
 * a prefix only while it is the last one.
 */
export function parseSearchPhrases(searchText) {
  return foldText(searchText.slice(0, MAX_QUERY_LENGTH))
    .split(/\s+/)
    .map((word) => listTokens(word).map(({ token }) => token))
    .filter((tokens) => tokens.length > 0)
    .map((tokens, index, words) => ({
      tokens,
      isPrefix: index === words.length - 1 || !SHORT_WORD_PATTERN.test(tokens.at(-1)),
    }));
}

/** Returns an FTS5 query for all `phrases`. A token holds no quote or operator. */
export function buildMatchQuery(phrases) {
  return phrases
    .map(({ tokens, isPrefix }) => `"${tokens.join(" ")}"${isPrefix ? "*" : ""}`)
    .join(" ");
}
