import { G, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

const PAGE_TRANSFORMS = ["translate(108 212) rotate(-10)", "translate(210 204) rotate(10)"];

/** A sprout between two pages. */
export function ImportIllustration() {
  const { tree, card, textMuted } = useColors();
  return (
    <Illustration>
      {PAGE_TRANSFORMS.map((transform) => (
        <G key={transform} stroke={textMuted} strokeWidth={1.5} transform={transform}>
          <Rect fill={card} height={58} rx={6} width={44} />
          <Path d="M10 16h24M10 27h24M10 38h14" />
        </G>
      ))}
      <Path d="M180 269q-7-45 0-88" fill="none" stroke={tree.stem} strokeWidth={5} />
      <Leaf angle={-0.9} length={44} x={180} y={183} />
      <Leaf angle={-2.3} isPale length={38} x={178} y={198} />
    </Illustration>
  );
}
