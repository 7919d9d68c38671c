import moment from 'moment';

export type TimestampPart = 'date' | 'time';

/** The ISO 8601 timestamp of `timeMs`, in the device's UTC offset at that instant. */
export function createLocalTimestamp(timeMs: number): string {
  return moment(timeMs).format();
}

/** Returns `YYYY-MM-DD` or `HH:mm`, in the timestamp's own UTC offset. */
export function getTimestampPart(
  timestamp: string,
  part: TimestampPart,
): string {
  return moment
    .parseZone(timestamp)
    .format(part === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

/** Keeps the UTC offset, except that the device's own follows daylight saving time. */
export function replaceTimestampPart(
  timestamp: string,
  part: TimestampPart,
  text: string,
): string {
  if (text === getTimestampPart(timestamp, part)) {
    return timestamp;
  }
  const time = moment.parseZone(timestamp);
  const wallClock =
    part === 'date'
      ? `${text}T${time.format('HH:mm:ss')}`
      : `${getTimestampPart(timestamp, 'date')}T${text}:00`;
  return time.utcOffset() === moment(timestamp).utcOffset()
    ? moment(wallClock).format()
    : wallClock + time.format('Z');
}

/** The current date in the UTC offset of `timestamp`. */
export function getLatestDate(timestamp: string, nowMs: number): string {
  return moment(nowMs).utcOffset(timestamp).format('YYYY-MM-DD');
}
