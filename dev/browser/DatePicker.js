import { useEffect, useEffectEvent } from "react";

import { fonts, palettes, radius, spacing } from "../../design";

/** Behaves like the inline picker on iOS: opening it selects `defaultValue`. */
export function DatePicker({ label, mode, value, defaultValue, themeName, onChange }) {
  const colors = palettes[themeName];
  const selectInitialValue = useEffectEvent(() => onChange(value ?? defaultValue));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <input
      aria-label={`${label} picker`}
      defaultValue={value ?? defaultValue}
      max={mode === "date" ? "9999-12-30" : undefined}
      min={mode === "date" ? "1900-01-01" : undefined}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      required
      style={{
        background: colors.raised,
        border: 0,
        borderRadius: radius.md,
        color: colors.text,
        colorScheme: themeName,
        font: `15px/22px ${fonts.regular}`,
        marginBottom: spacing.md,
        padding: spacing.md,
      }}
      type={mode}
    />
  );
}
