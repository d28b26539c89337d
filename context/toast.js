import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { TOAST_DURATION_MS, UNDO_DURATION_MS } from "../constants/timing";

/** `height` is 0 until a toast has been laid out, and again once it is hidden. */
export const useToastStore = create(() => ({ toast: null, height: 0 }));

/** @param {{message: string, action?: {label: string, onPress: Function}}} toast */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function showErrorToast(error) {
  showToast({ message: error.userMessage ?? "That didn't work. Nothing was changed." });
}

export function hideToast() {
  useToastStore.setState({ toast: null, height: 0 });
}

export function setToastHeight(height) {
  useToastStore.setState(({ toast }) => ({ height: toast ? height : 0 }));
}

/** Announces each toast to a screen reader, and hides it after its duration. */
export function useToastEffects() {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.action ? UNDO_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);
}
