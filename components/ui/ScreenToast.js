import { useIsFocused } from "expo-router";

import { useHasOpenSheet } from "../../context/sheets";
import { useToastStore } from "../../context/toast";
import { Toast } from "./Toast";

function FocusedToast({ bottom }) {
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  return isFocused && !hasOpenSheet && <Toast position={{ bottom }} />;
}

/** The toast of the focused screen. It floats in the screen's body, so it covers no fixed control. */
export function ScreenToast({ bottom }) {
  const hasToast = useToastStore((state) => state.toast !== null);
  return hasToast && <FocusedToast bottom={bottom} />;
}
