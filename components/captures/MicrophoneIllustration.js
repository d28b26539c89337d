import { Path, Rect } from "react-native-svg";

import { useColors } from "../../context/theme";
import { Illustration, Leaf } from "../ui";

// Sound waves, two letters Z and a tangled line.
const STATUS_PATHS = {
  ready: "M224 162q8 14 0 28M238 154q13 22 0 44M136 162q-8 14 0 28M122 154q-13 22 0 44",
  denied: "M218 156h13l-13 14h13M240 136h9l-9 10h9",
  failed: "M214 172c34 6 44-34 22-32c-18 2-12 28 6 22c20-8 0-28-12-10c-8 16 22 20 32 2",
};

/** A microphone that grows like a flower. `status` is a key of `STATUS_PATHS`. */
export function MicrophoneIllustration({ status }) {
  const { tree } = useColors();
  return (
    <Illustration width={240}>
      <Path
        d="M180 269q-4-24 0-46M150 190c0 44 60 44 60 0"
        fill="none"
        stroke={tree.stem}
        strokeWidth={4.5}
      />
      <Leaf angle={-2.6} length={36} x={178} y={260} />
      <Leaf angle={-0.45} isPale length={34} x={178} y={252} />
      <Rect
        fill={tree.straw}
        height={68}
        rx={19}
        stroke={tree.bark}
        strokeWidth={3}
        width={38}
        x={161}
        y={143}
      />
      <Path
        d="M162 166h12M162 177h12M162 188h12M186 166h12M186 177h12M186 188h12"
        stroke={tree.bark}
        strokeWidth={2.5}
      />
      <Path d={STATUS_PATHS[status]} fill="none" stroke={tree.openLeafStroke} strokeWidth={3} />
    </Illustration>
  );
}
