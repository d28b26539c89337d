// Turns one Markdown file into a note's blocks, with each link written as its target's title.
import { isMarkdownPath, parsePath, removeMarkdownExtension } from "../import/paths";
import { getTitleKey } from "../notes/titles";
import { parseFileLinks, unescapeMarkdown } from "./fileLinks";
import { parseSections } from "./markdownSections";
import { isImagePath } from "./vaultFiles";

const IMAGE_SIZE_PATTERN = /(^|\|)\d+(x\d+)?$/;

/** Returns `{title, fragment, alias}` for the note that `link` names, or null. */
function findLinkedNote(link, file, { noteIndex, linksByKey }) {
  const origin = { sourcePath: file.path, isWikiLink: link.isWikiLink };
  const wholeNameFile = noteIndex.findByPath(link.target, origin);
  if (wholeNameFile) return { title: wholeNameFile.title, fragment: "" };

  const [path, ...headings] = link.target.split("#").map((part) => part.trim());
  const fragment = headings.map((heading) => heading && `#${heading}`).join("");
  if (path === "") return { title: file.title, fragment, alias: headings.at(-1) };

  const pathFile = noteIndex.findByPath(path, origin);
  if (pathFile) return { title: pathFile.title, fragment };
  if (!link.isWikiLink && !isMarkdownPath(path)) return null;

  const aliasFile = noteIndex.findByAlias(path);
  if (aliasFile) return { title: aliasFile.title, fragment, alias: path };

  // The note is not in this file, but the account may have it now or later.
  const title = removeMarkdownExtension(parsePath(path).fileName);
  const isStored =
    !linksByKey.has(getTitleKey(path)) && linksByKey.get(getTitleKey(title))?.isStored;
  return isStored || isMarkdownPath(path) ? { title, fragment } : null;
}

function rewriteLink(link, section, file, vault) {
  const note = findLinkedNote(link, file, vault);
  if (!note) return link.source;
  const target = note.title + note.fragment;
  if (link.isWikiLink && getTitleKey(target) === getTitleKey(link.target)) return link.source;

  const label = link.label || note.alias;
  const separator = section.isTable || link.source.includes("\\|") ? "\\|" : "|";
  const labelPart = label ? separator + label.replace(/\n/g, " ") : "";
  return `${link.isEmbed ? "!" : ""}[[${target}${labelPart}]]`;
}

function buildImageBlock(link, file, vault) {
  const mediaPath = isImagePath(link.target) && vault.addImage(link, file);
  if (!mediaPath) return null;
  const label = link.label ?? "";
  const text = link.isWikiLink ? label.replace(IMAGE_SIZE_PATTERN, "") : unescapeMarkdown(label);
  return { type: "image", text, mediaPath };
}

/** An image splits a paragraph. In any other section it stays as text, and its block follows. */
function buildSectionBlocks(section, file, vault) {
  const { type, checked = false } = section;
  const blocks = [];
  const followingImages = [];
  let text = "";
  let offset = 0;

  for (const link of parseFileLinks(section.text)) {
    text += section.text.slice(offset, link.start);
    offset = link.end;
    const image = buildImageBlock(link, file, vault);
    if (!image) {
      text += rewriteLink(link, section, file, vault);
    } else if (section.isProse && link.isEmbed) {
      blocks.push({ type, text: text.trim() }, image);
      text = "";
    } else {
      text += link.source;
      followingImages.push(image);
    }
  }
  text += section.text.slice(offset);
  const lastBlock = { type, checked, text: blocks.length > 0 ? text.trim() : text };
  return [...blocks, lastBlock, ...followingImages];
}

export function buildNoteBlocks(file, vault) {
  return [{ type: "paragraph", text: file.frontMatter }, ...parseSections(file.body)]
    .flatMap((section) => buildSectionBlocks(section, file, vault))
    .filter((block) => block.type !== "paragraph" || block.text !== "")
    .map((block, index) => ({ id: `block-${index}`, checked: false, mediaPath: null, ...block }));
}
