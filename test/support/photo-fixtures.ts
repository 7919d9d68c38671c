import sharp from 'sharp';
import type {Coordinates} from '../../models/location';

interface PhotoFixtureOptions {
  location?: Coordinates;
  /** ISO 8601. An offset, if present, becomes `OffsetTimeOriginal`. */
  takenAt?: string;
  accuracyM?: number;
  width?: number;
  height?: number;
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number;
  format?: 'jpeg' | 'png' | 'webp' | 'avif';
  /** Raw tags by libexif's names. They replace the tags derived from the other options. */
  exifTags?: Record<string, string>;
  gpsTags?: Record<string, string>;
  xmpPacket?: string;
}

function formatRationalDegrees(degrees: number) {
  const milliarcseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const wholeDegrees = Math.floor(milliarcseconds / 3_600_000);
  const minutes = Math.floor(milliarcseconds / 60_000) % 60;
  return `${wholeDegrees}/1 ${minutes}/1 ${milliarcseconds % 60_000}/1000`;
}

function createGpsTags({location, accuracyM, gpsTags}: PhotoFixtureOptions) {
  return {
    ...(location && {
      GPSLatitudeRef: location.latitude < 0 ? 'S' : 'N',
      GPSLatitude: formatRationalDegrees(location.latitude),
      GPSLongitudeRef: location.longitude < 0 ? 'W' : 'E',
      GPSLongitude: formatRationalDegrees(location.longitude),
    }),
    ...(accuracyM !== undefined && {
      GPSHPositioningError: `${Math.round(accuracyM * 100)}/100`,
    }),
    ...gpsTags,
  };
}

function createDateTags({takenAt = '', exifTags}: PhotoFixtureOptions) {
  const date = takenAt.slice(0, 10).replaceAll('-', ':');
  const utcOffset = takenAt.slice(19);
  return {
    ...(date && {DateTimeOriginal: `${date} ${takenAt.slice(11, 19)}`}),
    ...(utcOffset && {OffsetTimeOriginal: utcOffset.replace('Z', '+00:00')}),
    ...exifTags,
  };
}

/** Generates a sand-coloured photo, a 64 × 48 JPEG by default, with the given metadata. */
export function createPhotoFixture(options: PhotoFixtureOptions = {}) {
  const {width = 64, height = 48, format = 'jpeg'} = options;
  const image = sharp({
    create: {width, height, channels: 3, background: {r: 214, g: 190, b: 140}},
  });
  const exif = {IFD2: createDateTags(options), IFD3: createGpsTags(options)};
  if (options.orientation) {
    image.withMetadata({orientation: options.orientation});
  }
  if (Object.keys({...exif.IFD2, ...exif.IFD3}).length > 0) {
    image.withExif(exif);
  }
  if (options.xmpPacket) {
    image.withXmp(options.xmpPacket);
  }
  return image.toFormat(format).toBuffer();
}
