import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { openSheet } from "../../context/sheets";

export function openOccurrence({ block, date }) {
  openSheet("calendarBlock", { blockId: block.id, date });
}

/** The "Schedule" entry of a menu. `fields` holds a `title`, and a `taskId` or a `habitId`. */
export function buildScheduleAction(fields) {
  return {
    label: "Schedule",
    icon: CalendarPlus,
    onPress: () => openSheet("calendarBlockForm", fields),
  };
}
