import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles, useColors } from "../../context/theme";
import { radius, shadows } from "../../design";
import { formatTimeRange, getItemTitle, listItemDetails } from "../../domain/calendar/blockText";
import { joinCaption } from "../../domain/text";
import { getTileColors } from "./tileColors";
import { COMPACT_TILE_RADIUS, isCompactFrame } from "./tileFrame";
import { TileLabel } from "./TileLabel";

const MIN_HANDLE_TILE_HEIGHT = 56;

/** Draws `item`, an occurrence or a device event. `TileTarget` takes its touches. */
export function Tile({ item, frame, isWeek, isResizable, isDimmed }) {
  const styles = useStyles();
  const colors = useColors();
  const clock = useClock();
  const caption = isWeek ? formatTimeRange(item, clock) : joinCaption(listItemDetails(item, clock));
  const { color, surface } = getTileColors(item, isDimmed);
  const shape = [styles.tile, isCompactFrame(frame) && styles.compactTile];
  const hasHandle =
    item.block && isResizable && !isDimmed && frame.height >= MIN_HANDLE_TILE_HEIGHT;

  return (
    <View style={[shape, frame, { backgroundColor: colors[surface] }]}>
      {!item.block && <View style={[shape, styles.deviceEventOutline]} />}
      <TileLabel
        caption={caption}
        color={color}
        frame={frame}
        isDone={item.isDone}
        title={getItemTitle(item)}
      />
      {hasHandle && <View style={[styles.handle, { backgroundColor: colors[color] }]} />}
    </View>
  );
}

/** The copy of `occurrence` that follows a drag. A week's narrow column shows only the times. */
export function DraggedTile({ occurrence, frame, isWeek }) {
  const styles = useStyles();
  const colors = useColors();
  const clock = useClock();
  const backgroundColor = colors[getTileColors(occurrence).color];
  return (
    <View style={[styles.tile, styles.lifted, frame, { backgroundColor }]}>
      <TileLabel
        caption={joinCaption(listItemDetails(occurrence, clock))}
        color="onPrimary"
        frame={frame}
        title={isWeek ? formatTimeRange(occurrence, clock) : occurrence.block.title}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The shadow hides the grid's lines in the gaps, which would join adjacent tiles.
  tile: {
    borderRadius: radius.sm,
    boxShadow: `0 0 0 1px ${colors.background}`,
    overflow: "hidden",
  },
  compactTile: { borderRadius: COMPACT_TILE_RADIUS },
  deviceEventOutline: {
    borderColor: colors.controlBorder,
    borderStyle: "dashed",
    borderWidth: 1,
    inset: 0,
    position: "absolute",
  },
  lifted: { boxShadow: shadows.floating, zIndex: 1 },
  handle: {
    alignSelf: "center",
    borderRadius: radius.pill,
    bottom: 4,
    height: 3,
    opacity: 0.35,
    position: "absolute",
    width: 22,
  },
}));
