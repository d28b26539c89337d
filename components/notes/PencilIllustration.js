import { G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A page that is not written yet, and a pencil in leaf. */
export function PencilIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Rect
        fill={tree.openLeafFill}
        height={100}
        rx={9}
        stroke={tree.openLeafStroke}
        strokeDasharray="2 7"
        strokeWidth={2.5}
        transform="translate(112 172) rotate(-5)"
        width={78}
      />
      <Path
        d="M134 238c6-16 12-14 10-4s8 4 12-3s2 9 20 3"
        fill="none"
        stroke={tree.stem}
        strokeWidth={2.5}
      />
      <G transform="translate(208 268) rotate(14)">
        <Path d="M0-96q-2-10 1-18" fill="none" stroke={tree.stem} strokeWidth={3} />
        <Leaf angle={-0.8} length={26} x={1} y={-112} />
        <Leaf angle={-2.5} isPale length={21} x={0} y={-107} />
        <Path d="M-9-22L0 0l9-22Z" fill={tree.bark} />
        <Path d="M-3.5-8L0 1l3.5-9Z" fill={tree.foliage[3]} />
        <Path d="M-9-22v-70q0-5 5-5h8q5 0 5 5v70Z" fill={tree.harvestedFoliage[3]} />
        <Path d="M0-26v-56" stroke={tree.straw} strokeWidth={5} />
      </G>
    </Illustration>
  );
}
