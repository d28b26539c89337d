import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { answerDialog } from "../../context/dialog";
import { removeAllSheets, useHasOpenSheet } from "../../context/sheets";
import { hideToast, useToastEffects } from "../../context/toast";
import { spacing } from "../../design";
import { Dialog, Toast } from "../ui";
import { SheetHost } from "./SheetHost";

function clearOverlays() {
  removeAllSheets();
  hideToast();
  answerDialog(false);
}

/**
 * Draws the sheets and the dialog over `children`, and clears them on sign-out. While a sheet is
 * open, the toast moves from the screen to the top of the window.
 */
export function OverlayHost({ children }) {
  const insets = useSafeAreaInsets();
  const hasSheet = useHasOpenSheet();

  useToastEffects();
  useEffect(() => clearOverlays, []);

  return (
    <View style={styles.fill}>
      <View aria-hidden={hasSheet} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <SheetHost />
      {hasSheet && <Toast position={{ top: insets.top + spacing.md }} />}
      <Dialog />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
