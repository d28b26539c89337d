import { range } from "es-toolkit/math/range";
import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { formatHour, formatHourNumber } from "../../domain/calendar/blockText";
import { memoizeRow } from "../ui";
import { GridText } from "./GridText";

const ROW_HEIGHT = 24;

export const HourLines = memoizeRow(function HourLines({ grid }) {
  const styles = useStyles();
  const { uses24HourClock } = useClock();
  const formatLabel = grid.hasNarrowGutter ? formatHourNumber : formatHour;

  return range(25).map((hour) => (
    <View
      aria-hidden
      key={hour}
      style={[styles.row, { top: hour * 60 * grid.minuteHeight - ROW_HEIGHT / 2 }]}
    >
      <GridText
        color="textMuted"
        allowFontScaling={!grid.hasNarrowGutter}
        style={[{ width: grid.gutterWidth }, grid.hasNarrowGutter && styles.narrowLabel]}
        variant={grid.dayCount > 1 ? "tab" : "caption"}
      >
        {formatLabel(hour % 24, uses24HourClock)}
      </GridText>
      <View style={styles.line} />
    </View>
  ));
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: "center",
    flexDirection: "row",
    height: ROW_HEIGHT,
    left: 0,
    pointerEvents: "none",
    position: "absolute",
    right: 0,
  },
  narrowLabel: { fontSize: 9, letterSpacing: -0.3, textAlign: "center" },
  line: { backgroundColor: colors.border, flex: 1, height: 1 },
}));
