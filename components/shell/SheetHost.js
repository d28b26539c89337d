import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";

import { closeAllSheets, SheetEntryContext, useSheetStore } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { SHEET_COMPONENTS } from "./sheetComponents";

function handleRenderError(error) {
  closeAllSheets();
  showErrorToast(error);
}

/** Renders the sheets that `openSheet` opened. Only the top one can be reached. */
export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return sheets.map((sheet) => {
    const SheetComponent = SHEET_COMPONENTS[sheet.name];
    const isActive = sheet === topSheet;
    return (
      <View
        aria-hidden={!isActive}
        aria-label="Sheet"
        key={sheet.id}
        role="dialog"
        style={[styles.layer, !isActive && styles.inactiveLayer]}
      >
        <ErrorBoundary fallback={null} onError={handleRenderError}>
          <SheetEntryContext value={sheet}>
            <SheetComponent {...sheet.props} />
          </SheetEntryContext>
        </ErrorBoundary>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  layer: { inset: 0, overflow: "hidden", position: "absolute" },
  // A closing sheet absorbs the second tap of a double tap, which would press a control under it.
  inactiveLayer: { pointerEvents: "box-only" },
});
