import { useRef } from "react";

/** Guards against double taps: calls are ignored while the promise of an earlier one is pending. */
export function useSingleFlight(callback) {
  const isPendingRef = useRef(false);

  return function runCallback(...callArguments) {
    if (isPendingRef.current) return;
    const result = callback?.(...callArguments);
    if (!result?.finally) return;
    isPendingRef.current = true;
    result.finally(() => {
      isPendingRef.current = false;
    });
  };
}
