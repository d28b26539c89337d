import { Ellipse, G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

/** An empty net, and the butterfly that it missed. */
export function NetIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={240}>
      <Path d="M183 270l-17-62" stroke={tree.root} strokeWidth={7} />
      <G transform="translate(158 180) rotate(-15)">
        <Path
          d="M-4-30c-34 0-58 24-58 56q0 12 12 10q24-4 46-6Z"
          fill={tree.openLeafFill}
          stroke={tree.openLeafStroke}
          strokeWidth={2.5}
        />
        <Path
          d="M-28-24q-12 28 0 56M-45-10q-6 22 0 44M-18-12q-26 10-42 40M-18 12q-20 4-38 22"
          fill="none"
          stroke={tree.openLeafStroke}
          strokeWidth={1.2}
        />
        <Ellipse fill={tree.openLeafFill} rx={20} ry={30} stroke={tree.bark} strokeWidth={5} />
      </G>
      <Path
        d="M186 190c22 16 40 4 30-6s-16 14 4 8q10-4 13-12"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeDasharray="1 6"
        strokeWidth={2}
      />
      <G transform="translate(240 160) rotate(24)">
        <Path
          d="M0 0c-6-22-26-22-23-8q2 8 23 8c6-22 26-22 23-8q-2 8-23 8Z"
          fill={tree.harvestedFoliage[3]}
        />
        <Path
          d="M0 0c-22-2-18 18-8 15q6-3 8-15c22-2 18 18 8 15q-6-3-8-15Z"
          fill={tree.harvestedFoliage[4]}
        />
        <Path d="M0-8v17" stroke={tree.bark} strokeWidth={4} />
      </G>
      <Sprout scale={0.55} x={226} y={271} />
    </Illustration>
  );
}
