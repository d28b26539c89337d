import { formatRemainingTime, getElapsedRatio } from "../../domain/focus/focusTimer";
import { useNow } from "../common/useNow";

// A timer's seconds do not start with the clock's, so the clock is read more often than each second.
const TICK_INTERVAL_MS = 250;

export function useCountdown(timer) {
  const now = useNow(TICK_INTERVAL_MS);
  return {
    label: formatRemainingTime(timer, now),
    elapsedRatio: getElapsedRatio(timer, now),
  };
}
