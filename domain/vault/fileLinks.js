// Finds the links of a Markdown file, with their offsets, which markdown-it's own rules omit.
import MarkdownIt from "markdown-it";

import { splitFencedCode, tokenizeWikiLink } from "../notes/markdown";

const MARKDOWN_LINK_PATTERN =
  /!?\[((?:\\.|[^[\]\\])*)\]\(\s*(?:<([^<>\n]+)>|((?:[^\s()]|\([^\s()]*\))+))(?:\s+"[^"\n]*")?\s*\)/y;
const EXTERNAL_URL_PATTERN = /^(?:[a-z][a-z\d+.-]*:|\/\/)/i;

function tokenizeMarkdownLink(state) {
  MARKDOWN_LINK_PATTERN.lastIndex = state.pos;
  const match = MARKDOWN_LINK_PATTERN.exec(state.src);
  if (!match) return false;

  const [source, label, bracketedUrl, url = bracketedUrl] = match;
  if (EXTERNAL_URL_PATTERN.test(url)) return false;
  const target = state.md.utils.lib.mdurl.decode(url, "");
  state.push("markdown_link", "", 0).meta = { target, label };
  state.pos += source.length;
  return true;
}

function tokenizeFileLink(state) {
  const start = state.pos;
  if (!tokenizeWikiLink(state) && !tokenizeMarkdownLink(state)) return false;
  Object.assign(state.tokens.at(-1).meta, { start, end: state.pos });
  return true;
}

const linkParser = new MarkdownIt("zero").enable(["backticks", "escape"]).disable("normalize");
linkParser.inline.ruler.push("file_link", tokenizeFileLink);

export function unescapeMarkdown(text) {
  return linkParser.utils.unescapeAll(text);
}

/** Returns `{source, start, end, target, label, isEmbed, isWikiLink}` for each link outside code. */
export function parseFileLinks(text) {
  if (!text.includes("[")) return [];
  return splitFencedCode(text)
    .filter((segment) => !segment.isCode)
    .flatMap((segment) =>
      linkParser
        .parseInline(segment.text, {})[0]
        .children.filter((token) => token.meta)
        .map(({ type, meta: { target, label, start, end } }) => ({
          target,
          label,
          source: segment.text.slice(start, end),
          start: segment.start + start,
          end: segment.start + end,
          isEmbed: segment.text[start] === "!",
          isWikiLink: type === "wiki_link",
        })),
    );
}
