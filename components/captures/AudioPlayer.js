import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { spacing } from "../../design";
import { formatSeconds } from "../../domain/captures/captureText";
import { useAudioPlayback } from "../../hooks/captures/useAudioPlayback";
import { Card, IconButton, Text } from "../ui";
import { PlayButton } from "./PlayButton";
import { Waveform } from "./Waveform";

const SKIP_SECONDS = 10;
const SLIDER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

export function AudioPlayer({ capture }) {
  const playback = useAudioPlayback(capture);
  const { positionSec, durationSec, seekTo } = playback;
  const [width, setWidth] = useState(1);
  const skipBack = () => seekTo(positionSec - SKIP_SECONDS);
  const skipForward = () => seekTo(positionSec + SKIP_SECONDS);
  const seekToTouch = ({ x }) => seekTo((x / width) * durationSec);
  const seekGesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-spacing.xs, spacing.xs]).runOnJS(true).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={seekGesture}>
        <View
          accessibilityActions={SLIDER_ACTIONS}
          accessible
          aria-label="Playback position"
          aria-valuemax={durationSec}
          aria-valuemin={0}
          aria-valuenow={Math.floor(positionSec)}
          aria-valuetext={`${formatSeconds(positionSec)} of ${formatSeconds(durationSec)}`}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "increment" ? skipForward() : skipBack()
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          role="slider"
        >
          <Waveform height={72} levels={capture.audioLevels} progress={playback.progress} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text color="textSecondary" style={styles.time} variant="label">
          {formatSeconds(positionSec)}
        </Text>
        <Text color="textMuted" style={styles.time} variant="label">
          {formatSeconds(durationSec)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton icon={RotateCcw} label="Back 10 seconds" onPress={skipBack} />
        <PlayButton playback={playback} size={60} />
        <IconButton icon={RotateCw} label="Forward 10 seconds" onPress={skipForward} />
      </View>
      {playback.isFileMissing && (
        <Text align="center" color="textMuted" variant="supporting">
          This recording hasn't reached this phone yet.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { fontVariant: ["tabular-nums"] },
  controls: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.xxl,
    justifyContent: "center",
  },
});
