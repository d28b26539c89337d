import { mapValues } from "es-toolkit/object/mapValues";
import { StyleSheet, Text as NativeText } from "react-native";

import { createThemedStyles } from "../../context/theme";
import { typography } from "../../design";

// Display sizes are already large, so they grow less than text does, as the system's own do.
const MAX_FONT_SCALES = { hero: 1.2, wordmark: 1.2, title: 1.4, heading: 1.6, tab: 1.25 };

/** `variant` is a key of `typography` and `color` a key of the palette. */
export function Text({ variant = "body", color = "text", align, style, ...textProps }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], align && { textAlign: align }, style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const useColorStyles = createThemedStyles(({ tree, ...colors }) =>
  mapValues(colors, (color) => ({ color })),
);
