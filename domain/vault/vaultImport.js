import { MAX_RECORD_BYTES } from "../../constants/limits";
import { createImportedVersion, mapBatches } from "../import/importPlan";
import { parsePath } from "../import/paths";
import { MAX_MEDIA_BYTES } from "../media";
import { appendTitleNumber, getTitleKey, sanitizeTitle } from "../notes/titles";
import { buildNoteLinks, listLinkTargets } from "../notes/wikiLinks";
import { countUtf8Bytes } from "../text";
import { buildNoteBlocks } from "./noteBlocks";
import { createVaultIndex } from "./vaultIndex";

/**
 * Gives each file a title that no other note has: its name, or else its name with its directory or
 * a number. Returns the titled `files`, and `linksByKey` with every title of the vault and account.
 */
function assignTitles(noteFiles, storedNotes) {
  const titlesById = new Map();
  const linksByKey = new Map();
  const isTitleInUse = (title) => linksByKey.has(getTitleKey(title));
  const getName = (file) => sanitizeTitle(file.title ?? parsePath(file.path).baseName);

  function addTitle(id, title, isStored = false) {
    titlesById.set(id, title);
    linksByKey.set(getTitleKey(title), { toNoteId: id, title, isStored });
  }

  for (const { id, title } of storedNotes) addTitle(id, title, true);
  for (const file of noteFiles) {
    if (!titlesById.has(file.id) && !isTitleInUse(getName(file))) addTitle(file.id, getName(file));
  }
  for (const file of noteFiles.filter(({ id }) => !titlesById.has(id))) {
    const directory = parsePath(file.path).directories.at(-1);
    const baseTitle = directory ? sanitizeTitle(`${getName(file)} (${directory})`) : getName(file);
    let title = baseTitle;
    for (let number = 2; isTitleInUse(title); number += 1)
      title = appendTitleNumber(baseTitle, number);
    addTitle(file.id, title);
  }
  const files = noteFiles.map((file) => ({ ...file, title: titlesById.get(file.id) }));
  return { files, linksByKey };
}

/** Collects the images that notes use. `addImage` returns a link's `mediaPath`, or null. */
function createImageCollector(imageEntries) {
  const imageIndex = createVaultIndex(imageEntries);
  const mediaPaths = new Map();
  const missingNames = new Set();
  const isOversized = (entry) => entry.byteCount > MAX_MEDIA_BYTES;

  return {
    addImage({ target, isWikiLink }, file) {
      const entry = imageIndex.findByPath(target, { sourcePath: file.path, isWikiLink });
      if (!entry) missingNames.add(target);
      if (!entry || isOversized(entry)) return null;
      if (!mediaPaths.has(entry)) {
        const { id } = createImportedVersion("image", file.id, entry.path, entry.byteCount);
        mediaPaths.set(entry, `media/${id}.${parsePath(entry.path).extension}`);
      }
      return mediaPaths.get(entry);
    },
    listImages: () => [...mediaPaths].map(([entry, mediaPath]) => ({ entry, mediaPath })),
    listOmissions: () => [
      ...[...missingNames].map((name) => ({ reason: "missingImage", name })),
      ...imageEntries
        .filter((entry) => !mediaPaths.has(entry))
        .map((entry) => ({
          reason: isOversized(entry) ? "oversizedImage" : "unusedImage",
          name: entry.path,
        })),
    ],
  };
}

/**
 * @param vaultFiles The result of `readVaultFiles`.
 * @returns {Promise<import("../import/importPlan").ImportPlan>}
 */
export async function planVaultImport(vaultFiles, { storedNotes, reportProgress }) {
  const { files, linksByKey } = assignTitles(vaultFiles.noteFiles, storedNotes);
  const { addImage, listImages, listOmissions } = createImageCollector(vaultFiles.imageEntries);
  const vault = { noteIndex: createVaultIndex(files), linksByKey, addImage };
  const omissions = [...vaultFiles.omissions];

  function buildNotes(file) {
    const blocks = buildNoteBlocks(file, vault);
    // The write path validates the note. Every field is set here, so that its size is exact.
    const content = {
      title: file.title,
      category: file.category ?? parsePath(file.path).directories[0] ?? null,
      projectId: null,
      blocks,
      links: buildNoteLinks(listLinkTargets(blocks), linksByKey),
    };
    if (countUtf8Bytes(JSON.stringify(content)) <= MAX_RECORD_BYTES) {
      return [{ id: file.id, updatedAt: file.updatedAt, ...content }];
    }
    omissions.push({ reason: "oversizedNote", name: file.path });
    return [];
  }

  const notes = await mapBatches(files, reportProgress, (batch) => batch.flatMap(buildNotes));
  return {
    format: "markdown",
    records: { notes },
    images: listImages(),
    omissions: [...omissions, ...listOmissions()],
  };
}
