import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A bell-shaped flower on an arching stem. */
export function ReminderIllustration() {
  const { tree } = useColors();
  const [, , , bellColor, highlightColor] = tree.harvestedFoliage;
  return (
    <Illustration>
      <Path
        d="M160 269c-6 -50 -4 -112 26 -114c14 -1 20 10 20 22"
        fill="none"
        stroke={tree.stem}
        strokeWidth={4}
      />
      <Leaf angle={-2.35} length={42} x={158} y={252} />
      <Leaf angle={-0.6} isPale length={34} x={159} y={260} />
      <Circle cx={206} cy={215} fill={highlightColor} r={6} />
      <Path
        d="M206 174c-13 0 -17 12 -17 22c0 8 -3 12 -7 16q24 7 48 0c-4 -4 -7 -8 -7 -16c0 -10 -4 -22 -17 -22Z"
        fill={bellColor}
      />
      <Path
        d="M236 180q7 9 6 20M246 173q10 13 8 29"
        fill="none"
        stroke={highlightColor}
        strokeWidth={2}
      />
    </Illustration>
  );
}
