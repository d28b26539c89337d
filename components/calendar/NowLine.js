import { View } from "react-native";

import { useClock } from "../../context/clock";
import { createThemedStyles } from "../../context/theme";
import { radius } from "../../design";
import { toMinuteOfDay } from "../../domain/calendar/blockTimes";
import { useNow } from "../../hooks/common/useNow";

export function NowLine({ days, grid }) {
  const styles = useStyles();
  const { today, timeZone } = useClock();
  const now = useNow();
  const dayIndex = days.findIndex((day) => day.date === today);
  if (dayIndex === -1) return null;

  const top = toMinuteOfDay(now, timeZone) * grid.minuteHeight - 1;
  return (
    <View style={[styles.line, { left: dayIndex * grid.dayWidth, top, width: grid.dayWidth }]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { backgroundColor: colors.danger, height: 2, pointerEvents: "none", position: "absolute" },
  dot: {
    backgroundColor: colors.danger,
    borderRadius: radius.pill,
    height: 10,
    left: -5,
    position: "absolute",
    top: -4,
    width: 10,
  },
}));
