/** Returns the palette keys for the text and the surface of an occurrence or a device event. */
export function getTileColors({ block, task, habit }, isDimmed = false) {
  if (!block) return { color: "textSecondary", surface: "card" };
  if (isDimmed) return { color: "textMuted", surface: "raised" };
  if (task) return { color: "growth", surface: "growthSoft" };
  if (habit) return { color: "habit", surface: "habitSoft" };
  return { color: "calendarBlock", surface: "calendarBlockSoft" };
}
