/** A `YYYY-MM-DD` date. Such strings compare in chronological order. */
export type CalendarDate = string;

/** The `MM` part of a date, from January to December. */
export const MONTHS = Array.from({length: 12}, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date of an ISO 8601 timestamp in the timestamp's own UTC offset. */
export function getCalendarDate(timestamp: string): CalendarDate {
  return timestamp.slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(
    new Date(Date.parse(date) + dayCount * DAY_MS).toISOString(),
  );
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
