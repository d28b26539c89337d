import { Circle, Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

export function SearchIllustration() {
  const { tree } = useColors();
  return (
    <Illustration width={240}>
      <Path d="M202 227l34 38" stroke={tree.root} strokeWidth={11} />
      <Circle
        cx={172}
        cy={194}
        fill={tree.openLeafFill}
        r={42}
        stroke={tree.bark}
        strokeWidth={6}
      />
      <Path d="M171 221c2-9 2-16 1-24" fill="none" stroke={tree.stem} strokeWidth={3} />
      <Leaf angle={-0.9} length={32} x={172} y={199} />
      <Leaf angle={-2.4} isPale length={26} x={172} y={202} />
    </Illustration>
  );
}
