// Lucide draws each stroke as a native view. These icons repeat on every row of a list, so each is
// Lucide's drawing as one path.
import Svg, { Path } from "react-native-svg";

const ELLIPSIS_PATH = [5, 12, 19].map((x) => `M${x} 11a1 1 0 0 0 0 2a1 1 0 0 0 0-2`).join("");
const SUNRISE_PATH =
  "M12 3v6M9 6l3-3 3 3M16 17a4 4 0 0 0-8 0M19.07 9.93l-1.41 1.41M4.93 9.93l1.41 1.41M2 17h2M20 17h2M22 21H2";

function PathIcon({ path, color, size, strokeWidth, ...svgProps }) {
  return (
    <Svg {...svgProps} height={size} viewBox="0 0 24 24" width={size}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
}

export function RowEllipsis(props) {
  return <PathIcon {...props} path={ELLIPSIS_PATH} />;
}

export function RowSunrise(props) {
  return <PathIcon {...props} path={SUNRISE_PATH} />;
}
