import { use } from "react";
import { StyleSheet, TextInput as NativeTextInput } from "react-native";

import { useServices } from "../../context/services";
import { SheetEntryContext } from "../../context/sheets";
import { useColors, useThemeName } from "../../context/theme";
import { typography } from "../../design";

/** An undecorated, themed input. Inside a sheet it moves the sheet above the keyboard. */
export function TextInput({ label, variant = "body", style, ...inputProps }) {
  const colors = useColors();
  const themeName = useThemeName();
  const { SheetTextInput } = useServices();
  const Input = use(SheetEntryContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      aria-label={label}
      cursorColor={colors.growth}
      keyboardAppearance={themeName}
      placeholderTextColor={colors.textMuted}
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
