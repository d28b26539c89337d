import { Path } from "react-native-svg";

import { useColors } from "../../context/theme";
import { buildLeafPath } from "../../domain/tree/shapes";

/** A leaf for an `Illustration`. It grows from (`x`, `y`) toward `angle`, in radians. */
export function Leaf({ x, y, angle, length, isPale = false, ...pathProps }) {
  const { tree } = useColors();
  return (
    <Path
      d={buildLeafPath({ x, y }, angle, length)}
      fill={tree.foliage[isPale ? 4 : 3]}
      {...pathProps}
    />
  );
}
