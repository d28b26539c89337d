import { router } from "expo-router";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { openSheet } from "../../context/sheets";

const ITEM_OPENERS = {
  note: (id) => router.push({ pathname: "/notes/[id]", params: { id } }),
  project: (id) => router.push({ pathname: "/projects/[id]", params: { id } }),
  task: (taskId) => openSheet("task", { taskId }),
  capture: (id) => router.push({ pathname: "/captures/[id]", params: { id } }),
  habit: (id) => router.push({ pathname: "/habits/[id]", params: { id } }),
  reminder: (reminderId) => openSheet("reminder", { reminderId }),
  calendarBlock: (blockId) => openSheet("calendarBlock", { blockId }),
};

/** Opens an item's screen or sheet. `type` is a key of `ITEM_TYPES`. */
export function openItem({ type, id }) {
  ITEM_OPENERS[type](id);
}

/** The "Remind me" entry of an item's menu. */
export function buildRemindAction({ type, id, title }) {
  return {
    label: "Remind me",
    icon: ITEM_ICONS.reminder,
    onPress: () => openSheet("reminderForm", { linkedItem: { type, id, title } }),
  };
}
