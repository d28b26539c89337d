import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { useEffect, useLayoutEffect } from "react";

import { useServices } from "../../context/services";
import { useSessionManager, useSessionState } from "../../context/session";
import { useAppearanceStore } from "../../context/theme";
import { fontAssets } from "../../design/fontAssets";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the cached session are loaded. */
export function useLaunchController() {
  const sessionManager = useSessionManager();
  const { systemAppearance } = useServices();
  const { status, appearance } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = (areFontsLoaded || Boolean(fontError)) && status !== "loading";

  useEffect(() => {
    if (status === "loading") sessionManager.restoreSession();
  }, [sessionManager, status]);

  useLayoutEffect(() => {
    useAppearanceStore.setState({ appearance });
    systemAppearance.applyAppearance(appearance);
  }, [appearance, systemAppearance]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return {
    isReady,
    hasFailed: status === "failed",
    isSignedIn: status === "signedIn",
    retryLaunch: sessionManager.restoreSession,
  };
}
