import { Directory, File, Paths } from "expo-file-system";

import { recordingFiles } from "../../services/recordingFiles";
import { buildSilentAdts } from "../../test/adts";

let recordedFile;

beforeEach(() => {
  recordedFile = new File(Paths.cache, "ExpoAudio", "recording-1.aac");
  recordedFile.create({ intermediates: true, overwrite: true });
  recordedFile.write(buildSilentAdts(441));
});

test("converts a recording to an M4A file", async () => {
  const { uri } = await recordingFiles.convertFile(recordedFile.uri);

  expect(await new File(uri).text()).toContain("ftypM4A");
});

test("finds a recording after the cache directory has moved", async () => {
  const file = await recordingFiles.convertFile("file:///old/Caches/ExpoAudio/recording-1.aac");

  expect(file).toMatchObject({ extension: "m4a", durationSec: 10.24 });
});

test("resolves to null for a recording that the system has removed", async () => {
  recordedFile.delete();

  expect(await recordingFiles.convertFile(recordedFile.uri)).toBeNull();
});

test("deletes a recording together with its converted copy", async () => {
  await recordingFiles.convertFile(recordedFile.uri);

  await recordingFiles.deleteFiles(recordedFile.uri);

  expect(new Directory(Paths.cache, "ExpoAudio").list()).toEqual([]);
});
