import { Appearance } from "react-native";

export const systemAppearance = {
  /** Makes the keyboard, pickers and share sheet follow the app's theme. */
  applyAppearance(appearance) {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  },
};
