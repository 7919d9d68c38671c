const STORAGE_ERROR_PATTERN =
  /^(?:SQLITE_(?:FULL|IOERR|BUSY|READONLY|CANTOPEN)|ENOSPC|EDQUOT|EFBIG|EROFS|EIO)/;

/** Returns the `code` of a Node, SQLite or library error, or '' if it has none. */
export function getSystemErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : '';
}

/** True for a full, failing or locked disk, where a later retry can succeed. */
export function isStorageError(error: unknown): boolean {
  return STORAGE_ERROR_PATTERN.test(getSystemErrorCode(error));
}
