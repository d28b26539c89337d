import { useSegments } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { answerDialog } from "../../context/dialog";
import { removeAllSheets, useSheetStore } from "../../context/sheets";
import { hideToast, useToastStore } from "../../context/toast";
import { layout, spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { useFocusState } from "../../hooks/focus/focusQueries";
import { Dialog, Toast } from "../ui";
import { SheetHost } from "./SheetHost";

// The toast stays clear of a screen's footer, and on a tab also of the tab bar and the focus bar.
const TOAST_OFFSET = 108;
const TAB_TOAST_OFFSET = 148;

function clearOverlays() {
  removeAllSheets();
  hideToast();
  answerDialog(false);
}

function PositionedToast({ hasSheet }) {
  const insets = useSafeAreaInsets();
  const { pagePadding, hasLargeText } = usePageLayout();
  const isOnTab = useSegments().includes("(tabs)");
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const focusBarHeight = useFocusState().timer ? layout.touchTarget : 0;
  // With large text, a footer stacks its buttons.
  const footerOffset = TOAST_OFFSET + (hasLargeText ? layout.buttonHeight : 0);
  const bottom = insets.bottom + (isOnTab ? TAB_TOAST_OFFSET + focusBarHeight : footerOffset);
  const toastPosition =
    hasSheet || isKeyboardVisible ? { top: insets.top + spacing.md } : { bottom };

  return (
    <View style={[styles.toast, toastPosition, { left: pagePadding, right: pagePadding }]}>
      <Toast />
    </View>
  );
}

/** Draws the sheets, the toast and the dialog over `children`, and clears them on sign-out. */
export function OverlayHost({ children }) {
  const hasSheet = useSheetStore((state) => state.sheets.some((sheet) => !sheet.isClosing));
  const hasToast = useToastStore((state) => state.toast !== null);

  useEffect(() => clearOverlays, []);

  return (
    <View style={styles.fill}>
      <View aria-hidden={hasSheet} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <SheetHost />
      {hasToast && <PositionedToast hasSheet={hasSheet} />}
      <Dialog />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, toast: { position: "absolute" } });
