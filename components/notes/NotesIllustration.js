import { G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const PAGE_TRANSFORMS = ["translate(102 188) rotate(-7)", "translate(196 180) rotate(6)"];

export function NotesIllustration() {
  const { tree, card, controlBorder } = useColors();
  return (
    <Illustration>
      {PAGE_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Rect fill={card} height={84} rx={8} stroke={tree.bark} strokeWidth={2.5} width={64} />
          <Path d="M13 18h24" stroke={tree.stem} strokeWidth={4} />
          <Path d="M13 35h38M13 48h38M13 61h22" stroke={controlBorder} strokeWidth={2.5} />
        </G>
      ))}
      <Path d="M136 183c8-42 78-44 92-1" fill="none" stroke={tree.stem} strokeWidth={3} />
      <Leaf angle={-0.7} length={28} x={186} y={151} />
      <Leaf angle={-2} isPale length={22} x={156} y={157} />
    </Illustration>
  );
}
