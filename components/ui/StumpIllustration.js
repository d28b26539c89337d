import { Ellipse, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration } from "./Illustration";
import { Leaf } from "./Leaf";

/** The picture for something that is missing. */
export function StumpIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M150 226c1 22-2 34-16 43q46 9 92 0c-14-9-17-21-16-43Z" fill={tree.root} />
      <Ellipse
        cx={180}
        cy={226}
        fill={tree.straw}
        rx={29}
        ry={10}
        stroke={tree.bark}
        strokeWidth={3}
      />
      <Ellipse
        cx={180}
        cy={226}
        fill="none"
        rx={17}
        ry={5.5}
        stroke={tree.bark}
        strokeWidth={1.2}
      />
      <Ellipse cx={180} cy={226} fill={tree.bark} rx={6} ry={2} />
      <Path d="M210 250c13-4 18-17 17-36" fill="none" stroke={tree.stem} strokeWidth={3} />
      <Leaf angle={-1.1} length={27} x={227} y={216} />
      <Leaf angle={-2.2} isPale length={20} x={227} y={218} />
    </Illustration>
  );
}
