// Keys of `deviceState`.

/** "on", "removing" until the mirrored events have been removed, or null. */
export const MIRROR_STATUS_KEY = "calendarMirrorStatus";
export const SHOWS_DEVICE_EVENTS_KEY = "showsDeviceEvents";
