import MarkdownIt from "markdown-it";

const CHECKLIST_PATTERN = /^\s*(?:[-*+]|\d+[.)])\s+\[([ xX])\](?:\s|$)/;
const QUOTE_MARKER_PATTERN = /^ {0,3}> ?/gm;
const LIST_TOKEN_TYPES = ["bullet_list_open", "ordered_list_open"];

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
        text: source,
        isProse: token.type === "paragraph_open",
        isTable: token.type === "table_open",
      };
  }
}

function parseChecklistItem(source) {
  const match = CHECKLIST_PATTERN.exec(source);
  if (!match) return null;
  const text = source.slice(match[0].length).replace(/\n[ \t]+/g, "\n");
  return { type: "checklist", text, checked: match[1] !== " " };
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
    } else if (token.type === "paragraph_open") {
      const item = parseChecklistItem(readLines(...token.map));
      if (item) addSection(token.map, item);
    }
  });
  addUnclaimedLines(lines.length);
  return sections;
}
