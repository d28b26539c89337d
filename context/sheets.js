import { isEqualWith } from "es-toolkit/predicate/isEqualWith";
import { createContext, use } from "react";
import { Keyboard } from "react-native";
import { create } from "zustand";

import { motion } from "../design";

/** The open sheets, bottom first. `components/shell/SheetHost.js` renders them. */
export const useSheetStore = create(() => ({ sheets: [] }));

export const SheetEntryContext = createContext(null);

let nextSheetId = 1;

/** Callbacks are new on each render, so they are not compared. */
function arePropsEqual(props, otherProps) {
  return isEqualWith(props, otherProps, (value) =>
    typeof value === "function" ? true : undefined,
  );
}

/** Opens the sheet registered as `name` over any open ones. A double tap opens it once. */
export function openSheet(name, props = {}) {
  const { sheets } = useSheetStore.getState();
  const topSheet = sheets.at(-1);
  if (topSheet?.name === name && !topSheet.isClosing && arePropsEqual(topSheet.props, props))
    return;
  Keyboard.dismiss();
  useSheetStore.setState({
    sheets: [...sheets, { id: nextSheetId++, name, props, isClosing: false }],
  });
}

/**
 * Opens the item menu. Falsy entries of `actions` are left out.
 *
 * @param {{title: string, actions: {label: string, icon: object, onPress: Function, isDestructive?: boolean}[]}} menu
 */
export function openMenu({ title, actions }) {
  openSheet("menu", { title, actions: actions.filter(Boolean) });
}

function removeSheet(id) {
  useSheetStore.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
}

function closeSheet(id) {
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
  }));
  setTimeout(() => removeSheet(id), motion.durationMs.standard);
}

export function removeAllSheets() {
  useSheetStore.setState({ sheets: [] });
}

/** Returns a function that closes the sheet in which the caller is rendered. */
export function useCloseSheet() {
  const { id } = use(SheetEntryContext);
  return () => closeSheet(id);
}
