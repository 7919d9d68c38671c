import moment from 'moment';
import {MAX_LOCATION_ACCURACY_M} from '../models/limits';
import {coordinatesSchema, type Coordinates} from '../models/location';
import type {FileSystem} from './dependencies';
import {
  getXmpExifValue,
  isJpeg,
  isJpegHeaderTruncated,
  readExifTags,
  readXmpPacket,
  type ExifTags,
} from './photo-tag-reader';

interface PhotoMetadata {
  location: Coordinates | null;
  /** ISO 8601 with a UTC offset. */
  takenAt: string | null;
}

interface PhotoFileMetadata extends PhotoMetadata {
  /** Whole metres; null when the photo does not state it or has no location. */
  accuracyM: number | null;
}

/** Successive read sizes. The first holds the metadata of a camera's JPEG or HEIC. */
const HEAD_BYTE_COUNTS = [128 * 1024, 1024 * 1024, 16 * 1024 * 1024];

const NO_METADATA: PhotoFileMetadata = {
  location: null,
  takenAt: null,
  accuracyM: null,
};

/** About 1 cm; removes the floating-point error of the sexagesimal sum. */
const COORDINATE_DECIMAL_COUNT = 7;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const UTC_OFFSET_STEP_MINUTES = 15;
const MAX_GPS_CLOCK_DIFFERENCE_MINUTES = 2;
const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** Converts `[units, minutes, seconds]` to units; NaN for any other `value`. */
function convertSexagesimal(value: unknown): number {
  if (!Array.isArray(value) || value.length !== 3) {
    return NaN;
  }
  const [units, minutes, seconds] = value;
  // Cameras that write decimal minutes leave the seconds as 0/0.
  return units + minutes / 60 + (Number.isNaN(seconds) ? 0 : seconds / 3600);
}

/** NaN unless `hemisphere` is one of the two letters of `axis`, positive first. */
function applyHemisphere(
  degrees: number,
  hemisphere: unknown,
  axis: 'NS' | 'EW',
): number {
  const letter = String(hemisphere).toUpperCase();
  if (degrees < 0 || (letter !== axis[0] && letter !== axis[1])) {
    return NaN;
  }
  return letter === axis[0] ? degrees : -degrees;
}

/** Parses XMP's `DDD,MM.mmk` and `DDD,MM,SSk` forms; NaN for any other `text`. */
function parseXmpCoordinate(text: string, axis: 'NS' | 'EW'): number {
  const [, degrees, minutes, seconds, hemisphere] =
    /^(\d+),([\d.]+)(?:,([\d.]+))?([NSEW])$/i.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].map(Number);
  return applyHemisphere(convertSexagesimal(parts), hemisphere, axis);
}

/** Null for NaN, out-of-range values and 0, 0, which cameras write when they have no fix. */
function createLocation(
  latitude: number,
  longitude: number,
): Coordinates | null {
  const {data} = coordinatesSchema.safeParse({
    latitude: Number(latitude.toFixed(COORDINATE_DECIMAL_COUNT)),
    longitude: Number(longitude.toFixed(COORDINATE_DECIMAL_COUNT)),
  });
  return data && (data.latitude !== 0 || data.longitude !== 0) ? data : null;
}

function getLocation(tags: ExifTags, xmpPacket: string): Coordinates | null {
  if ((tags.GPSStatus ?? getXmpExifValue(xmpPacket, 'GPSStatus')) === 'V') {
    return null;
  }
  const latitude = convertSexagesimal(tags.GPSLatitude);
  const longitude = convertSexagesimal(tags.GPSLongitude);
  return (
    createLocation(
      applyHemisphere(latitude, tags.GPSLatitudeRef, 'NS'),
      applyHemisphere(longitude, tags.GPSLongitudeRef, 'EW'),
    ) ??
    createLocation(
      parseXmpCoordinate(getXmpExifValue(xmpPacket, 'GPSLatitude'), 'NS'),
      parseXmpCoordinate(getXmpExifValue(xmpPacket, 'GPSLongitude'), 'EW'),
    )
  );
}

function getAccuracyM({GPSHPositioningError: errorM}: ExifTags): number | null {
  return typeof errorM === 'number' &&
    errorM > 0 &&
    errorM <= MAX_LOCATION_ACCURACY_M
    ? Math.max(1, Math.round(errorM))
    : null;
}

/** Reads EXIF's `YYYY:MM:DD HH:mm:ss` or XMP's ISO 8601 as UTC, ignoring any offset. */
function parseWallClock(value: unknown): moment.Moment | null {
  const match = /^([12]\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(
    typeof value === 'string' ? value : '',
  );
  if (!match) {
    return null;
  }
  const [, year, month, day, time] = match;
  const result = moment.utc(`${year}-${month}-${day}T${time}`, moment.ISO_8601);
  return result.isValid() ? result : null;
}

/** Reads a trailing `Z` or `±HH:mm`. */
function parseUtcOffsetMinutes(value: unknown): number | null {
  const match = /(?:Z|([+-])(\d\d):([0-5]\d))$/.exec(
    typeof value === 'string' ? value : '',
  );
  if (!match) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_UTC_OFFSET_MINUTES) {
    return null;
  }
  return sign === '-' ? -magnitude : magnitude;
}

function getGpsTime(tags: ExifTags, xmpPacket: string): moment.Moment | null {
  const date = parseWallClock(`${tags.GPSDateStamp} 00:00:00`);
  const hours = convertSexagesimal(tags.GPSTimeStamp);
  return date && hours >= 0 && hours < 24
    ? date.add(hours, 'hours')
    : parseWallClock(getXmpExifValue(xmpPacket, 'GPSTimeStamp'));
}

/** The difference between the camera's clock and GPS time, if it can be a zone's offset. */
function inferUtcOffsetMinutes(
  wallClock: moment.Moment,
  gpsTime: moment.Moment | null,
): number | null {
  if (!gpsTime) {
    return null;
  }
  const difference = wallClock.diff(gpsTime, 'minutes', true);
  const offset =
    Math.round(difference / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES;
  return Math.abs(difference - offset) <= MAX_GPS_CLOCK_DIFFERENCE_MINUTES &&
    Math.abs(offset) <= MAX_UTC_OFFSET_MINUTES
    ? offset
    : null;
}

// moment's utcOffset() reads a value between -16 and 16 as hours, so it cannot do this.
function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = moment.utc(0).add(Math.abs(offsetMinutes), 'minutes');
  return `${offsetMinutes < 0 ? '-' : '+'}${magnitude.format('HH:mm')}`;
}

function getTakenAt(tags: ExifTags, xmpPacket: string): string | null {
  const text =
    tags.DateTimeOriginal ?? getXmpExifValue(xmpPacket, 'DateTimeOriginal');
  const wallClock = parseWallClock(text);
  if (!wallClock) {
    return null;
  }
  const wallClockText = wallClock.format(WALL_CLOCK_FORMAT);
  const offsetMinutes =
    parseUtcOffsetMinutes(tags.OffsetTimeOriginal) ??
    parseUtcOffsetMinutes(text) ??
    inferUtcOffsetMinutes(wallClock, getGpsTime(tags, xmpPacket)) ??
    Math.round(moment(wallClockText, moment.ISO_8601).utcOffset());
  return wallClockText + formatUtcOffset(offsetMinutes);
}

async function parseFileMetadata(
  bytes: Uint8Array,
): Promise<PhotoFileMetadata> {
  const tags = await readExifTags(bytes);
  const xmpPacket = await readXmpPacket(bytes);
  const location = getLocation(tags, xmpPacket);
  return {
    location,
    takenAt: getTakenAt(tags, xmpPacket),
    accuracyM: location && getAccuracyM(tags),
  };
}

/** Reads a JPEG, HEIC, PNG or WebP. Never rejects: unreadable values are null. */
export async function parsePhotoMetadata(
  bytes: Uint8Array,
): Promise<PhotoMetadata> {
  const {location, takenAt} = await parseFileMetadata(bytes);
  return {location, takenAt};
}

function isMetadataComplete(
  head: Uint8Array,
  {location, takenAt}: PhotoMetadata,
): boolean {
  if (isJpeg(head)) {
    return Boolean(location && takenAt) || !isJpegHeaderTruncated(head);
  }
  // HEIC, PNG and WebP keep EXIF in one block, which can follow the image data.
  return Boolean(location ?? takenAt);
}

/**
 * Reads the head of the temporary file at `uri`, and more only when the
 * metadata can lie further in. Never rejects: unreadable values are null.
 */
export async function readPhotoMetadata(
  fileSystem: Pick<FileSystem, 'readTemporaryFile'>,
  uri: string,
): Promise<PhotoFileMetadata> {
  let metadata = NO_METADATA;
  for (const byteCount of HEAD_BYTE_COUNTS) {
    const head = await fileSystem
      .readTemporaryFile(uri, byteCount)
      .catch(() => null);
    if (!head) {
      break;
    }
    metadata = await parseFileMetadata(head);
    if (head.length < byteCount || isMetadataComplete(head, metadata)) {
      break;
    }
  }
  return metadata;
}
