// JSON values that stay on this device: preferences, drafts and the running timer.

export async function getDeviceState(reader, key) {
  const row = await reader.selectRow("SELECT value FROM deviceState WHERE key = ?", [key]);
  return row ? JSON.parse(row.value) : null;
}

/** Each key has its own name in the commit event, so a write refreshes only that key's readers. */
export function getDeviceStateTable(key) {
  return `deviceState:${key}`;
}

export async function setDeviceState(transaction, key, value) {
  await transaction.runStatement("INSERT OR REPLACE INTO deviceState VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
  transaction.changedTables.add(getDeviceStateTable(key));
}
