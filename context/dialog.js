import { Keyboard } from "react-native";
import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

export function answerDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/**
 * Shows a dialog and resolves to whether the user confirmed it.
 *
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean}} options
 */
export function requestConfirmation(options) {
  answerDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export function confirmDiscard() {
  return requestConfirmation({
    title: "Discard your changes?",
    message: "They haven't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}
