import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";
import { Illustration } from "../ui";

export function SearchIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={240}>
      <Path d="M202 227l34 38" stroke={tree.root} strokeLinecap="round" strokeWidth={11} />
      <Circle
        cx={172}
        cy={194}
        fill={tree.openLeafFill}
        r={42}
        stroke={tree.bark}
        strokeWidth={6}
      />
      <Path
        d="M171 221c2-9 2-16 1-24"
        fill="none"
        stroke={tree.stem}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Path d={buildLeafPath({ x: 172, y: 199 }, -0.9, 32)} fill={tree.foliage[3]} />
      <Path d={buildLeafPath({ x: 172, y: 202 }, -2.4, 26)} fill={tree.foliage[4]} />
    </Illustration>
  );
}
