import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatSeconds, getCaptureTitle } from "../../domain/captures/captureText";
import { useAudioPlayback } from "../../hooks/captures/useAudioPlayback";
import { Text, Touchable } from "../ui";
import { PlayButton } from "./PlayButton";
import { Waveform } from "./Waveform";

export function AudioPreview({ capture, details, ...touchableProps }) {
  const playback = useAudioPlayback(capture);

  return (
    <View style={styles.preview}>
      <PlayButton playback={playback} />
      <Touchable {...touchableProps} style={styles.content}>
        {capture.text ? <Text numberOfLines={2}>{getCaptureTitle(capture)}</Text> : null}
        <View style={styles.timeline}>
          <Waveform height={28} levels={capture.audioLevels} progress={playback.progress} />
          <Text color="textSecondary" style={styles.time} variant="label">
            {formatSeconds(playback.positionSec || playback.durationSec)}
          </Text>
        </View>
        <Text color="textMuted" numberOfLines={1} variant="caption">
          {playback.isFileMissing ? "Not on this phone yet" : details}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", flex: 1, flexDirection: "row", gap: spacing.md },
  content: { flex: 1, gap: spacing.xs, paddingVertical: 14 },
  timeline: { alignItems: "center", flexDirection: "row", gap: 10 },
  time: { fontVariant: ["tabular-nums"] },
});
