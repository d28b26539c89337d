import { maxBy } from "es-toolkit/array/maxBy";
import { View } from "react-native";

import { createThemedStyles, useColors } from "../../context/theme";
import { radius } from "../../design";
import { getItemTitle } from "../../domain/calendar/blockText";
import { layOutTitles } from "../../domain/calendar/titleLayout";
import { getTileColors } from "./tileColors";
import { COMPACT_TILE_RADIUS, TILE_GAP } from "./tileFrame";
import { CompactLabel } from "./TileLabel";

const LANE_WIDTH = 3;
const BAR_WIDTH_RATIO = 2 / 3;
const MAX_LANES_WIDTH = 12;

/**
 * Draws overlapping `segments` whose lanes are too narrow for a word. Each is a bar in its lane from
 * its start to its end, and the titles share the rest of `frame`.
 */
export function OverlapTile({ segments, frame, minuteHeight, dimmedKey }) {
  const styles = useStyles();
  const colors = useColors();
  const laneCount = 1 / Math.min(...segments.map((segment) => segment.width));
  const lanesWidth = Math.min(laneCount * LANE_WIDTH, MAX_LANES_WIDTH);
  const longestSegment = maxBy(segments, ({ top, bottom }) => bottom - top);

  function getColors({ item }) {
    return getTileColors(item, item.key === dimmedKey);
  }

  function getVerticalFrame({ top, bottom }) {
    return { top: (top - segments[0].top) * minuteHeight, height: (bottom - top) * minuteHeight };
  }

  function renderTitle(title) {
    const { color, surface } = getColors(title);
    const titleFrame = { ...getVerticalFrame(title), width: frame.width - lanesWidth + 1 };
    return (
      <View
        key={title.item.key}
        style={[styles.title, { ...titleFrame, backgroundColor: colors[surface] }]}
      >
        <CompactLabel
          color={color}
          frame={titleFrame}
          hiddenCount={title.hiddenCount}
          isDone={title.item.isDone}
          title={getItemTitle(title.item)}
        />
      </View>
    );
  }

  function renderBar(segment) {
    const { top, height } = getVerticalFrame(segment);
    const barStyle = {
      backgroundColor: colors[getColors(segment).color],
      height: height - TILE_GAP,
      left: segment.left * lanesWidth,
      top,
      width: (lanesWidth / laneCount) * BAR_WIDTH_RATIO,
    };
    return <View key={segment.item.key} style={[styles.bar, barStyle]} />;
  }

  const backgroundColor = colors[getColors(longestSegment).surface];
  return (
    <View style={[styles.tile, frame, { backgroundColor }]}>
      {layOutTitles(segments).map(renderTitle)}
      {segments.map(renderBar)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    borderBottomRightRadius: COMPACT_TILE_RADIUS,
    borderTopRightRadius: COMPACT_TILE_RADIUS,
    boxShadow: `0 0 0 1px ${colors.background}`,
    overflow: "hidden",
  },
  // The shadows draw the gaps between titles, and take none of their height.
  title: {
    boxShadow: `0 -1px 0 ${colors.background}, 0 1px 0 ${colors.background}`,
    position: "absolute",
    right: 0,
  },
  bar: { borderRadius: radius.pill, opacity: 0.75, position: "absolute" },
}));
