import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration, Sprout } from "../ui";

export function BenchIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M136 268v-70M204 268v-70" stroke={tree.root} strokeLinecap="round" strokeWidth={6} />
      <Path
        d="M126 205h88M126 221h88M120 243h100"
        stroke={tree.bark}
        strokeLinecap="round"
        strokeWidth={10}
      />
      <Path d={buildLeafPath({ x: 180, y: 176 }, -0.6, 28)} fill={tree.harvestedFoliage[3]} />
      <Sprout scale={0.7} x={246} y={272} />
    </Illustration>
  );
}
