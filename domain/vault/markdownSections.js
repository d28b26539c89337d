import { range } from "es-toolkit/math/range";
import MarkdownIt from "markdown-it";

const CHECKLIST_PATTERN = /^\s*(?:[-*+]|\d+[.)])\s+\[([ xX])\](?:\s|$)/;
const QUOTE_MARKER_PATTERN = /^ {0,3}> ?/gm;
const INDENTED_LINE_PATTERN = /^[ \t]/m;
const ENCODED_INDENT_PATTERN = /^&#(9|32);/gm;
const LIST_TOKEN_TYPES = ["bullet_list_open", "ordered_list_open"];
const PARAGRAPH_TOKEN_COUNT = 3;

// Without the reference rule, a link definition stays a paragraph instead of being consumed.
const blockParser = new MarkdownIt().disable(["inline", "reference"]);

function trimBlankLines(text) {
  return text.replace(/^\s*\n/, "").trimEnd();
}

function parseTopLevelSection(token, nextToken, source) {
  switch (token.type) {
    case "heading_open":
      return { type: "heading", text: nextToken.content };
    case "blockquote_open":
      return { type: "quote", text: source.replace(QUOTE_MARKER_PATTERN, "") };
    case "code_block":
      // A note knows only fenced code.
      return { type: "paragraph", text: `\`\`\`\`\n${token.content}\`\`\`\`` };
    default:
      return {
        type: "paragraph",
        text: source.replace(ENCODED_INDENT_PATTERN, (_, code) => String.fromCharCode(code)),
        isProse: token.type === "paragraph_open",
        isTable: token.type === "table_open",
      };
  }
}

function parseChecklistItem(source) {
  const match = CHECKLIST_PATTERN.exec(source);
  const text = source.slice(match[0].length).replace(/\n[ \t]+/g, "\n");
  return { type: "checklist", text, checked: match[1] !== " " };
}

/** Returns the line range of the paragraph at `tokens[index]` and those that directly follow it. */
function getParagraphRunLines(tokens, index) {
  let lastIndex = index;
  while (tokens[lastIndex + PARAGRAPH_TOKEN_COUNT].type === "paragraph_open") {
    lastIndex += PARAGRAPH_TOKEN_COUNT;
  }
  return [tokens[index].map[0], tokens[lastIndex].map[1]];
}

/** Returns the indexes of the lines of `text` that Markdown reads as indented code. */
export function listIndentedCodeLines(text) {
  if (!INDENTED_LINE_PATTERN.test(text)) return [];
  return blockParser
    .parse(text, {})
    .filter((token) => token.type === "code_block" && token.level === 0)
    .flatMap((token) => range(...token.map));
}

/**
 * Splits a Markdown `body` into sections `{type, text, checked, isProse, isTable}`, where `type` is
 * a note block's type. Lines that no section claims, such as a list's, become paragraphs as written.
 */
export function parseSections(body) {
  const lines = body.split("\n");
  const readLines = (start, end) => trimBlankLines(lines.slice(start, end).join("\n"));
  const tokens = blockParser.parse(body, {});
  const sections = [];
  let nextLine = 0;

  function addUnclaimedLines(endLine) {
    const text = readLines(nextLine, endLine);
    if (text !== "") sections.push({ type: "paragraph", text });
  }

  function addSection([startLine, endLine], section) {
    addUnclaimedLines(startLine);
    sections.push(section);
    nextLine = endLine;
  }

  tokens.forEach((token, index) => {
    if (!token.map || token.map[0] < nextLine || LIST_TOKEN_TYPES.includes(token.type)) return;
    if (token.level === 0) {
      const source = readLines(...token.map);
      addSection(token.map, parseTopLevelSection(token, tokens[index + 1], source));
    } else if (token.type === "paragraph_open" && CHECKLIST_PATTERN.test(lines[token.map[0]])) {
      const itemLines = getParagraphRunLines(tokens, index);
      addSection(itemLines, parseChecklistItem(readLines(...itemLines)));
    }
  });
  addUnclaimedLines(lines.length);
  return sections;
}
