import { useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useToastStore } from "../../context/toast";
import { spacing } from "../../design";

/** Returns the height that a toast at the top of the window takes, or 0 without one. */
export function useToastInset() {
  return useToastStore(({ height }) => (height > 0 ? height + spacing.sm : 0));
}

/**
 * Returns the props that keep a sheet's header below a toast at the top of the window. `topInset`
 * never shrinks, so the sheet does not move under a finger when the toast times out.
 */
export function useToastClearance() {
  const minTopInset = useSafeAreaInsets().top + spacing.md;
  const neededClearance = useToastInset();
  const [clearance, setClearance] = useState(neededClearance);
  const animatedPosition = useSharedValue(Infinity);

  useAnimatedReaction(
    () => neededClearance > clearance && animatedPosition.get() < minTopInset + neededClearance,
    (isCovered) => {
      if (isCovered) scheduleOnRN(setClearance, neededClearance);
    },
  );

  return { animatedPosition, topInset: minTopInset + clearance };
}
