import { Circle, Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf, Sprout } from "../ui";

/** A camera on a tripod. A leaf covers its lens if `isDenied`; otherwise the lens is asleep. */
export function CameraIllustration({ isDenied }) {
  const { tree } = useColors();
  return (
    <Illustration>
      <Path d="M180 218l-28 51M180 218l28 51M180 218v46" stroke={tree.root} strokeWidth={6} />
      <Path d="M160 160l6-12h28l6 12Z" fill={tree.bark} stroke={tree.bark} strokeWidth={4} />
      <Path d="M142 154h8" stroke={tree.fruit} strokeWidth={6} />
      <Rect
        fill={tree.straw}
        height={62}
        rx={12}
        stroke={tree.bark}
        strokeWidth={3}
        width={96}
        x={132}
        y={158}
      />
      <Circle cx={215} cy={171} fill={tree.bark} r={3.5} />
      <Circle
        cx={180}
        cy={189}
        fill={tree.openLeafFill}
        r={21}
        stroke={tree.bark}
        strokeWidth={5}
      />
      {isDenied ? (
        <>
          <Path d="M244 272c6-36-14-54-44-66" fill="none" stroke={tree.stem} strokeWidth={4} />
          <Leaf angle={-2.45} length={58} x={203} y={208} />
          <Leaf angle={-0.7} isPale length={28} x={244} y={252} />
        </>
      ) : (
        <>
          <Path
            d="M169 187q11 11 22 0M173 192l-3 4M180 194v5M187 192l3 4M238 150h10l-10 11h10M256 132h7l-7 8h7"
            fill="none"
            stroke={tree.openLeafStroke}
            strokeWidth={2.5}
          />
          <Sprout scale={0.6} x={244} y={272} />
        </>
      )}
    </Illustration>
  );
}
