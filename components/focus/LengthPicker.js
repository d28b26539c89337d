import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from "../../constants/limits";
import { useServices } from "../../context/services";
import { spacing } from "../../design";
import { Chip, IconButton, Text } from "../ui";

const STEP_MINUTES = 5;
const PRESET_MINUTES = [15, 25, 45, 60, 90];

export function LengthPicker({ value, onChange }) {
  const { haptics } = useServices();

  function selectMinutes(minuteCount) {
    haptics.playSelection();
    onChange(minuteCount);
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          isDisabled={value <= MIN_FOCUS_MINUTES}
          label="Shorter"
          onPress={() => selectMinutes(value - STEP_MINUTES)}
        />
        <View accessible aria-live="polite" style={styles.value}>
          <Text variant="hero">{value}</Text>
          <Text color="textMuted" variant="heading">
            min
          </Text>
        </View>
        <IconButton
          icon={Plus}
          isDisabled={value >= MAX_FOCUS_MINUTES}
          label="Longer"
          onPress={() => selectMinutes(value + STEP_MINUTES)}
        />
      </View>
      <View aria-label="Length" role="radiogroup" style={[styles.row, styles.presets]}>
        {PRESET_MINUTES.map((minuteCount) => (
          <Chip
            accessibilityLabel={`${minuteCount} minutes`}
            isSelected={minuteCount === value}
            key={minuteCount}
            label={String(minuteCount)}
            onPress={() => onChange(minuteCount)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    columnGap: spacing.sm,
    flexDirection: "row",
    justifyContent: "center",
  },
  presets: { flexWrap: "wrap" },
  value: {
    alignItems: "baseline",
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    minWidth: 150,
  },
});
