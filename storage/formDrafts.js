import { getDeviceState, setDeviceState } from "./deviceState";

const DRAFTS_KEY = "formDrafts";

export function getFormDrafts(reader) {
  return getDeviceState(reader, DRAFTS_KEY);
}

export function saveFormDrafts(transaction, drafts) {
  return setDeviceState(transaction, DRAFTS_KEY, drafts);
}
