import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** @param {{message: string, action?: {label: string, onPress: Function}}} toast */
export function showToast(toast) {
  useToastStore.setState({ toast });
}

export function showErrorToast(error) {
  showToast({ message: error.userMessage ?? "That didn't work. Nothing was changed." });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
