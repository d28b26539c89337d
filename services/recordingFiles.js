import { File, Paths } from "expo-file-system";

import { parseAdts } from "../domain/captures/adts";
import { buildM4a } from "../domain/captures/m4a";

/** The recorder writes to a subdirectory of the cache, which moves when iOS updates the app. */
function getRecordedFile(uri) {
  return new File(Paths.cache, ...uri.split("/").slice(-2));
}

function getConvertedFile(uri) {
  return getRecordedFile(`${uri}.m4a`);
}

/** Each function takes the `uri` of a recorder's file, finished or not. */
export const recordingFiles = {
  /**
   * Writes the recording as M4A, because Android's player cannot seek in the recorded ADTS stream.
   * Resolves to `{uri, extension, durationSec}`, or to null if the file is missing or has no audio.
   */
  async convertFile(uri) {
    const recordedFile = getRecordedFile(uri);
    const track = recordedFile.exists && parseAdts(await recordedFile.bytes());
    if (!track) return null;
    const convertedFile = getConvertedFile(uri);
    convertedFile.create({ overwrite: true });
    convertedFile.write(buildM4a(track));
    return { uri: convertedFile.uri, extension: "m4a", durationSec: track.durationSec };
  },

  async deleteFiles(uri) {
    for (const file of [getRecordedFile(uri), getConvertedFile(uri)]) {
      if (file.exists) file.delete();
    }
  },
};
