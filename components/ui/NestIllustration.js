import { Ellipse, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration } from "./Illustration";
import { Leaf } from "./Leaf";

/** An empty nest on a twig, for a picker with no option to show. */
export function NestIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={150}>
      <Path d="M84 264q90 6 168-14" fill="none" stroke={tree.root} strokeWidth={8} />
      <Leaf angle={-0.9} length={42} x={248} y={251} />
      <Leaf angle={0.1} isPale length={34} x={250} y={251} />
      <Path d="M118 214c-12 64 126 64 114 0Z" fill={tree.bark} />
      <Ellipse
        cx={175}
        cy={213}
        fill={tree.soil}
        rx={53}
        ry={14}
        stroke={tree.root}
        strokeWidth={12}
      />
      <Path
        d="M102 206q30 28 84 24M250 204q-22 26-56 22M108 238l20-8M244 240l-22-10M132 196q30-6 58 2M178 196l46 2"
        fill="none"
        stroke={tree.harvestedFoliage[3]}
        strokeWidth={3.5}
      />
      <Path
        d="M130 238q28 12 52 6M160 254q32 2 56-16"
        fill="none"
        stroke={tree.straw}
        strokeWidth={3.5}
      />
      <Leaf angle={-0.6} isPale length={42} x={160} y={178} />
    </Illustration>
  );
}
