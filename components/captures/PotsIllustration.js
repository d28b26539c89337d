import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf, Sprout } from "../ui";

const POT_TRANSFORMS = [
  "translate(117 272) scale(0.8)",
  "translate(171 269)",
  "translate(236 271) scale(1.2)",
];
const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** Three pots in order of size, one for each thing that a capture can become. */
export function PotsIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Sprout scale={0.45} x={117} y={238} />
      <Sprout scale={0.7} x={171} y={226} />
      <Path d="M236 220q-4-26 1-46" fill="none" stroke={tree.stem} strokeWidth={3.5} />
      <Leaf angle={-0.6} length={24} x={235} y={208} />
      <Leaf angle={-2.5} isPale length={20} x={234} y={200} />
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          cy={-11}
          fill={tree.harvestedFoliage[4]}
          key={angle}
          rx={6.5}
          ry={9}
          transform={`translate(237 164) rotate(${angle})`}
        />
      ))}
      <Circle cx={237} cy={164} fill={tree.fruit} r={6} />
      {POT_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M-21-34h42l-5 30q-1 4-5 4h-22q-4 0-5-4Z" fill={tree.root} />
          <Rect fill={tree.bark} height={12} rx={4} width={50} x={-25} y={-44} />
          <Rect fill={tree.straw} height={9} rx={2.5} width={18} x={-9} y={-22} />
        </G>
      ))}
    </Illustration>
  );
}
