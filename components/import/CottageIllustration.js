import { Circle, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

/** A cottage with a light on, beside its tree. */
export function CottageIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M236 270v-62" stroke={tree.bark} strokeWidth={6} />
      <Path
        d="M220 226a18 18 0 0 1-8-32a24 24 0 0 1 47-4a19 19 0 0 1-5 36Z"
        fill={tree.foliage[1]}
      />
      <Leaf angle={-1.5} length={22} x={236} y={202} />
      <Leaf angle={-0.6} isPale length={20} x={237} y={215} />
      <Leaf angle={-2.5} isPale length={18} x={235} y={217} />
      <Path d="M180 186v-22" stroke={tree.root} strokeWidth={11} />
      <Path
        d="M116 208l42-40l42 40v61h-84Z"
        fill={tree.openLeafFill}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Path d="M107 213l51-49l51 49" fill="none" stroke={tree.bark} strokeWidth={9} />
      <Path d="M128 268v-28a12 12 0 0 1 24 0v28Z" fill={tree.fruit} />
      <Rect fill={tree.harvestedFoliage[4]} height={24} rx={4} width={24} x={165} y={226} />
      <Path d="M177 226v24M165 238h24" stroke={tree.openLeafFill} strokeWidth={2} />
      <Circle cx={158} cy={200} fill={tree.harvestedFoliage[4]} r={6} />
      <Path
        d="M182 149c-4-12 14-8 12-20"
        fill="none"
        stroke={tree.openLeafStroke}
        strokeDasharray="1 6"
        strokeWidth={2.5}
      />
    </Illustration>
  );
}
