import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { useColors, useThemeName } from "../../context/theme";
import { spacing } from "../../design";
import { formatLocalDate, formatLocalTime, formatShortDate } from "../../domain/dateFormat";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";

const DEFAULT_TIME = "09:00";

function formatValue(mode, value, clock) {
  if (mode === "time") return formatLocalTime(value, clock.uses24HourClock);
  return `${formatLocalDate(value, "EEE")}, ${formatShortDate(value, clock.today)}`;
}

/**
 * A row that opens the system picker. `value` is a local date in `mode` "date" and a local time in
 * `mode` "time". With `isClearable` it can also be null.
 */
export function DateTimeRow({ icon, label, mode, value, isClearable = false, onChange }) {
  const { DatePicker } = useServices();
  const clock = useClock();
  const colors = useColors();
  const themeName = useThemeName();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    onChange(null);
  }

  const clearButton = (
    <IconButton
      icon={X}
      label={`Clear ${label}`}
      onPress={clearValue}
      style={styles.clearButton}
      variant="plain"
    />
  );
  return (
    <View>
      <ListRow
        aria-expanded={isOpen}
        icon={icon}
        label={label}
        onPress={togglePicker}
        trailing={isClearable && value ? clearButton : null}
        value={value ? formatValue(mode, value, clock) : "None"}
      />
      {isOpen && (
        <DatePicker
          accentColor={colors.growth}
          defaultValue={mode === "date" ? clock.today : DEFAULT_TIME}
          label={label}
          mode={mode}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          themeName={themeName}
          uses24HourClock={clock.uses24HourClock}
          value={value}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
