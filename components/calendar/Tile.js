import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles, useColors } from "../../context/theme";
import { radius, shadows } from "../../design";
import { formatTimeRange, listItemDetails } from "../../domain/calendar/blockText";
import { joinCaption } from "../../domain/text";
import { TileLabel } from "./TileLabel";

const MIN_HANDLE_TILE_HEIGHT = 56;

function getTone({ task, habit }) {
  if (task) return "growth";
  return habit ? "habit" : "calendarBlock";
}

/** Draws `item`, an occurrence or a device event. `TileTarget` takes its touches. */
export function Tile({ item, frame, isResizable, isDimmed }) {
  const styles = useStyles();
  const colors = useColors();
  const caption = joinCaption(listItemDetails(item, useClock()));

  if (!item.block) {
    return (
      <View style={[styles.tile, styles.deviceEvent, frame]}>
        <TileLabel caption={caption} color="textSecondary" frame={frame} title={item.title} />
      </View>
    );
  }
  const tone = getTone(item);
  const backgroundColor = colors[isDimmed ? "raised" : `${tone}Soft`];
  return (
    <View style={[styles.tile, frame, { backgroundColor }]}>
      <TileLabel
        caption={caption}
        color={isDimmed ? "textMuted" : tone}
        frame={frame}
        isDone={item.isDone}
        title={item.block.title}
      />
      {isResizable && !isDimmed && frame.height >= MIN_HANDLE_TILE_HEIGHT && (
        <View style={[styles.handle, { backgroundColor: colors[tone] }]} />
      )}
    </View>
  );
}

/** The copy of `occurrence` that follows a drag. A week's narrow column shows only the times. */
export function DraggedTile({ occurrence, frame, isWeek }) {
  const styles = useStyles();
  const colors = useColors();
  const clock = useClock();
  return (
    <View
      style={[styles.tile, styles.lifted, frame, { backgroundColor: colors[getTone(occurrence)] }]}
    >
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
  tile: { borderRadius: radius.sm, overflow: "hidden" },
  deviceEvent: {
    backgroundColor: colors.card,
    borderColor: colors.controlBorder,
    borderStyle: "dashed",
    borderWidth: 1,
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
