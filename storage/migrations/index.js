import { ADD_SEARCH_TITLE_LENGTH } from "./addSearchTitleLength";
import { CREATE_DEVICE_STATE_TABLE } from "./createDeviceStateTable";
import { CREATE_FOCUS_SESSION_TASK_INDEX } from "./createFocusSessionTaskIndex";
import { CREATE_MEDIA_FILES_TABLE } from "./createMediaFilesTable";
import { CREATE_MEDIA_PATH_INDEX } from "./createMediaPathIndex";
import { CREATE_NOTE_INDEX_TABLES } from "./createNoteIndexTables";
import { CREATE_NOTE_TITLE_SEARCH_TABLE } from "./createNoteTitleSearchTable";
import { CREATE_RECORD_TABLES } from "./createRecordTables";
import { CREATE_REJECTED_CHANGE_INDEX } from "./createRejectedChangeIndex";
import { CREATE_SEARCH_TABLES } from "./createSearchTables";
import { CREATE_SYNC_TABLES } from "./createSyncTables";

// A database's `user_version` is the number of scripts that it has run.
// Append to these lists; never edit, remove or reorder a released script.
export const INSTALLATION_MIGRATIONS = [CREATE_DEVICE_STATE_TABLE];

export const USER_MIGRATIONS = [
  CREATE_DEVICE_STATE_TABLE,
  CREATE_RECORD_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_MEDIA_FILES_TABLE,
  CREATE_NOTE_INDEX_TABLES,
  CREATE_SEARCH_TABLES,
  CREATE_NOTE_TITLE_SEARCH_TABLE,
  CREATE_FOCUS_SESSION_TASK_INDEX,
  CREATE_MEDIA_PATH_INDEX,
  CREATE_REJECTED_CHANGE_INDEX,
  ADD_SEARCH_TITLE_LENGTH,
];

export async function applyMigrations(driver, migrations) {
  const [{ user_version: version }] = await driver.selectRows("PRAGMA user_version", []);
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${version}`);
  }
  if (version === migrations.length) return;

  for (const script of migrations.slice(version)) await driver.executeScript(script);
  await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
}
