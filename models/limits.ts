/** Input limits that the app and the server both enforce. */
export const MAX_NOTES_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_DIMENSION_PX = 2048;
export const MAX_LOCATION_ACCURACY_M = 100_000;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_INSTITUTION_LENGTH = 200;
export const MIN_JUSTIFICATION_LENGTH = 20;
export const MAX_JUSTIFICATION_LENGTH = 500;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;
/** How far `observedAt` may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;
export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_JSON_DEPTH = 8;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
