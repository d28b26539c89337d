import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function useAppStateChange({ onForeground, onBackground }) {
  const handleChange = useEffectEvent((state) => {
    if (state === "active") onForeground?.();
    if (state === "background") onBackground?.();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
