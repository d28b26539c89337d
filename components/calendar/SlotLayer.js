import { clamp } from "es-toolkit/math/clamp";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { createThemedStyles } from "../../context/theme";
import { SLOT_MINUTES } from "../../domain/calendar/blockTimes";

const MAX_TAP_MOVEMENT = 10;

/** The day columns behind the blocks. A tap calls `onPressSlot(date, minute)`. */
export function SlotLayer({ days, grid, onPressSlot }) {
  const styles = useStyles();
  const tapGesture = Gesture.Tap()
    .maxDistance(MAX_TAP_MOVEMENT)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const dayIndex = clamp(Math.floor(x / grid.dayWidth), 0, days.length - 1);
      const slotIndex = Math.floor(y / grid.minuteHeight / SLOT_MINUTES);
      onPressSlot(days[dayIndex].date, slotIndex * SLOT_MINUTES);
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.layer}>
        {days.length > 1 && days.map(({ date }) => <View key={date} style={styles.column} />)}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { flex: 1, flexDirection: "row" },
  column: { borderLeftColor: colors.border, borderLeftWidth: 1, flex: 1 },
}));
