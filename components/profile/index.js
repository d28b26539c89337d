export { AccountSection } from "./AccountSection";
export { AppearanceSection } from "./AppearanceSection";
export { DataSection } from "./DataSection";
export { DeviceCalendarSection } from "./DeviceCalendarSection";
export { PermissionsSection } from "./PermissionsSection";
export { RejectedItemList } from "./RejectedItemList";
export { SessionSection } from "./SessionSection";
export { SyncIllustration } from "./SyncIllustration";
