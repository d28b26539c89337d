import { BREAK_MINUTES } from "../../domain/focus/focusTimer";
import { DoubleTapGuard, Text } from "../ui";
import { TimerButtons } from "./TimerButtons";

function describeNextStep(timer, plannedMin) {
  if (!timer) return `+${plannedMin} points, then a ${BREAK_MINUTES}-minute break`;
  if (timer.phase === "break") return "Stand up and stretch";
  return timer.pausedAt ? "Paused" : `Then a ${BREAK_MINUTES}-minute break`;
}

export function FocusFooter({ page, controller }) {
  return (
    <>
      <Text align="center" color="textMuted" variant="label">
        {describeNextStep(page.timer, controller.plannedMin)}
      </Text>
      <DoubleTapGuard contentKey={`${page.timer?.phase} ${page.timer?.pausedAt}`}>
        <TimerButtons controller={controller} page={page} />
      </DoubleTapGuard>
    </>
  );
}
