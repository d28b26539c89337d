import { Circle, Ellipse, G, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Sprout } from "../ui";

const SEED_TRANSFORMS = [
  "translate(215 266) rotate(-20)",
  "translate(235 272) rotate(25)",
  "translate(255 269) rotate(-40)",
];

/** An open seed packet, and a row of seeds. */
export function SeedPacketIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <G transform="translate(158 270) rotate(-7)">
        <Path
          d="M-38-104l9 6l10-6l9 6l10-6l10 6l9-6l10 6l9-6v98q0 6-6 6h-64q-6 0-6-6Z"
          fill={tree.straw}
          stroke={tree.bark}
          strokeWidth={3}
        />
        <Circle cy={-56} fill={tree.openLeafFill} r={26} stroke={tree.bark} strokeWidth={2} />
        <Sprout scale={0.55} x={1} y={-37} />
        <Path d="M-18-17h36" stroke={tree.bark} strokeWidth={3} />
      </G>
      {SEED_TRANSFORMS.map((transform) => (
        <Ellipse fill={tree.bark} key={transform} rx={7} ry={4.5} transform={transform} />
      ))}
    </Illustration>
  );
}
