import { G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A rake that waits for the first leaves to fall. */
export function RakeIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <G transform="translate(154 268) rotate(12)">
        <Path d="M0-44v-90" stroke={tree.bark} strokeWidth={7} />
        <Path
          d="M0-48L-34-2v7M0-48L-20-3v7M0-48L-7-5v7M0-48L7-7v7M0-48l20 38v7M0-48l33 35v7M-20-22q19 2 38-7"
          fill="none"
          stroke={tree.openLeafStroke}
          strokeWidth={3}
        />
        <Path d="M0-46v-10" stroke={tree.root} strokeWidth={10} />
      </G>
      <Path
        d="M232 148c-16 10 12 20-2 36"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeDasharray="1 6"
        strokeWidth={2}
      />
      <Leaf angle={2} length={34} x={230} y={190} />
      <Leaf angle={-0.35} fill={tree.harvestedFoliage[3]} length={30} x={204} y={269} />
      <Leaf angle={-2.7} isPale length={28} x={260} y={272} />
    </Illustration>
  );
}
