export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The ISO timestamp of the UTC day's start. Account tables store no finer time
 * of a user's action: it would match the timestamps of that user's records.
 */
export function formatStartOfDay(timeMs: number): string {
  return new Date(timeMs - (timeMs % DAY_MS)).toISOString();
}
