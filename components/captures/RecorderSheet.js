import { useState } from "react";

import { useServices } from "../../context/services";
import { usePermissionRequest } from "../../hooks/captures/usePermissionRequest";
import { Button, Sheet, StateMessage } from "../ui";
import { MicrophoneIllustration } from "./MicrophoneIllustration";
import { RecordingSheet } from "./RecordingSheet";

const DENIED_NOTICE = {
  title: "The microphone is off for Heartwood",
  message: "Allow it in settings to record voice notes. It only listens while you record.",
};
const GRANTED_NOTICE = { title: "The microphone is ready" };

/** Asks for the microphone and records at once. After a visit to settings it waits for a tap. */
export function RecorderSheet({ onCaptured }) {
  const { audio } = useServices();
  const isGranted = usePermissionRequest(audio);
  const [showsNotice, setShowsNotice] = useState(false);
  if (isGranted === false && !showsNotice) setShowsNotice(true);

  if (isGranted === null) return null;
  if (isGranted && !showsNotice) return <RecordingSheet onCaptured={onCaptured} />;

  const button = isGranted ? (
    <Button label="Start recording" onPress={() => setShowsNotice(false)} />
  ) : (
    <Button label="Open settings" onPress={audio.openSettings} />
  );
  return (
    <Sheet footer={button} title="Voice note">
      <StateMessage
        {...(isGranted ? GRANTED_NOTICE : DENIED_NOTICE)}
        illustration={<MicrophoneIllustration status={isGranted ? "ready" : "denied"} />}
      />
    </Sheet>
  );
}
