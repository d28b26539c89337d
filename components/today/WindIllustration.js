import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

/** Loose leaves in a gust. */
export function WindIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M112 200h58a14 14 0 1 0-13-19M126 216h66M116 232h44a11 11 0 1 1-10 15"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Path d={buildLeafPath({ x: 200, y: 190 }, -0.9, 40)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 192, y: 240 }, 0.4, 34)} fill={tree.foliage[4]} />
      <Path
        d={buildLeafPath({ x: 212, y: 216 }, -0.25, 38)}
        fill={tree.openLeafFill}
        stroke={tree.openLeafStroke}
        strokeWidth={2.5}
      />
    </Illustration>
  );
}
