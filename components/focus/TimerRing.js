import { useCountdown } from "../../hooks/focus/useCountdown";
import { ProgressRing } from "../ui";

export function TimerRing({ timer, ...ringProps }) {
  const { elapsedRatio } = useCountdown(timer);
  const isEarningPoints = timer.phase === "focus" && !timer.pausedAt;
  return (
    <ProgressRing
      {...ringProps}
      ratio={elapsedRatio}
      tone={isEarningPoints ? "growth" : "textMuted"}
    />
  );
}
