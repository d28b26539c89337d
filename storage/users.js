import { v4 as createUuid } from "uuid";

import { openDatabase } from "./database";
import { USER_MIGRATIONS } from "./migrations";

export function getUserDatabaseName(userId) {
  return `heartwood-${userId}.db`;
}

/** Opens the database of `user`. A new database gets a new `deviceId`. */
export async function openUserDatabase(sqlite, user, { getNow } = {}) {
  const driver = await sqlite.openDriver(getUserDatabaseName(user.id));
  const database = await openDatabase(driver, { migrations: USER_MIGRATIONS, getNow });
  await database.write((transaction) =>
    transaction.runStatement(
      `INSERT INTO users (id, displayName, email, deviceId) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET displayName = excluded.displayName, email = excluded.email`,
      [user.id, user.displayName, user.email, createUuid()],
    ),
  );
  return database;
}

export function getUser(reader) {
  return reader.selectRow("SELECT * FROM users");
}

/** Moves the pull cursor from `since` to `until` and returns it, or null if it is not at `since`. */
export async function advanceCursor(transaction, { since, until }) {
  const { lastSyncAt } = await getUser(transaction);
  if (lastSyncAt !== since) return null;
  await transaction.runStatement("UPDATE users SET lastSyncAt = ?", [until]);
  return until;
}
