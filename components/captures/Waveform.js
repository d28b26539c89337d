import { clamp } from "es-toolkit/math/clamp";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { resampleLevels } from "../../domain/captures/audioLevels";

const BAR_WIDTH = 3;
const BAR_SPACING = 6.5;

/** Bars for `levels` from 0 to 1. The first `progress` of them, a ratio, are drawn in `color`. */
export function Waveform({ levels, progress, height, color = "text" }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_SPACING);
  const playedBarCount = Math.round(progress * barCount);
  const barPaths = resampleLevels(levels, barCount).map((level, index) => {
    const x = ((index + 0.5) * width) / barCount;
    const length = Math.max(1, clamp(level, 0, 1) * (height - BAR_WIDTH));
    return `M${x} ${(height - length) / 2}v${length}`;
  });

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.waveform, { height }]}
    >
      <Svg
        height={height}
        strokeLinecap="round"
        strokeWidth={BAR_WIDTH}
        style={styles.bars}
        width={width}
      >
        <Path d={barPaths.slice(0, playedBarCount).join("")} stroke={colors[color]} />
        <Path d={barPaths.slice(playedBarCount).join("")} stroke={colors.controlBorder} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexGrow: 1, pointerEvents: "none" },
  bars: { position: "absolute" },
});
