import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES} from '../../models/limits';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {startTestServer} from '../support/test-server';
import {buildPhotoForm, createJpeg, signUpUser} from './api-client';
import {startPartialRequest} from './partial-request';

let server;
let user;

const postObservation = body => user.sendRequest('POST', '/observations', body);

/** Trailing bytes keep a JPEG valid. */
async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

async function createJpegWithDeclaredSize(sidePx) {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(sidePx, frameOffset + 5);
  jpeg.writeUInt16BE(sidePx, frameOffset + 7);
  return jpeg;
}

async function createJpegWithRepeatedScan(scanCount) {
  const jpeg = await sharp(await createJpeg())
    .jpeg({progressive: true})
    .toBuffer();
  const lastScan = jpeg.subarray(jpeg.lastIndexOf('ffda', -1, 'hex'), -2);
  return Buffer.concat([
    jpeg.subarray(0, -2),
    ...Array(scanCount).fill(lastScan),
    jpeg.subarray(-2),
  ]);
}

beforeEach(async () => {
  server = await startTestServer({environment: {STORAGE_LIMIT_MIB: '1'}});
  user = await signUpUser(server);
});

afterEach(() => server.stop());

test.each([
  [
    'body size',
    'body_too_large',
    '65536 bytes',
    () => postObservation({notes: 'x'.repeat(MAX_JSON_BODY_BYTES)}),
  ],
  [
    'nesting',
    'validation_failed',
    '8 levels',
    () => postObservation('['.repeat(30_000) + ']'.repeat(30_000)),
  ],
  [
    'notes length',
    'validation_failed',
    '1000',
    () => postObservation(buildPayload('live', {notes: 'x'.repeat(1001)})),
  ],
  [
    'photo count',
    'validation_failed',
    '6',
    () =>
      postObservation(
        buildPayload('live', {
          photos: Array.from({length: 7}, buildPhotoReference),
        }),
      ),
  ],
  [
    'page size',
    'validation_failed',
    '1000',
    () => user.sendRequest('GET', '/observations?mine=1&limit=1001'),
  ],
  [
    'header size',
    'malformed_request',
    '16 KiB',
    () =>
      user.sendRequest('GET', '/me', undefined, {cookie: 'x'.repeat(17_000)}),
  ],
  [
    'photo bytes',
    'photo_too_large',
    '10485760 bytes',
    async () =>
      user.uploadNewPhoto(await createPaddedJpeg(MAX_PHOTO_BYTES + 1)),
  ],
  [
    'Content-Length of a photo',
    'photo_too_large',
    '10485760 bytes',
    async () =>
      user.uploadNewPhoto(await createPaddedJpeg(2 * MAX_PHOTO_BYTES)),
  ],
  [
    'photo side',
    'photo_too_large',
    '2048 pixels',
    async () => user.uploadNewPhoto(await createJpeg(8, 2049)),
  ],
  [
    'declared photo size',
    'photo_too_large',
    '2048 pixels',
    async () => user.uploadNewPhoto(await createJpegWithDeclaredSize(65_000)),
  ],
  [
    'JPEG scans',
    'invalid_photo',
    '500',
    async () => user.uploadNewPhoto(await createJpegWithRepeatedScan(500)),
  ],
])(
  'exceeding the limit on %s gives %s and names %s',
  async (_, expectedCode, expectedLimit, sendRequest) => {
    expect((await sendRequest()).body.error).toMatchObject({
      code: expectedCode,
      message: expect.stringContaining(expectedLimit),
    });
  },
);

test('accepts input at the limits, and returns any text unchanged', async () => {
  const notes =
    "'; DROP TABLE users; -- \u0000\ud83d =1+1 ’ōfa’ara’a 🐢".padEnd(
      1000,
      '\u0001',
    );
  const payload = buildPayload('live', {
    notes,
    photos: Array.from({length: 6}, buildPhotoReference),
  });

  await postObservation(payload);

  expect(await user.listObservations()).toMatchObject([payload]);
  expect((await user.uploadNewPhoto(await createJpeg(2048, 2048))).status).toBe(
    201,
  );
  expect(
    (await user.uploadNewPhoto(await createPaddedJpeg(MAX_PHOTO_BYTES))).status,
  ).toBe(201);
});

test('refuses a body that is not UTF-8, instead of storing damaged text', async () => {
  const json = JSON.stringify(buildPayload('live', {notes: 'été'}));

  expect(
    (await postObservation(Buffer.from(json, 'latin1'))).body.error,
  ).toEqual({
    code: 'malformed_request',
    message: expect.stringContaining('UTF-8'),
  });
  expect((await postObservation(Buffer.from(`\uFEFF${json}`))).body.notes).toBe(
    'été',
  );
});

test('a full account can edit and delete but not add, and a removed photo frees its bytes', async () => {
  const {payload} = await user.createObservationWithPhoto();
  const pendingRecord = await user.createObservation();
  const uploadPendingPhoto = async () =>
    user.uploadPhoto(
      pendingRecord.payload.id,
      pendingRecord.photoId,
      await createJpeg(),
    );
  server.executeSql('UPDATE owners SET stored_byte_count = 1024 * 1024');

  expect((await postObservation(buildPayload())).body.error).toEqual({
    code: 'quota_exceeded',
    message: expect.stringContaining('1 MiB'),
  });
  expect((await uploadPendingPhoto()).errorCode).toBe('quota_exceeded');
  expect((await (await signUpUser(server)).createObservation()).status).toBe(
    201,
  );

  expect(
    (
      await user.sendRequest('PUT', `/observations/${payload.id}`, {
        ...payload,
        photos: [],
      })
    ).status,
  ).toBe(200);
  expect((await uploadPendingPhoto()).status).toBe(201);
  expect(
    (await user.sendRequest('DELETE', `/observations/${randomUUID()}`)).status,
  ).toBe(200);
});

test("bounds the memory of one account's stalled uploads, and frees it when they abort", async () => {
  const jpeg = await createPaddedJpeg(MAX_PHOTO_BYTES);
  const requests = await Promise.all(
    Array.from({length: 4}, () =>
      startPartialRequest(
        user,
        '/photos',
        buildPhotoForm(randomUUID(), randomUUID(), jpeg),
      ),
    ),
  );

  expect(
    await Promise.race(requests.map(request => request.responsePromise)),
  ).toMatchObject({status: 503});
  expect((await (await signUpUser(server)).uploadNewPhoto(jpeg)).status).toBe(
    201,
  );

  requests.forEach(request => request.abortRequest());
  expect((await user.uploadNewPhoto(jpeg)).status).toBe(201);
});
