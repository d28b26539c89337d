import { use } from "react";
import { StyleSheet, TextInput as NativeTextInput } from "react-native";

import { useServices } from "../../context/services";
import { useColors, useThemeName } from "../../context/theme";
import { typography } from "../../design";
import { SheetPartsContext } from "./SheetParts";

/** While it has the focus, its sheet stays above the keyboard and keeps it in view. */
function SheetInput({ onFocus, onBlur, ...inputProps }) {
  const { SheetTextInput } = useServices();
  const { trackFocus, trackBlur } = use(SheetPartsContext);

  function handleFocus(event) {
    trackFocus(event);
    onFocus?.(event);
  }

  function handleBlur(event) {
    trackBlur(event);
    onBlur?.(event);
  }

  return <SheetTextInput {...inputProps} onBlur={handleBlur} onFocus={handleFocus} />;
}

/** An undecorated, themed input. */
export function TextInput({ label, variant = "body", style, ...inputProps }) {
  const colors = useColors();
  const themeName = useThemeName();
  const Input = use(SheetPartsContext) ? SheetInput : NativeTextInput;

  return (
    <Input
      aria-label={label}
      cursorColor={colors.growth}
      keyboardAppearance={themeName}
      placeholderTextColor={colors.textMuted}
      returnKeyType={inputProps.multiline ? undefined : "done"}
      {...inputProps}
      style={[
        typography[variant],
        styles.input,
        inputProps.multiline ? styles.multiline : styles.singleLine,
        { color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: "solid", outlineWidth: 0, padding: 0 },
  multiline: { textAlignVertical: "top" },
  // iOS draws the text of a single-line input off-center when it has a line height.
  singleLine: { lineHeight: undefined },
});
