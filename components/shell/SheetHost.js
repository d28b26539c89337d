import { memo, useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";

import { closeAllSheets, SheetEntryContext, useSheetStore } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { SHEET_COMPONENTS } from "./sheetComponents";

function handleRenderError(error) {
  closeAllSheets();
  showErrorToast(error);
}

/** It does not render again when its sheet closes or another one opens over it. */
const SheetContent = memo(function SheetContent({ id, name, props }) {
  const entry = useMemo(() => ({ id, name, props }), [id, name, props]);
  const SheetComponent = SHEET_COMPONENTS[name];
  return (
    <ErrorBoundary fallback={null} onError={handleRenderError}>
      <SheetEntryContext value={entry}>
        <SheetComponent {...props} />
      </SheetEntryContext>
    </ErrorBoundary>
  );
});

/** Renders the sheets that `openSheet` opened. Only the top one can be reached. */
export function SheetHost() {
  const sheets = useSheetStore((state) => state.sheets);
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return sheets.map((sheet) => {
    const isActive = sheet === topSheet;
    return (
      <View
        aria-hidden={!isActive}
        aria-label="Sheet"
        key={sheet.id}
        role="dialog"
        style={[styles.layer, !isActive && styles.inactiveLayer]}
      >
        <SheetContent id={sheet.id} name={sheet.name} props={sheet.props} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  layer: { inset: 0, overflow: "hidden", position: "absolute" },
  // A closing sheet absorbs the second tap of a double tap, which would press a control under it.
  inactiveLayer: { pointerEvents: "box-only" },
});
