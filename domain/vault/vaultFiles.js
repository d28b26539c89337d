import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";
import { uniqBy } from "es-toolkit/array/uniqBy";

import { MAX_RECORD_BYTES } from "../../constants/limits";
import { assertTextSize } from "../import/archive";
import { decodeText } from "../import/fileContent";
import { createImportedVersion, mapBatches } from "../import/importPlan";
import { getPathKey, isMarkdownPath, parsePath } from "../import/paths";
import { MEDIA_MIME_TYPES } from "../media";
import { splitFrontMatter } from "./frontMatter";

export function isImagePath(path) {
  const { extension } = parsePath(path);
  return (
    Object.hasOwn(MEDIA_MIME_TYPES, extension) && MEDIA_MIME_TYPES[extension].startsWith("image/")
  );
}

/** The text is part of the id, so a file that only shares its path with an imported one is new. */
export function createFileVersion({ path, text }) {
  const lines = text.trim().split("\n");
  const trimmedText = lines.map((line) => line.trimEnd()).join("\n");
  return createImportedVersion("markdown", getPathKey(path), trimmedText);
}

/** Returns a vault's `noteFiles`, nearest to its root first, its `imageEntries` and `omissions`. */
export async function readVaultFiles(archive, reportProgress) {
  const entries = sortBy(archive.entries, [({ path }) => path.split("/").length, "path"]);
  const [markdownEntries, otherEntries] = partition(entries, ({ path }) => isMarkdownPath(path));
  const [imageEntries, unsupportedEntries] = partition(otherEntries, ({ path }) =>
    isImagePath(path),
  );
  const [noteEntries, oversizedEntries] = partition(
    markdownEntries,
    ({ byteCount }) => byteCount <= MAX_RECORD_BYTES,
  );
  assertTextSize(noteEntries);

  const omissions = [
    ...unsupportedEntries.map(({ path }) => ({ reason: "unsupportedFile", name: path })),
    ...oversizedEntries.map(({ path }) => ({ reason: "oversizedNote", name: path })),
  ];
  const noteFiles = await mapBatches(noteEntries, reportProgress, (batch) =>
    archive.readEntries(batch).flatMap((bytes, index) => {
      const { name, path } = batch[index];
      const text = decodeText(bytes);
      if (text !== null) {
        return { name, path, ...createFileVersion({ path, text }), ...splitFrontMatter(text) };
      }
      omissions.push({ reason: "invalidEncoding", name: path });
      return [];
    }),
  );
  return { noteFiles: uniqBy(noteFiles, (file) => file.id), imageEntries, omissions };
}
