import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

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
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Path d={buildLeafPath({ x: 158, y: 252 }, -2.35, 42)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 159, y: 260 }, -0.6, 34)} fill={tree.foliage[4]} />
      <Circle cx={206} cy={215} fill={highlightColor} r={6} />
      <Path
        d="M206 174c-13 0 -17 12 -17 22c0 8 -3 12 -7 16q24 7 48 0c-4 -4 -7 -8 -7 -16c0 -10 -4 -22 -17 -22Z"
        fill={bellColor}
      />
      <Path
        d="M236 180q7 9 6 20M246 173q10 13 8 29"
        fill="none"
        stroke={highlightColor}
        strokeLinecap="round"
        strokeWidth={2}
      />
    </Illustration>
  );
}
