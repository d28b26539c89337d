import { useClock } from "../../context/clock";
import { openSheet } from "../../context/sheets";
import { createThemedStyles } from "../../context/theme";
import { radius } from "../../design";
import { formatTimeRange } from "../../domain/calendar/blockText";
import { formatLocalDate } from "../../domain/dateFormat";
import { Touchable } from "../ui";
import { getTileFrame, getTileHitSlop } from "./tileFrame";
import { TileLabel } from "./TileLabel";

export function DeviceEventTile({ segment, date, dayIndex, grid }) {
  const event = segment.item;
  const styles = useStyles();
  const timeRange = formatTimeRange(event, useClock());
  const frame = getTileFrame(segment, dayIndex, grid);

  return (
    <Touchable
      hitSlop={getTileHitSlop(frame)}
      label={`${event.title}, ${formatLocalDate(date, "EEEE")}, ${timeRange}, from your phone's calendar`}
      onPress={() => openSheet("deviceEvent", { event })}
      style={[styles.tile, frame]}
    >
      <TileLabel caption={timeRange} color="textSecondary" frame={frame} title={event.title} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    backgroundColor: colors.card,
    borderColor: colors.controlBorder,
    borderRadius: radius.sm,
    borderStyle: "dashed",
    borderWidth: 1,
    overflow: "hidden",
  },
}));
