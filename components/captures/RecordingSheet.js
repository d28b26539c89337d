import CircleAlert from "lucide-react-native/icons/circle-alert";
import Mic from "lucide-react-native/icons/mic";
import { StyleSheet, View } from "react-native";

import { MAX_RECORDING_SECONDS } from "../../constants/limits";
import { spacing } from "../../design";
import { formatSeconds } from "../../domain/captures/captureText";
import { useRecorderController } from "../../hooks/captures/useRecorderController";
import { Badge, Banner, Button, ButtonRow, Sheet, StateMessage, Text } from "../ui";
import { MicrophoneIllustration } from "./MicrophoneIllustration";
import { Waveform } from "./Waveform";

export function RecordingSheet({ onCaptured }) {
  const { status, meter, saveRecording, discardRecording } = useRecorderController({ onCaptured });
  const hasSaveFailed = status === "saveFailed";

  if (status === "startFailed") {
    return (
      <Sheet title="Voice note">
        <StateMessage
          illustration={<MicrophoneIllustration status="failed" />}
          message="A call or another app may be using it. Try again in a moment."
          title="The microphone didn't start"
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      {hasSaveFailed && (
        <Banner
          icon={CircleAlert}
          message="Couldn't save. Your recording is still here."
          tone="danger"
        />
      )}
      <ButtonRow>
        <Button label="Discard" onPress={discardRecording} variant="secondary" />
        <Button
          isDisabled={status === "starting"}
          label={hasSaveFailed ? "Try again" : "Stop and save"}
          onPress={saveRecording}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      footer={footer}
      isDirty
      onBeforeDismiss={saveRecording}
      title="Voice note"
      titleAccessory={
        status === "recording" && <Badge icon={Mic} label="Recording" tone="danger" />
      }
    >
      <View style={styles.timer}>
        <Text role="timer" style={styles.time} variant="hero">
          {formatSeconds(meter.elapsedSec)}
        </Text>
        <Text color="textMuted" variant="label">
          of {formatSeconds(MAX_RECORDING_SECONDS)}
        </Text>
      </View>
      <View style={styles.meter}>
        <Waveform color="growth" height={72} levels={meter.levels} progress={1} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: "center", paddingTop: spacing.md },
  time: { fontVariant: ["tabular-nums"] },
  meter: { paddingVertical: spacing.md },
});
