import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while the caller is mounted. The latest caller wins. */
export function useBackButton(onBack) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
