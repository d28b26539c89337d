import { router } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { Keyboard } from "react-native";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { ITEM_TYPES } from "../../constants/itemTypes";
import { closeUneditedSheets, openSheet } from "../../context/sheets";

function openScreen(pathname, id) {
  Keyboard.dismiss();
  closeUneditedSheets();
  router.navigate({ pathname, params: { id } });
}

const ITEM_OPENERS = {
  note: (id) => openScreen("/notes/[id]", id),
  project: (id) => openScreen("/projects/[id]", id),
  task: (taskId) => openSheet("task", { taskId }),
  capture: (id) => openScreen("/captures/[id]", id),
  habit: (id) => openScreen("/habits/[id]", id),
  reminder: (reminderId) => openSheet("reminder", { reminderId }),
  calendarBlock: (blockId) => openSheet("calendarBlock", { blockId }),
};

/** Opens an item's screen or sheet. `type` is a key of `ITEM_TYPES`. */
export function openItem({ type, id }) {
  ITEM_OPENERS[type](id);
}

/** The menu entry that leads to a linked item. */
export function buildOpenAction(item) {
  return {
    label: `Open ${ITEM_TYPES[item.type].label.toLowerCase()}`,
    icon: ITEM_ICONS[item.type],
    onPress: () => openItem(item),
  };
}

/** The "Remind me" entry of an item's menu. */
export function buildRemindAction({ type, id, title }) {
  return {
    label: "Remind me",
    icon: ITEM_ICONS.reminder,
    onPress: () => openSheet("reminderForm", { linkedItem: { type, id, title } }),
  };
}

/** The "Move up" and "Move down" entries for `id` among `siblingIds`. `onMove` gets the new index. */
export function buildReorderActions(siblingIds, id, onMove) {
  const index = siblingIds.indexOf(id);
  const isLast = index === siblingIds.length - 1;
  return [
    index > 0 && { label: "Move up", icon: ArrowUp, onPress: () => onMove(index - 1) },
    !isLast && { label: "Move down", icon: ArrowDown, onPress: () => onMove(index + 1) },
  ];
}
