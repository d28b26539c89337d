import { Circle, Ellipse, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration } from "./Illustration";
import { Leaf } from "./Leaf";

/** A gate with nothing behind it, for a link to an unknown route. */
export function GateIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M140 212h80M140 250h80M146 250l68-38" stroke={tree.root} strokeWidth={5} />
      <Path
        d="M153 260v-62M171 260v-70M189 260v-70M207 260v-62"
        stroke={tree.harvestedFoliage[4]}
        strokeWidth={10}
      />
      <Path d="M132 268v-80M228 268v-80" stroke={tree.bark} strokeWidth={10} />
      <Circle cx={132} cy={176} fill={tree.bark} r={7} />
      <Circle cx={228} cy={176} fill={tree.bark} r={7} />
      <Ellipse cx={178} cy={278} fill={tree.root} rx={13} ry={3.5} />
      <Ellipse cx={168} cy={291} fill={tree.root} rx={17} ry={4.5} />
      <Path
        d="M240 271c4-20-22-26-14-44q4-8 12-14"
        fill="none"
        stroke={tree.stem}
        strokeWidth={3}
      />
      <Leaf angle={-0.8} length={26} x={237} y={214} />
      <Leaf angle={-0.5} isPale length={24} x={238} y={258} />
    </Illustration>
  );
}
