/** SQLite, Android and iOS report a full disk only in the message, each in its own words. */
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space|insufficient-storage/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}
