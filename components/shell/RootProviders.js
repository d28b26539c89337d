import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ClockProvider } from "../../context/clock";
import { FontScaleProvider } from "../../context/fontScale";
import { ThemeNameProvider, useThemeName } from "../../context/theme";
import { palettes } from "../../design";

// The navigators paint this background during a transition.
const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
};

function ThemedProviders({ children }) {
  const themeName = useThemeName();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
          <StatusBar style={themeName === "dark" ? "light" : "dark"} />
          <ClockProvider>{children}</ClockProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function RootProviders({ children }) {
  return (
    <ThemeNameProvider>
      <FontScaleProvider>
        <ThemedProviders>{children}</ThemedProviders>
      </FontScaleProvider>
    </ThemeNameProvider>
  );
}
