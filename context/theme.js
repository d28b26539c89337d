import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { create } from "zustand";

import { palettes } from "../design";

/** `appearance` is "system", "light" or "dark". */
export const useAppearanceStore = create(() => ({ appearance: "system" }));

const ThemeNameContext = createContext(null);

/** Every text and icon reads the theme, so only this provider subscribes to the system's. */
export function ThemeNameProvider({ children }) {
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const appearance = useAppearanceStore((state) => state.appearance);
  const themeName = appearance === "system" ? systemThemeName : appearance;
  return <ThemeNameContext value={themeName}>{children}</ThemeNameContext>;
}

export function useThemeName() {
  return use(ThemeNameContext);
}

export function useColors() {
  return palettes[useThemeName()];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles(buildStyles) {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
