import NativeDatePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { toInstant, toLocalDate, toLocalTime } from "../domain/dates";

// The pickers edit a wall-clock value, so they run in a zone that has no offset changes.
const TIME_ZONE = "UTC";
const REFERENCE_DATE = "2000-01-01";

function toPickerDate(mode, value) {
  const [localDate, localTime] = mode === "date" ? [value, "12:00"] : [REFERENCE_DATE, value];
  return new Date(toInstant(localDate, localTime, TIME_ZONE));
}

function fromPickerDate(mode, date) {
  return mode === "date" ? toLocalDate(date, TIME_ZONE) : toLocalTime(date, TIME_ZONE);
}

function AndroidDatePicker({ mode, value, defaultValue, uses24HourClock, onChange, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value ?? defaultValue),
      timeZoneName: TIME_ZONE,
      is24Hour: uses24HourClock,
      onDismiss: onClose,
      onError: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(fromPickerDate(mode, date));
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ label, mode, value, defaultValue, themeName, accentColor, onChange }) {
  // The inline picker reports no event for the value that it opens on, so opening selects it.
  const selectDefaultValue = useEffectEvent(() => {
    if (!value) onChange(defaultValue);
  });
  useEffect(() => selectDefaultValue(), []);

  return (
    <NativeDatePicker
      accentColor={accentColor}
      accessibilityLabel={label}
      display={mode === "date" ? "inline" : "spinner"}
      mode={mode}
      onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
      style={{ alignSelf: "center" }}
      themeVariant={themeName}
      timeZoneName={TIME_ZONE}
      value={toPickerDate(mode, value ?? defaultValue)}
    />
  );
}

/** Picks a local date or a local time while it is mounted: a dialog on Android, inline on iOS. */
export function DatePicker(props) {
  return Platform.OS === "android" ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
