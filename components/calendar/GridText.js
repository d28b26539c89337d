import { MAX_GRID_FONT_SCALE } from "../../hooks/calendar/useGridMetrics";
import { Text } from "../ui";

export function GridText(textProps) {
  return <Text maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...textProps} />;
}
