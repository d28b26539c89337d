export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_FILE_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 2000 * BYTES_PER_MEGABYTE;
/** Text is held in memory as a whole, while images are unpacked a few at a time. */
export const MAX_IMPORT_TEXT_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 50_000;

export const IMPORT_BATCH_SIZE = 250;
export const EXPORT_VERSION = 1;
