import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const ATTACHED_SEED_ANGLES = [-140, -108, -76, -44, -12, 20, 118, 150];
const SEED_TRANSFORMS = [
  ...ATTACHED_SEED_ANGLES.map((angle) => `translate(154 186) rotate(${angle})`),
  "translate(188 184) rotate(42)",
  "translate(216 210) rotate(58) scale(0.9)",
  "translate(230 168) rotate(30) scale(0.85)",
];

/** A dandelion whose seeds are on their way. */
export function DandelionIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M150 270q-8-44 4-80" fill="none" stroke={tree.stem} strokeWidth={4} />
      <Leaf angle={-2.5} length={36} x={149} y={266} />
      <Leaf angle={-0.65} isPale length={34} x={149} y={264} />
      {SEED_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path
            d="M0-8v-26M-7-32l7 7l7-7"
            fill="none"
            stroke={tree.openLeafStroke}
            strokeWidth={1.6}
          />
          <Ellipse cy={-9} fill={tree.harvestedFoliage[3]} rx={2} ry={4} />
        </G>
      ))}
      <Circle cx={154} cy={186} fill={tree.harvestedFoliage[4]} r={7} />
    </Illustration>
  );
}
