import { createContext, use } from "react";
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

const DEFAULT_FONT_SIZE = 16;

// Nested text inherits the limit of its parent.
const MaxScaleContext = createContext(Infinity);

function scaleTextStyle(style, scale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

function scaleComponent(component, fontScale) {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const parentMaxScale = use(MaxScaleContext);
    const { allowFontScaling = true, maxFontSizeMultiplier = parentMaxScale } = props;
    const maxScale = allowFontScaling ? maxFontSizeMultiplier : 1;
    const style = scaleTextStyle(props.style, Math.min(fontScale, maxScale));
    return (
      <MaxScaleContext value={maxScale}>{renderUnscaled({ ...props, style }, ref)}</MaxScaleContext>
    );
  };
}

/**
 * Makes the browser's font size setting act as a phone's: react-native-web always reports a
 * `fontScale` of 1, and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function applyBrowserFontScale() {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / DEFAULT_FONT_SIZE;
  if (fontScale === 1) return;

  const updateDimensions = () => Object.assign(Dimensions.get("window"), { fontScale });
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);
  scaleComponent(Text, fontScale);
  scaleComponent(TextInput, fontScale);
}
