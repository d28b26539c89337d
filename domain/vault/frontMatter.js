// A file's YAML front matter stays in its note as text. An export adds one property, `heartwood`,
// for a title or category that a file name cannot hold, and an import removes it.
import { attempt } from "es-toolkit/util/attempt";
import { FAILSAFE_SCHEMA, load as loadYaml } from "js-yaml";
import { z } from "zod/v3";

const FRONT_MATTER_PATTERN = /^\n*(---[ \t]*\n([^]*?\n)??---)[ \t]*(?:\n|$)/;
const EXPORT_PROPERTY_PATTERN = /^heartwood: (\{[^\n]*\})\n/m;
const EMPTY_FRONT_MATTER = "---\n---";

const exportedNamesSchema = z.object({ title: z.string(), category: z.string() }).partial();

/** Templates often hold invalid YAML, which is kept as text and gives no properties. */
function parseYaml(text) {
  const [, value] = attempt(() => loadYaml(text, { schema: FAILSAFE_SCHEMA }));
  return value ?? {};
}

export function hasFrontMatter(text) {
  return FRONT_MATTER_PATTERN.test(text);
}

/** Returns `{frontMatter, body, aliases}`, with `title` and `category` if an export wrote them. */
export function splitFrontMatter(text) {
  const match = FRONT_MATTER_PATTERN.exec(text);
  if (!match) return { frontMatter: "", body: text, aliases: [] };

  const [source, writtenFrontMatter, yaml = ""] = match;
  const [, exportedNames = "{}"] = EXPORT_PROPERTY_PATTERN.exec(yaml) ?? [];
  const frontMatter = writtenFrontMatter.replace(EXPORT_PROPERTY_PATTERN, "");
  return {
    ...exportedNamesSchema.safeParse(parseYaml(exportedNames)).data,
    frontMatter: frontMatter === EMPTY_FRONT_MATTER ? "" : frontMatter,
    body: text.slice(source.length),
    aliases: [parseYaml(yaml).aliases].flat().filter((alias) => typeof alias === "string"),
  };
}

/** Returns `text` with `names`, a note's `{title, category}`, in its front matter. */
export function addExportedNames(text, names) {
  const property = `heartwood: ${JSON.stringify(names)}\n`;
  if (!hasFrontMatter(text)) return `---\n${property}---\n\n${text}`;
  return text.replace(/---[ \t]*\n/, (openingLine) => openingLine + property);
}
