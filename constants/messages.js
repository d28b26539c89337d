export const SAVE_FAILED_MESSAGE = "Couldn't save. Your words are still here.";
