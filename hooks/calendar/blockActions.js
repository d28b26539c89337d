import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { openSheet } from "../../context/sheets";

export function openOccurrence(occurrence) {
  openSheet("calendarBlock", { blockId: occurrence.block.id, occurrence });
}

/** The "Schedule" entry of a menu. `fields` holds a `title`, and a `taskId` or a `habitId`. */
export function buildScheduleAction(fields) {
  return {
    label: "Schedule",
    icon: CalendarPlus,
    onPress: () => openSheet("calendarBlockForm", fields),
  };
}

/**
 * Resolves to the `{id, date, scope}` of a change to `occurrence`. For a weekly block it asks for
 * the scope under `title`, and resolves to null if the user cancels.
 */
export async function requestChangeTarget({ block, date }, { title, isDestructive = false }) {
  const scope = block.repeatWeekly
    ? await new Promise((onAnswer) =>
        openSheet("calendarScope", { title, isDestructive, onAnswer }),
      )
    : "single";
  return scope && { id: block.id, date, scope };
}
