import { memo } from "react";
import { PixelRatio } from "react-native";

import { useColors } from "../../context/theme";

// An icon grows with the text beside it, up to what a 44 pt button holds.
const MAX_SCALE = 1.3;
const FIXED_SIZE_STYLE = { flexShrink: 0 };

/** `icon` is imported from `lucide-react-native/icons/<name>`; `color` is a key of the palette. */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  size = 20,
  color = "text",
  strokeWidth = 1.8,
}) {
  const colors = useColors();
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      size={size * Math.min(PixelRatio.getFontScale(), MAX_SCALE)}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE_STYLE}
    />
  );
});
