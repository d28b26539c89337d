// The one Markdown parser of notes: inline formatting, fenced code and `[[wiki links]]`.
import MarkdownIt from "markdown-it";

const FENCE_PATTERN = /```|~~~/;
// The first alternative takes a title that ends in a bracket, as in `[[Plan [v2]]]`.
const WIKI_LINK_PATTERN =
  /!?\[\[([^[\]\n]*(?:\[[^[\]\n]*\][^[\]\n]*)+|(?:(?!\[\[|\]\]).){1,1000})\]\]/y;

export function tokenizeWikiLink(state, isSilent) {
  WIKI_LINK_PATTERN.lastIndex = state.pos;
  const match = WIKI_LINK_PATTERN.exec(state.src);
  if (!match || WIKI_LINK_PATTERN.lastIndex > state.posMax) return false;

  const [source, content] = match;
  const [target, ...labelParts] = content.split(/\\?\|/);
  if (target.trim() === "") return false;
  if (!isSilent) {
    const targetStart = state.pos + source.indexOf("[[") + 2;
    state.push("wiki_link", "", 0).meta = {
      target: target.trim(),
      label: labelParts.join("|").trim() || null,
      targetStart,
      targetEnd: targetStart + target.length,
    };
  }
  state.pos += source.length;
  return true;
}

// Each rule of `inlineParser` needs one of these. Most text has none, and is not parsed.
const INLINE_MARKUP_PATTERN = /[*_~`[\\<:@]|\/\//;
const inlineParser = new MarkdownIt("zero", { linkify: true })
  .enable(["autolink", "backticks", "emphasis", "escape", "link", "linkify", "strikethrough"])
  // Normalizing line endings would shift the offsets of wiki links.
  .disable("normalize");
inlineParser.inline.ruler.before("link", "wiki_link", tokenizeWikiLink);
inlineParser.linkify.set({ fuzzyLink: false });

const fenceParser = new MarkdownIt("zero").enable("fence").disable(["normalize", "inline"]);

/** Returns markdown-it's inline tokens of `text`, which must hold no fenced code. */
export function tokenizeInline(text) {
  if (!INLINE_MARKUP_PATTERN.test(text)) return [{ type: "text", tag: "", content: text }];
  return inlineParser.parseInline(text, {})[0].children;
}

/** Splits `text` into consecutive segments `{text, start, isCode}`. */
export function splitFencedCode(text) {
  if (!FENCE_PATTERN.test(text)) return [{ text, start: 0, isCode: false }];

  const lineStarts = [0];
  for (const line of text.split("\n")) lineStarts.push(lineStarts.at(-1) + line.length + 1);
  const fenceOffsets = fenceParser
    .parse(text, {})
    .filter((token) => token.type === "fence")
    .flatMap(({ map: [startLine, endLine] }) => [lineStarts[startLine], lineStarts[endLine] - 1]);

  return [0, ...fenceOffsets]
    .map((start, index) => ({
      text: text.slice(start, fenceOffsets[index]),
      start,
      isCode: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== "");
}
