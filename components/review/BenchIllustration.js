import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf, Sprout } from "../ui";

export function BenchIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M136 268v-70M204 268v-70" stroke={tree.root} strokeWidth={6} />
      <Path d="M126 205h88M126 221h88M120 243h100" stroke={tree.bark} strokeWidth={10} />
      <Leaf angle={-0.6} fill={tree.harvestedFoliage[3]} length={28} x={180} y={176} />
      <Sprout scale={0.7} x={246} y={272} />
    </Illustration>
  );
}
