export const SAVE_FAILED_MESSAGE = "Couldn't save. Your words are still here.";
export const LOAD_FAILED_MESSAGE = "That didn't load.";
export const EXPORT_FAILED_MESSAGE = "Couldn't export. Check this phone's free space.";
export const FIRST_PULL_MESSAGE = "Bringing your forest over…";
export const NOT_FOUND_MESSAGE = "This one is no longer here.";
export const READ_ONLY_MESSAGE = "Harvested. Reopen to make changes.";
export const INVALID_LINK_MESSAGE = "That doesn't look like a link.";
