import { Ellipse, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "./Illustration";

/** The picture for something that is missing. */
export function StumpIllustration() {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M150 226c1 22-2 34-16 43q46 9 92 0c-14-9-17-21-16-43Z" fill={tree.root} />
      <Ellipse
        cx={180}
        cy={226}
        fill={tree.harvestedFoliage[4]}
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
      <Path
        d="M210 250c13-4 18-17 17-36"
        fill="none"
        stroke={tree.stem}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Path d={buildLeafPath({ x: 227, y: 216 }, -1.1, 27)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 227, y: 218 }, -2.2, 20)} fill={tree.foliage[4]} />
    </Illustration>
  );
}
