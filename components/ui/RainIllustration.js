import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration } from "./Illustration";
import { Sprout } from "./Sprout";

/** A sprout under a rain cloud, for something that failed and can be tried again. */
export function RainIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path
        d="M146 178a17 17 0 0 1 1-34a26 26 0 0 1 49-7a21 21 0 1 1 12 41Z"
        fill={tree.openLeafFill}
        stroke={tree.openLeafStroke}
        strokeWidth={3}
      />
      <Path
        d="M148 190l-3 9M170 190l-3 9M192 190l-3 9M214 190l-3 9M140 213l-3 9M218 213l-3 9"
        stroke={tree.openLeafStroke}
        strokeWidth={3}
      />
      <Sprout scale={0.8} x={180} />
    </Illustration>
  );
}
