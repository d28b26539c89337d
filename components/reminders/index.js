export { LinkedItemRow } from "./LinkedItemRow";
export { LinkedReminders } from "./LinkedReminders";
export { NotificationPermissionBanner } from "./NotificationPermissionBanner";
export { ReminderList } from "./ReminderList";
export { ReminderRow } from "./ReminderRow";
