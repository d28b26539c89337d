import { omit } from "es-toolkit/object/omit";

import { getDeviceState, setDeviceState } from "./deviceState";

const DRAFTS_KEY = "formDrafts";

export function getFormDrafts(reader) {
  return getDeviceState(reader, DRAFTS_KEY);
}

export function saveFormDrafts(transaction, drafts) {
  return setDeviceState(transaction, DRAFTS_KEY, drafts);
}

export async function deleteFormDraft(transaction, sheetId) {
  const drafts = await getFormDrafts(transaction);
  if (drafts?.[sheetId]) await saveFormDrafts(transaction, omit(drafts, [sheetId]));
}
