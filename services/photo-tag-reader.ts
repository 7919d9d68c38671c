// exifr's documented custom bundle: each import registers a parser or a dictionary.
import {parse} from 'exifr/src/core.mjs';
import 'exifr/src/dicts/tiff-exif-keys.mjs';
import 'exifr/src/dicts/tiff-gps-keys.mjs';
import 'exifr/src/dicts/tiff-ifd0-keys.mjs';
import 'exifr/src/dicts/tiff-interop-keys.mjs';
import 'exifr/src/file-parsers/heif.mjs';
import 'exifr/src/file-parsers/jpeg.mjs';
import 'exifr/src/file-parsers/png.mjs';
import 'exifr/src/file-parsers/tiff.mjs';
import 'exifr/src/segment-parsers/tiff-exif.mjs';
import 'exifr/src/segment-parsers/xmp.mjs';

/** Tag values by exifr's names. They come from an untrusted file and can have any type. */
export type ExifTags = Record<string, unknown>;

// exifr caches its options by object identity and never evicts them.
const EXIF_OPTIONS = {
  pick: [
    'DateTimeOriginal',
    'OffsetTimeOriginal',
    'GPSLatitude',
    'GPSLatitudeRef',
    'GPSLongitude',
    'GPSLongitudeRef',
    'GPSStatus',
    'GPSDateStamp',
    'GPSTimeStamp',
    'GPSHPositioningError',
  ],
  // Revived dates are in the device's zone, and a zeroed date becomes 1899.
  reviveValues: false,
  translateValues: false,
  ihdr: false,
};
// exifr's XMP parser takes quadratic time on unclosed tags, so the packet stays text.
const XMP_OPTIONS = {tiff: false, ihdr: false, xmp: {parse: false}};

const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_MIN_MARKER = 0xffc0;
const JPEG_SEGMENT_HEADER_BYTE_COUNT = 4;
const RIFF_HEADER_BYTE_COUNT = 12;
const RIFF_CHUNK_HEADER_BYTE_COUNT = 8;

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readFourCc(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

/** exifr reads TIFF but not WebP, whose `EXIF` chunk holds a TIFF structure. */
function findWebpExifChunk(bytes: Uint8Array): Uint8Array | null {
  if (readFourCc(bytes, 0) !== 'RIFF' || readFourCc(bytes, 8) !== 'WEBP') {
    return null;
  }
  const view = createDataView(bytes);
  let offset = RIFF_HEADER_BYTE_COUNT;
  while (offset + RIFF_CHUNK_HEADER_BYTE_COUNT <= bytes.length) {
    const start = offset + RIFF_CHUNK_HEADER_BYTE_COUNT;
    const end = start + view.getUint32(offset + 4, true);
    if (end === start || end > bytes.length) {
      return null;
    }
    if (readFourCc(bytes, offset) === 'EXIF') {
      // Some encoders keep JPEG's six-byte "Exif\0\0" prefix.
      const hasPrefix = readFourCc(bytes, start) === 'Exif';
      return bytes.subarray(hasPrefix ? start + 6 : start, end);
    }
    offset = end + (end % 2);
  }
  return null;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return (
    bytes.length >= 2 &&
    createDataView(bytes).getUint16(0) === JPEG_START_OF_IMAGE
  );
}

/** Whether the segments that precede a JPEG's image data continue past the end of `bytes`. */
export function isJpegHeaderTruncated(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let offset = 2;
  while (offset + JPEG_SEGMENT_HEADER_BYTE_COUNT <= bytes.length) {
    const marker = view.getUint16(offset);
    if (marker === JPEG_START_OF_SCAN || marker < JPEG_MIN_MARKER) {
      return false;
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return true;
}

/** Resolves to an empty object when `bytes` is malformed or has no EXIF. */
export async function readExifTags(bytes: Uint8Array): Promise<ExifTags> {
  try {
    return (await parse(findWebpExifChunk(bytes) ?? bytes, EXIF_OPTIONS)) ?? {};
  } catch {
    return {};
  }
}

/** Resolves to an empty string when `bytes` is malformed or has no XMP. */
export async function readXmpPacket(bytes: Uint8Array): Promise<string> {
  try {
    return (await parse(bytes, XMP_OPTIONS))?.xmp ?? '';
  } catch {
    return '';
  }
}

/** The value of `exif:<name>`, as an attribute or an element; empty when absent. */
export function getXmpExifValue(packet: string, name: string): string {
  const pattern = new RegExp(`[\\s<]exif:${name}(?:=["']|>)([^"'<]{1,64})`);
  return pattern.exec(packet)?.[1]?.trim() ?? '';
}
