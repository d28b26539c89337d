import { Buffer } from "node:buffer";

import { mapValues } from "es-toolkit/object/mapValues";
import { zipSync } from "fflate";

export const VAULT_CONTENTS = {
  "Garden/Compost.md": "# Layers\n\nFeeds the [[Soil]].\n\n- [x] Turn the heap\n",
  "Garden/Soil.md": "---\naliases:\n  - Earth\n---\nTwo parts loam.\n\n![[bed.png|300]]\n",
  "Kitchen/Pesto.md": "Basil from good [soil](../Garden/Soil.md).\n",
  "Kitchen/Menu.canvas": "{}",
};

export const LOOP_HABITS_HEADER =
  "Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?";

export const LOOP_CONTENTS = {
  "Habits.csv": `${LOOP_HABITS_HEADER}\n001,Läufe,YES_NO,,,3,7,#FF8F00,,,,false\n`,
  "001 Lufe/Checkmarks.csv": [
    "Date,Value,Notes",
    "2027-01-11,YES_MANUAL,",
    "2027-01-10,YES_AUTO,",
    "2027-01-09,YES_MANUAL,",
    "2027-01-08,SKIP,",
    "2027-01-07,YES_MANUAL,",
    "2027-01-06,NO,",
    "2027-01-05,YES_MANUAL,",
  ].join("\n"),
};

export function buildFile(name, content) {
  return { name, bytes: new Uint8Array(Buffer.from(content)) };
}

/** `contents` maps each entry's name to its text or bytes. */
export function buildZipFile(contents, zipOptions) {
  const entries = mapValues(contents, (content) => new Uint8Array(Buffer.from(content)));
  return { name: "archive.zip", bytes: zipSync(entries, zipOptions) };
}
