import { memo } from "react";
import { StyleSheet } from "react-native";

import { useFontScale } from "../../context/fontScale";
import { useColors } from "../../context/theme";

// An icon grows with the text beside it, up to what a 44 pt button holds.
const MAX_SCALE = 1.3;

export function useIconSize(size) {
  return size * Math.min(useFontScale(), MAX_SCALE);
}

/** `icon` is imported from `lucide-react-native/icons/<name>`; `color` is a key of the palette. */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  size = 20,
  color = "text",
  strokeWidth = 1.8,
}) {
  const colors = useColors();
  const scaledSize = useIconSize(size);
  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      size={scaledSize}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
