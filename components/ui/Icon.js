import { useColors } from "../../context/theme";

const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** `icon` is imported from `lucide-react-native/icons/<name>`; `color` is a key of the palette. */
export function Icon({ icon: LucideIcon, size = 20, color = "text", strokeWidth = 1.8 }) {
  const colors = useColors();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE_STYLE}
    />
  );
}
