import { getPathKey } from "../import/paths";
import { getTitleKey } from "../notes/titles";

/**
 * Finds the file that a link names, as Obsidian does. `files` are `{name, path, aliases}`, nearest
 * to the vault's root first, since the first of several matches wins.
 */
export function createVaultIndex(files) {
  const filesByPath = new Map();
  const filesBySuffix = new Map();
  const filesByAlias = new Map();

  for (const file of [...files].reverse()) {
    filesByPath.set(getPathKey(file.path), file);
    // The entry's name includes a wrapping directory, which a link may name too.
    const segments = getPathKey(file.name).split("/");
    segments.forEach((_, index) => filesBySuffix.set(segments.slice(index).join("/"), file));
    file.aliases?.forEach((alias) => filesByAlias.set(getTitleKey(alias), file));
  }

  return {
    findByAlias: (alias) => filesByAlias.get(getTitleKey(alias)),

    /** A Markdown link starts from `sourcePath`'s directory, and a wiki link from the root. */
    findByPath(linkPath, { sourcePath, isWikiLink }) {
      const key = getPathKey(linkPath);
      const rootFile = filesByPath.get(key);
      if (rootFile && isWikiLink && !linkPath.startsWith(".")) return rootFile;
      const relativeFile = filesByPath.get(getPathKey(`${sourcePath}/../${linkPath}`));
      return relativeFile ?? rootFile ?? filesBySuffix.get(key);
    },
  };
}
