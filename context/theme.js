import { StyleSheet, useColorScheme } from "react-native";
import { create } from "zustand";

import { palettes } from "../design";

/** `appearance` is "system", "light" or "dark". */
export const useAppearanceStore = create(() => ({ appearance: "system" }));

export function useThemeName() {
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const appearance = useAppearanceStore((state) => state.appearance);
  return appearance === "system" ? systemThemeName : appearance;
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
