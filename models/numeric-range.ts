/** A closed interval. */
export interface NumericRange {
  min: number;
  max: number;
}

/** Returns `max` if `min` exceeds it. */
export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
