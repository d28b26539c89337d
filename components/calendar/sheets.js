import { BlockFormSheet } from "./BlockFormSheet";
import { BlockSheet } from "./BlockSheet";
import { DeviceEventSheet } from "./DeviceEventSheet";
import { ScopeSheet } from "./ScopeSheet";

export const CALENDAR_SHEETS = {
  calendarBlock: BlockSheet,
  calendarBlockForm: BlockFormSheet,
  calendarScope: ScopeSheet,
  deviceEvent: DeviceEventSheet,
};
