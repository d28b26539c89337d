import { StyleSheet, useWindowDimensions, View } from "react-native";

import { fonts, typography } from "../../design";
import { MAX_GRID_FONT_SCALE } from "../../hooks/calendar/useGridMetrics";
import { GridText } from "./GridText";

const MIN_UPRIGHT_WIDTH = 34;
const MIN_CAPTION_WIDTH = 84;
const VERTICAL_PADDING = 4;
const COMPACT_CHARACTER_WIDTH = 5.7;

/** Estimates the width at which no word of `title` is broken across lines. */
function estimateUprightWidth(title) {
  const wordWidths = title.split(/\s+/).map((word) => word.length * COMPACT_CHARACTER_WIDTH);
  return Math.max(MIN_UPRIGHT_WIDTH, ...wordWidths);
}

/** As much of `title` and `caption` as fits `frame`. In a narrow lane the title runs downward. */
export function TileLabel({ title, caption, color, isDone = false, frame }) {
  const { width, height } = frame;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  const isCompact = width < MIN_CAPTION_WIDTH;
  const variant = isCompact ? "tab" : "label";
  const lineHeight = typography[variant].lineHeight * fontScale;
  const countLines = (length) => Math.max(1, Math.floor((length - VERTICAL_PADDING) / lineHeight));
  const lineCount = countLines(height);

  function renderTitle(numberOfLines) {
    return (
      <GridText
        color={color}
        numberOfLines={numberOfLines}
        style={[isCompact ? styles.compactTitle : styles.title, isDone && styles.doneTitle]}
        variant={variant}
      >
        {title}
      </GridText>
    );
  }

  const uprightWidth = estimateUprightWidth(title) * fontScale;
  if (isCompact && width < uprightWidth && height > width) {
    // One line ends in an ellipsis, where two would break a word.
    const rotatedLineCount = height - 2 * VERTICAL_PADDING < uprightWidth ? 1 : countLines(width);
    const rotatedFrame = {
      width: height,
      height: width,
      left: (width - height) / 2,
      top: (height - width) / 2,
    };
    return <View style={[styles.rotated, rotatedFrame]}>{renderTitle(rotatedLineCount)}</View>;
  }
  if (isCompact) return <View style={styles.compact}>{renderTitle(lineCount)}</View>;

  const isInline = lineCount === 1;
  const captionLineCount = lineCount > 3 ? 2 : 1;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      {renderTitle(Math.max(1, lineCount - captionLineCount))}
      <GridText
        color={color}
        numberOfLines={captionLineCount}
        style={isInline && styles.inlineCaption}
        variant="caption"
      >
        {caption}
      </GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingLeft: 10, paddingRight: 4, paddingTop: VERTICAL_PADDING },
  inline: { alignItems: "center", flex: 1, flexDirection: "row", gap: 6, paddingHorizontal: 10 },
  inlineCaption: { flex: 1 },
  compact: { paddingLeft: 2, paddingTop: 3 },
  rotated: {
    justifyContent: "center",
    paddingHorizontal: VERTICAL_PADDING,
    position: "absolute",
    transform: [{ rotate: "90deg" }],
  },
  title: { flexShrink: 1, fontFamily: fonts.semiBold },
  compactTitle: { fontSize: 10, letterSpacing: -0.35 },
  doneTitle: { textDecorationLine: "line-through" },
});
