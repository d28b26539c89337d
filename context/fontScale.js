import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

const FontScaleContext = createContext(1);

/** Every icon reads the system's text size, so they share this provider's subscription to it. */
export function FontScaleProvider({ children }) {
  return <FontScaleContext value={useWindowDimensions().fontScale}>{children}</FontScaleContext>;
}

export function useFontScale() {
  return use(FontScaleContext);
}
