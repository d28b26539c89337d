import { isEqualWith } from "es-toolkit/predicate/isEqualWith";
import { createContext, use, useEffect } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { motion } from "../design";
import { clearFormDraft, setFormDraft } from "./formDrafts";

/** The open sheets, bottom first. `components/shell/SheetHost.js` renders them. */
export const useSheetStore = create(() => ({ sheets: [] }));

/** The `{id, name, props}` of the sheet in which the caller is rendered. */
export const SheetEntryContext = createContext(null);

const dirtySheetIds = new Set();
let nextSheetId = 1;

/** Callbacks are new on each render, so they are not compared. */
function arePropsEqual(props, otherProps) {
  return isEqualWith(props, otherProps, (value) =>
    typeof value === "function" ? true : undefined,
  );
}

function addSheet(sheet) {
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, { ...sheet, isClosing: false }] }));
}

/** Opens the sheet registered as `name` over any open ones. A double tap opens it once. */
export function openSheet(name, props = {}) {
  const topSheet = useSheetStore.getState().sheets.at(-1);
  if (topSheet?.name === name && !topSheet.isClosing && arePropsEqual(topSheet.props, props))
    return;
  Keyboard.dismiss();
  addSheet({ id: nextSheetId++, name, props });
}

/** @param {import("./formDrafts").FormDraft} draft */
export function reopenSheet(draft) {
  const id = nextSheetId++;
  setFormDraft(id, draft);
  addSheet({ id, name: draft.name, props: draft.props });
}

/**
 * Opens the item menu. Falsy entries of `actions` are left out.
 *
 * @param {{title: string, actions: {label: string, icon: object, onPress: Function, isDestructive?: boolean}[]}} menu
 */
export function openMenu({ title, actions }) {
  openSheet("menu", { title, actions: actions.filter(Boolean) });
}

export function isSheetOpen(id) {
  return useSheetStore.getState().sheets.some((sheet) => sheet.id === id && !sheet.isClosing);
}

export function useIsSheetClosing() {
  const { id } = use(SheetEntryContext);
  return useSheetStore((state) => state.sheets.some((sheet) => sheet.id === id && sheet.isClosing));
}

export function useHasOpenSheet() {
  return useSheetStore((state) => state.sheets.some((sheet) => !sheet.isClosing));
}

function removeSheet(id) {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}

function closeSheet(id) {
  clearFormDraft(id);
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
  }));
  setTimeout(() => removeSheet(id), motion.durationMs.standard);
}

/** Uncovers the screen before a navigation. A sheet with unsaved input stays open over it. */
export function closeUneditedSheets() {
  for (const { id } of useSheetStore.getState().sheets) {
    if (!dirtySheetIds.has(id)) closeSheet(id);
  }
}

/** Keeps `closeUneditedSheets` from closing the caller's sheet while `isDirty` is true. */
export function useDirtySheetGuard(isDirty) {
  const { id } = use(SheetEntryContext);
  useEffect(() => {
    if (isDirty) dirtySheetIds.add(id);
    return () => dirtySheetIds.delete(id);
  }, [id, isDirty]);
}

export function closeAllSheets() {
  for (const { id } of useSheetStore.getState().sheets) closeSheet(id);
}

/** Unlike closing, this leaves the stored drafts, so an expired session loses no input. */
export function removeAllSheets() {
  useSheetStore.setState({ sheets: [] });
}

/** Returns a function that closes the sheet in which the caller is rendered. */
export function useCloseSheet() {
  const { id } = use(SheetEntryContext);
  return () => closeSheet(id);
}
