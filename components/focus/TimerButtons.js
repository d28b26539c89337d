import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Square from "lucide-react-native/icons/square";

import { openSheet } from "../../context/sheets";
import { canReceivePoints } from "../../domain/focus/focusTimer";
import { useProjectOptions } from "../../hooks/projects/projectQueries";
import { Button, ButtonRow } from "../ui";

export function TimerButtons({ page: { timer, project }, controller }) {
  const options = useProjectOptions();
  if (!timer) return <Button icon={Play} label="Start" onPress={controller.startSession} />;
  if (timer.phase === "break") {
    return (
      <Button
        icon={SkipForward}
        label="Skip break"
        onPress={controller.skipBreak}
        variant="secondary"
      />
    );
  }

  function chooseProject() {
    if (options.length === 0)
      openSheet("projectForm", { onCreated: ({ id }) => controller.reassignProject(id) });
    else
      openSheet("picker", {
        title: "Give this time to",
        options,
        onSelect: controller.reassignProject,
      });
  }

  const isPaused = Boolean(timer.pausedAt);
  return (
    <ButtonRow>
      <Button icon={Square} label="Stop" onPress={controller.stopSession} variant="secondary" />
      {canReceivePoints(project) ? (
        <Button
          icon={isPaused ? Play : Pause}
          label={isPaused ? "Resume" : "Pause"}
          onPress={() => controller.setPaused(!isPaused)}
        />
      ) : (
        <Button
          label={options.length === 0 ? "Plant a seed" : "Choose project"}
          onPress={chooseProject}
        />
      )}
    </ButtonRow>
  );
}
