// Paths inside an archive. They identify entries and never reach the file system.

/** Splits "Garden/Beds/Soil.md" into ["Garden", "Beds"], "Soil.md", "Soil" and "md". */
export function parsePath(path) {
  const directories = path.split("/");
  const fileName = directories.pop();
  const [, baseName = fileName, extension = ""] = /^(.+)\.([^.]+)$/.exec(fileName) ?? [];
  return { directories, fileName, baseName, extension: extension.toLowerCase() };
}

export function normalizePath(path) {
  const segments = [];
  for (const segment of path.normalize("NFC").split(/[/\\]/)) {
    if (segment === "..") segments.pop();
    else if (segment !== "" && segment !== ".") segments.push(segment);
  }
  return segments.join("/");
}

export function removeMarkdownExtension(path) {
  return path.replace(/\.(md|markdown)$/i, "");
}

export function isMarkdownPath(path) {
  return removeMarkdownExtension(path) !== path;
}

/** Two paths with one key name the same file. */
export function getPathKey(path) {
  return removeMarkdownExtension(normalizePath(path)).toLowerCase();
}
