import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

/** A shoot inside a timer's ring. */
export function FocusIllustration() {
  const { tree, border, growth } = useColors();
  return (
    <Illustration>
      <Circle cx={180} cy={206} fill="none" r={60} stroke={border} strokeWidth={5} />
      <Path
        d="M180 146a60 60 0 1 1 -52 90"
        fill="none"
        stroke={growth}
        strokeLinecap="round"
        strokeWidth={5}
      />
      <Path
        d="M180 264q-4 -30 1 -56"
        fill="none"
        stroke={tree.stem}
        strokeLinecap="round"
        strokeWidth={4}
      />
      <Path d={buildLeafPath({ x: 178, y: 228 }, -2.5, 36)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 180, y: 211 }, -0.9, 38)} fill={tree.foliage[4]} />
    </Illustration>
  );
}
