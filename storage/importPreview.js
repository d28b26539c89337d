// Reads a picked file into a plan, and compares it with the account. Nothing here writes.
import { sumBy } from "es-toolkit/math/sumBy";

import { MAX_IMPORT_TEXT_BYTES } from "../constants/import";
import { RuleError } from "../domain/errors";
import { createSingleFileArchive, hasZipSignature, openArchive } from "../domain/import/archive";
import { planBackupImport } from "../domain/import/backup";
import { assertByteCount, requireText } from "../domain/import/fileContent";
import { mapBatches, scaleProgress } from "../domain/import/importPlan";
import { findHabitsEntry, hasLoopLayout, planLoopImport } from "../domain/import/loopHabits";
import { isMarkdownPath, parsePath } from "../domain/import/paths";
import { assignNotePaths } from "../domain/vault/vaultExport";
import { createFileVersion, readVaultFiles } from "../domain/vault/vaultFiles";
import { planVaultImport } from "../domain/vault/vaultImport";
import { getHabitLogId } from "./habitLogs";
import { listMergeChanges, listNewImages } from "./importWrites";
import { listNoteNames, readNoteFiles } from "./markdownExport";
import { listStoredMediaPaths } from "./mediaFiles";
import { getUser } from "./users";

// Downloads and mail apps add suffixes, as in "backup.json (1)" and "backup.json.txt".
const JSON_NAME_PATTERN = /\.json\b/i;

/** Gives a file that equals the export of a stored note that note's id, so it is not added again. */
async function matchExportedNotes(noteFiles, storedNotes, { database, reportProgress }) {
  const pathsById = assignNotePaths(storedNotes);
  const newPaths = new Set(
    noteFiles.filter(({ id }) => !pathsById.has(id)).map(({ path }) => path),
  );
  const candidateIds = [...pathsById.keys()].filter((id) => newPaths.has(pathsById.get(id)));
  const idPairs = await mapBatches(candidateIds, reportProgress, async (ids) => {
    const files = await database.read((reader) => readNoteFiles(reader, ids, pathsById));
    return files.map((file) => [createFileVersion(file).id, file.id]);
  });
  const storedIds = new Map(idPairs);
  return noteFiles.map((file) => ({ ...file, id: storedIds.get(file.id) ?? file.id }));
}

async function planMarkdownImport(archive, { database, reportProgress }) {
  const vaultFiles = await readVaultFiles(archive, scaleProgress(reportProgress, 0, 0.3));
  const storedNotes = await database.read(listNoteNames);
  const noteFiles = await matchExportedNotes(vaultFiles.noteFiles, storedNotes, {
    database,
    reportProgress: scaleProgress(reportProgress, 0.3, 0.4),
  });
  const plan = await planVaultImport(
    { ...vaultFiles, noteFiles },
    { storedNotes, reportProgress: scaleProgress(reportProgress, 0.4, 1) },
  );
  return { ...plan, archive };
}

function planArchiveImport(archive, options) {
  if (archive.entries.some(({ path }) => isMarkdownPath(path)) && !hasLoopLayout(archive)) {
    return planMarkdownImport(archive, options);
  }
  if (findHabitsEntry(archive)) return planLoopImport(archive, { ...options, getHabitLogId });
  throw new RuleError(
    "An archive must hold a Markdown file or Habits.csv",
    "This zip has no Markdown notes and no Habits.csv from Loop.",
  );
}

async function planImport(file, options) {
  const { name, bytes } = file;
  const { extension } = parsePath(name);
  if (bytes.length === 0) throw new RuleError(`${name} must not be empty`, "This file is empty.");
  if (extension === "zip" || hasZipSignature(bytes)) {
    return planArchiveImport(openArchive(bytes), options);
  }
  if (!JSON_NAME_PATTERN.test(name) && !isMarkdownPath(name)) {
    throw new RuleError(
      `extension must be json, md, markdown or zip, got ${extension}`,
      ["csv", "db"].includes(extension)
        ? "Heartwood needs the whole zip that Loop's “Export as CSV” makes."
        : "Heartwood can't read this kind of file. Choose a .json, .md or .zip file.",
    );
  }

  assertByteCount("This file", bytes.length, MAX_IMPORT_TEXT_BYTES);
  const text = requireText(bytes, name);
  if (isMarkdownPath(name)) return planMarkdownImport(createSingleFileArchive(file), options);
  const user = await options.database.read(getUser);
  const storedMediaPaths = await options.database.read(listStoredMediaPaths);
  return planBackupImport(text, { ...options, userId: user.id, storedMediaPaths });
}

async function summarizePlan(reader, plan) {
  const changes = await listMergeChanges(reader, plan);
  const images = await listNewImages(reader, plan, changes);
  const counts = changes.map(({ records, ...change }) => ({ ...change, count: records.length }));
  const recordCount = sumBy(Object.values(plan.records), ({ length }) => length);
  return {
    format: plan.format,
    omissions: plan.omissions,
    counts: [...counts, { collection: "images", count: images.length }].filter(
      ({ count }) => count,
    ),
    unchangedCount: recordCount - sumBy(counts, ({ count }) => count),
  };
}

/**
 * Returns the `plan` for `applyImport` and its `summary`, or throws a `RuleError` that names what is
 * wrong with `file`, which is `{name, bytes}`. `reportProgress(ratio)` is awaited and may throw.
 */
export async function previewImport(file, { database, today, reportProgress }) {
  const plan = await planImport(file, { database, today, reportProgress });
  return { plan, summary: await database.read((reader) => summarizePlan(reader, plan)) };
}
