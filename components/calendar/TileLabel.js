import { StyleSheet, View } from "react-native";

import { useFontScale } from "../../context/fontScale";
import { fonts, typography } from "../../design";
import { shortenWords } from "../../domain/calendar/titleLayout";
import { MAX_GRID_FONT_SCALE } from "../../hooks/calendar/useGridMetrics";
import { GridText } from "./GridText";
import { isCompactFrame } from "./tileFrame";

const VERTICAL_PADDING = 4;
const COMPACT_PADDING = 2.5;
const COMPACT_FONT = { fontSize: 10, letterSpacing: -0.35, lineHeight: 12 };
// A week's columns do not widen with the text, and beyond this they hold few whole words.
const MAX_COMPACT_FONT_SCALE = 1.15;

function countLines(frame, lineHeight) {
  return Math.max(1, Math.floor((frame.height - VERTICAL_PADDING) / lineHeight));
}

/** The title of a narrow tile, and below it the number of titles that are left out. */
export function CompactLabel({ title, color, isDone, frame, hiddenCount = 0 }) {
  const fontScale = Math.min(useFontScale(), MAX_COMPACT_FONT_SCALE);
  const lineCount = countLines(frame, COMPACT_FONT.lineHeight * fontScale);
  const font = { ...COMPACT_FONT, fontSize: COMPACT_FONT.fontSize * fontScale };
  const textProps = { color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, variant: "tab" };

  return (
    <View style={styles.compact}>
      <GridText
        {...textProps}
        numberOfLines={hiddenCount > 0 ? Math.max(1, lineCount - 1) : lineCount}
        style={[styles.compactText, isDone && styles.doneTitle]}
      >
        {shortenWords(title, frame.width - COMPACT_PADDING, font)}
      </GridText>
      {hiddenCount > 0 && (
        <GridText {...textProps} style={[styles.compactText, styles.hiddenCount]}>
          +{hiddenCount}
        </GridText>
      )}
    </View>
  );
}

/** As much of `title` and `caption` as fits `frame`. */
export function TileLabel({ title, caption, color, isDone = false, frame }) {
  const fontScale = Math.min(useFontScale(), MAX_GRID_FONT_SCALE);
  if (isCompactFrame(frame))
    return <CompactLabel color={color} frame={frame} isDone={isDone} title={title} />;

  const lineCount = countLines(frame, typography.label.lineHeight * fontScale);
  const isInline = lineCount === 1;
  const captionLineCount = lineCount > 3 ? 2 : 1;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <GridText
        color={color}
        numberOfLines={Math.max(1, lineCount - captionLineCount)}
        style={[styles.title, isDone && styles.doneTitle]}
        variant="label"
      >
        {title}
      </GridText>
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
  // The margin absorbs an error in the estimated width of a word.
  compact: { marginRight: -1, paddingLeft: COMPACT_PADDING, paddingTop: COMPACT_PADDING },
  compactText: COMPACT_FONT,
  // A line height below the variant's keeps the caption off the bottom edge of a full tile.
  title: { flexShrink: 1, fontFamily: fonts.semiBold, lineHeight: 16 },
  doneTitle: { textDecorationLine: "line-through" },
  hiddenCount: { fontFamily: fonts.bold },
});
