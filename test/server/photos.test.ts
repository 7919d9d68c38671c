import fc from 'fast-check';
import sharp from 'sharp';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {createPhotoFixture} from '../support/photo-fixtures';
import {startTestServer} from '../support/test-server';
import {buildPhotoForm, createJpeg, signUpUser} from './api-client';
import {listPhotoFileKeys, readAllBytes} from './data-files';
import {startPartialRequest} from './partial-request';

let server;
let user;

function createSegment(marker, text) {
  return Buffer.from([0xff, marker, 0, text.length + 2, ...Buffer.from(text)]);
}

beforeEach(async () => {
  server = await startTestServer();
  user = await signUpUser(server);
});

afterEach(() => server.stop());

test('stores an upright photo without EXIF, XMP, ICC, other segments or trailing bytes', async () => {
  const taggedJpeg = await sharp(
    await createPhotoFixture({
      location: {latitude: -17.5388, longitude: -149.8295},
      orientation: 6,
    }),
  )
    .keepExif()
    .withIccProfile('p3')
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">position-marker</x:xmpmeta>')
    .toBuffer();
  const input = Buffer.concat([
    taggedJpeg.subarray(0, 2),
    createSegment(0xfe, 'position-marker in a comment'),
    createSegment(0xe5, 'position-marker in a vendor segment'),
    taggedJpeg.subarray(2),
    Buffer.from('position-marker in a motion photo trailer'),
  ]);
  const listMetadataKeys = async content =>
    Object.keys(await sharp(content).metadata()).filter(key =>
      ['exif', 'xmp', 'icc', 'orientation'].includes(key),
    );
  expect(await listMetadataKeys(input)).toHaveLength(4);

  const {body} = await user.uploadNewPhoto(input);
  const {content} = await user.sendRequest('GET', `/photos/${body.remoteKey}`);

  expect(await listMetadataKeys(content)).toEqual([]);
  expect(await sharp(content).metadata()).toMatchObject({
    width: 48,
    height: 64,
  });
  expect(content.subarray(-2).toString('hex')).toBe('ffd9');
  expect(readAllBytes(server.dataDirectory).includes('position-marker')).toBe(
    false,
  );
});

test('refuses an empty, truncated or non-JPEG file with invalid_photo', async () => {
  const jpeg = await createJpeg(640, 480);
  const inputs = [
    Buffer.alloc(0),
    jpeg.subarray(0, 20),
    jpeg.subarray(0, jpeg.length / 2),
    await sharp(jpeg).png().toBuffer(),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
  ];

  for (const input of inputs) {
    expect((await user.uploadNewPhoto(input)).errorCode).toBe('invalid_photo');
  }
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([]);
});

test('stores or refuses a JPEG with corrupted bytes, and never fails', async () => {
  const jpeg = await createPhotoFixture({takenAt: '2025-11-14T06:30:00-10:00'});
  const mutationsArbitrary = fc.array(
    fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)),
    {minLength: 1},
  );

  await fc.assert(
    fc.asyncProperty(mutationsArbitrary, async mutations => {
      const input = Buffer.from(jpeg);
      mutations.forEach(([offset, value]) => input.writeUInt8(value, offset));
      expect([201, 413, 422]).toContain(
        (await user.uploadNewPhoto(input)).status,
      );
    }),
    {seed: 1, numRuns: 40},
  );
});

test('refuses malformed multipart bodies with a coded error', async () => {
  const sendBody = async (
    body,
    contentType = 'multipart/form-data; boundary=b',
  ) =>
    (
      await user.sendRequest('POST', '/photos', body, {
        'content-type': contentType,
      })
    ).errorCode;
  const filePart =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ncontent\r\n';

  expect(await sendBody(filePart)).toBe('malformed_request');
  expect(await sendBody(`${filePart.repeat(9)}--b--\r\n`)).toBe(
    'malformed_request',
  );
  expect(await sendBody(filePart, 'multipart/form-data')).toBe(
    'malformed_request',
  );
  expect(await sendBody(`${filePart}--b--\r\n`)).toBe('validation_failed');
  expect(await sendBody('{}', 'application/json')).toBe(
    'unsupported_media_type',
  );
});

test('parallel repeats of a record and its photo store one copy of each', async () => {
  const photo = buildPhotoReference();
  const payload = buildPayload('live', {photos: [photo]});
  const jpeg = await createJpeg();
  const uploads = await Promise.all(
    Array.from({length: 4}, async () => {
      await user.sendRequest('POST', '/observations', payload);
      return user.uploadPhoto(payload.id, photo.id, jpeg);
    }),
  );

  const fileKeys = listPhotoFileKeys(server.dataDirectory);
  expect(uploads.map(upload => upload.status).sort()).toEqual([
    200, 200, 200, 201,
  ]);
  expect([...new Set(uploads.map(upload => upload.body.remoteKey))]).toEqual(
    fileKeys,
  );
  expect(await user.listObservations()).toMatchObject([
    {revision: 1, photos: [{remoteKey: fileKeys[0]}]},
  ]);
});

test('a slow POST of a record or a photo that completes after the DELETE gets 410', async () => {
  const {payload, photoId} = await user.createObservation();
  const requests = [
    await startPartialRequest(user, '/observations', payload),
    await startPartialRequest(
      user,
      '/photos',
      buildPhotoForm(payload.id, photoId, await createJpeg()),
    ),
  ];

  await user.sendRequest('DELETE', `/observations/${payload.id}`);

  for (const request of requests) {
    expect((await request.finishRequest()).status).toBe(410);
  }
  expect(listPhotoFileKeys(server.dataDirectory)).toEqual([]);
});
