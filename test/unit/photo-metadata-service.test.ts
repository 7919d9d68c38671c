import fc from 'fast-check';
import {
  parsePhotoMetadata,
  readPhotoMetadata,
} from '../../services/photo-metadata-service';
import {createPhotoFixture} from '../support/photo-fixtures';

const location = {latitude: -17.5388, longitude: -149.8295};
const takenAt = '2026-11-14T06:30:00-10:00';
const WALL_CLOCK = '2026-11-14T06:30:00';
const NO_METADATA = {location: null, takenAt: null};
const FORMATS = ['jpeg', 'png', 'webp', 'avif'];

async function parseFixture(options) {
  return parsePhotoMetadata(await createPhotoFixture(options));
}

function createXmpPacket(attributes, elements = '') {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description ${attributes}>${elements}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

describe('location', () => {
  test.each(FORMATS)('is read from a %s, with the date', async format => {
    expect(await parseFixture({location, takenAt, format})).toStrictEqual({
      location,
      takenAt,
    });
  });

  test.each([
    ['0, 0', {GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1'}],
    ['redacted', {GPSLatitude: '0/0 0/0 0/0', GPSLongitude: '0/0 0/0 0/0'}],
    ['void', {GPSStatus: 'V'}],
    ['without a hemisphere', {GPSLongitudeRef: ' '}],
    ['out of range', {GPSLatitude: '91/1 0/1 0/1'}],
  ])('is null for a fix that is %s', async (_description, gpsTags) => {
    expect(await parseFixture({location, takenAt, gpsTags})).toEqual({
      location: null,
      takenAt,
    });
  });

  test('takes seconds of 0/0 as 0', async () => {
    const gpsTags = {GPSLatitude: '17/1 32328/1000 0/0'};
    expect(await parseFixture({location, gpsTags})).toMatchObject({location});
  });

  test('falls back to XMP attributes and elements', async () => {
    const xmpPacket = createXmpPacket(
      `exif:GPSLatitude="17,32.328S" exif:DateTimeOriginal="${takenAt}"`,
      '<exif:GPSLongitude>149,49,46.2W</exif:GPSLongitude>',
    );
    expect(await parseFixture({xmpPacket})).toEqual({location, takenAt});
  });
});

describe('takenAt', () => {
  function parseWithGpsTime(GPSDateStamp, GPSTimeStamp, date = WALL_CLOCK) {
    return parseFixture({takenAt: date, gpsTags: {GPSDateStamp, GPSTimeStamp}});
  }

  test.each([
    ['2026:11:14', '16/1 28/1 30/1', '-10:00'],
    ['2026:11:14', '0/1 45/1 0/1', '+05:45'],
    ['2026:11:14', '6/1 15/1 0/1', '+00:15'],
    ['2026:11:14', '6/1 31/1 0/1', '+00:00'],
    ['2026:11:13', '16/1 30/1 0/1', '+14:00'],
  ])('GPS time %s %s gives %s', async (date, time, expectedOffset) => {
    const metadata = await parseWithGpsTime(date, time);
    expect(metadata.takenAt).toBe(WALL_CLOCK + expectedOffset);
  });

  test('OffsetTimeOriginal wins over GPS time', async () => {
    expect(
      await parseWithGpsTime('2026:11:14', '6/1 30/1 0/1', takenAt),
    ).toMatchObject({takenAt});
  });

  test.each([
    ['2026:11:14', '16/1 23/1 0/1'],
    ['2026:11:13', '16/1 15/1 0/1'],
  ])("GPS time %s %s gives the device's zone", async (date, time) => {
    const metadata = await parseWithGpsTime(date, time);
    expect(metadata.takenAt).toMatch(/^2026-11-14T06:30:00[+-]\d\d:\d\d$/);
    expect(new Date(metadata.takenAt)).toEqual(new Date(WALL_CLOCK));
  });

  test.each(['0000:00:00 00:00:00', '2026:02:30 10:00:00', 'yesterday'])(
    'is null for %s',
    async DateTimeOriginal => {
      expect(await parseFixture({exifTags: {DateTimeOriginal}})).toEqual(
        NO_METADATA,
      );
    },
  );
});

describe('malformed bytes', () => {
  // exifr warns about a corrupted extent count.
  beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
  afterAll(() => jest.restoreAllMocks());

  test.each([
    ['an empty file', ''],
    [
      'a zero-length HEIC box',
      '\0\0\0\x14ftypheic\0\0\0\0heic\0\0\0\0free\0\0\0\0',
    ],
    ['a zero-length WebP chunk', 'RIFF\0\0\0\0WEBP\0\0\0\0\0\0\0\0'],
  ])('%s has no metadata', async (_description, text) => {
    expect(await parsePhotoMetadata(Buffer.from(text, 'latin1'))).toEqual(
      NO_METADATA,
    );
  });

  test.each(FORMATS)(
    'a corrupted or truncated %s gives valid values or null',
    async format => {
      const xmpPacket = createXmpPacket('exif:GPSLatitude="17,32.328S"');
      const original = await createPhotoFixture({
        location,
        takenAt,
        format,
        xmpPacket,
      });
      const index = fc.noBias(fc.nat(original.length - 1));
      const byte = fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255));
      const mutations = fc.array(fc.tuple(index, byte), {maxLength: 12});
      await fc.assert(
        fc.asyncProperty(mutations, fc.option(index), async (edits, length) => {
          const bytes = Uint8Array.from(original);
          edits.forEach(([offset, value]) => bytes.set([value], offset));
          const metadata = await parsePhotoMetadata(
            bytes.subarray(0, length ?? undefined),
          );
          const {latitude, longitude} = metadata.location ?? location;
          expect(Math.abs(latitude)).toBeLessThanOrEqual(90);
          expect(Math.abs(longitude)).toBeLessThanOrEqual(180);
          expect(Date.parse(metadata.takenAt ?? takenAt)).not.toBeNaN();
        }),
        {seed: 20270107, numRuns: 500},
      );
    },
  );
});

describe('readPhotoMetadata', () => {
  async function readFile(...parts) {
    const bytes = Buffer.concat(parts);
    const readTemporaryFile = jest.fn(async (_uri, byteCount) =>
      bytes.subarray(0, byteCount),
    );
    const metadata = await readPhotoMetadata({readTemporaryFile}, 'file:///a');
    const byteCounts = readTemporaryFile.mock.calls.map(call => call[1]);
    return {metadata, byteCounts};
  }

  test.each([
    [
      {location, takenAt, accuracyM: 7.6},
      {location, takenAt, accuracyM: 8},
    ],
    [{accuracyM: 5}, {...NO_METADATA, accuracyM: null}],
  ])('reads only the head of a 10 MB JPEG with %j', async (tags, metadata) => {
    expect(
      await readFile(await createPhotoFixture(tags), Buffer.alloc(10e6)),
    ).toEqual({metadata, byteCounts: [128 * 1024]});
  });

  test('reads on when other segments precede the EXIF', async () => {
    const photo = await createPhotoFixture({location, takenAt});
    const comment = Buffer.alloc(2 + 0xffff, ' ');
    comment.set([0xff, 0xfe, 0xff, 0xff]);
    const {metadata, byteCounts} = await readFile(
      photo.subarray(0, 2),
      ...Array(3).fill(comment),
      photo.subarray(2),
      Buffer.alloc(2e6),
    );
    expect(metadata).toMatchObject({location, takenAt});
    expect(byteCounts).toHaveLength(2);
  });

  test('an unreadable file has no metadata', async () => {
    const readTemporaryFile = () => Promise.reject(new Error('ENOENT'));
    expect(
      await readPhotoMetadata({readTemporaryFile}, 'file:///a'),
    ).toMatchObject(NO_METADATA);
  });
});
