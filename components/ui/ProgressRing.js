import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useColors } from "../../context/theme";

/** A ring around `children` that fills clockwise as `ratio` goes from 0 to 1. */
export function ProgressRing({ ratio, size, strokeWidth = 6, tone = "growth", children }) {
  const colors = useColors();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, fill: "none", strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, { height: size, width: size }]}>
      {children}
      <Svg aria-hidden height={size} style={styles.drawing} width={size}>
        <Circle {...circle} stroke={colors.border} />
        {ratio > 0 && (
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeDasharray={[circumference * ratio, circumference]}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { pointerEvents: "none", position: "absolute", transform: [{ rotate: "-90deg" }] },
});
