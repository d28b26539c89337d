import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { openSheet } from "../../context/sheets";
import { getItemTitle, listItemDetails } from "../../domain/calendar/blockText";
import { formatLongDate } from "../../domain/dateFormat";
import { joinCaption } from "../../domain/text";

export function openOccurrence(occurrence) {
  openSheet("calendarBlock", { blockId: occurrence.block.id, occurrence });
}

function openGridItem(item) {
  if (item.block) openOccurrence(item);
  else openSheet("deviceEvent", { event: item });
}

/** Opens the only occurrence or device event of `items`, or a menu of several. */
export function openGridItems(items, date, clock) {
  if (items.length === 1) {
    openGridItem(items[0]);
    return;
  }
  const actions = items.map((item) => ({
    label: getItemTitle(item),
    description: joinCaption(listItemDetails(item, clock)),
    icon: ITEM_ICONS.calendarBlock,
    onPress: () => openGridItem(item),
  }));
  openSheet("menu", { title: formatLongDate(date), actions });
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
