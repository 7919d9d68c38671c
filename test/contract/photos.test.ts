import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {MAX_PHOTO_BYTES} from '../../models/limits';
import {buildPhotoForm} from '../server/api-client';
import {
  buildPayload,
  buildPhotoReference,
} from '../support/observation-payloads';
import {createPhotoFixture} from '../support/photo-fixtures';
import {
  describeContract,
  expectRefusal,
  expectStatus,
  listObservations,
} from './contract-backends';

describeContract('photos', api => {
  async function createRecord() {
    const {client} = await api.createUser();
    const photo = buildPhotoReference();
    const payload = buildPayload('live', {photos: [photo]});
    await expectStatus(client.post('/observations', payload), 201);
    const jpeg = await createPhotoFixture({
      location: {latitude: -17.5388, longitude: -149.8295},
    });
    const uploadPhoto = ({
      sender = client,
      observationId = payload.id,
      photoId = photo.id,
      content = jpeg,
    } = {}) =>
      sender.post('/photos', buildPhotoForm(observationId, photoId, content));
    return {
      client,
      photo,
      payload,
      uploadPhoto,
      url: `/observations/${payload.id}`,
    };
  }

  test('an upload is 201, its repeat 200, and the key reaches the change feed at the same revision', async () => {
    const {client, photo, uploadPhoto} = await createRecord();
    const {nextCursor} = await listObservations(client);

    const uploaded = await expectStatus(uploadPhoto(), 201);

    expect(uploaded).toEqual({id: photo.id, remoteKey: expect.any(String)});
    expect(await expectStatus(uploadPhoto(), 200)).toEqual(uploaded);
    expect(
      (await listObservations(client, {cursor: nextCursor})).items,
    ).toMatchObject([{revision: 1, photos: [uploaded]}]);
  });

  test('only the owner can download the photo, which has no metadata', async () => {
    const {client, uploadPhoto} = await createRecord();
    const {client: admin} = await api.createUser('admin');
    const {remoteKey} = await expectStatus(uploadPhoto(), 201);

    const {headers, data} = await client.get(`/photos/${remoteKey}`, {
      responseType: 'arraybuffer',
    });

    const {format, width, exif} = await sharp(Buffer.from(data)).metadata();
    expect(headers['content-type']).toBe('image/jpeg');
    expect({format, width, exif}).toEqual({
      format: 'jpeg',
      width: 64,
      exif: undefined,
    });
    await expectRefusal(admin.get(`/photos/${remoteKey}`), 404, 'not_found');
    await expectRefusal(client.get('/photos/unknown'), 404, 'not_found');
  });

  test("an upload for an unknown or another user's record is 404", async () => {
    const {uploadPhoto} = await createRecord();
    const {client: sender} = await api.createUser();

    await expectRefusal(
      uploadPhoto({observationId: randomUUID()}),
      404,
      'not_found',
    );
    await expectRefusal(uploadPhoto({sender}), 404, 'not_found');
  });

  test('an unlisted id, a malformed id and a file that is no JPEG are 422', async () => {
    const {uploadPhoto} = await createRecord();

    await expectRefusal(
      uploadPhoto({photoId: randomUUID()}),
      422,
      'photo_not_listed',
    );
    await expectRefusal(
      uploadPhoto({photoId: 'first'}),
      422,
      'validation_failed',
    );
    await expectRefusal(
      uploadPhoto({content: Buffer.from('plain text')}),
      422,
      'invalid_photo',
    );
  });

  test('too many pixels or bytes are 413', async () => {
    const {uploadPhoto} = await createRecord();

    for (const content of [
      await createPhotoFixture({width: 2049}),
      Buffer.alloc(MAX_PHOTO_BYTES + 1),
    ]) {
      await expectRefusal(uploadPhoto({content}), 413, 'photo_too_large');
    }
  });

  test('an edit keeps the photos that it lists and removes the others', async () => {
    const {client, payload, url, uploadPhoto} = await createRecord();
    const uploaded = await expectStatus(uploadPhoto(), 201);
    const photoUrl = `/photos/${uploaded.remoteKey}`;

    expect(await expectStatus(client.put(url, payload), 200)).toMatchObject({
      photos: [uploaded],
    });
    await expectStatus(client.get(photoUrl), 200);

    await expectStatus(client.put(url, {...payload, photos: []}), 200);
    await expectRefusal(client.get(photoUrl), 404, 'not_found');
  });

  test('deleting the record removes its photos and makes an upload 410', async () => {
    const {client, url, uploadPhoto} = await createRecord();
    const {remoteKey} = await expectStatus(uploadPhoto(), 201);

    await expectStatus(client.delete(url), 200);

    await expectRefusal(client.get(`/photos/${remoteKey}`), 404, 'not_found');
    await expectRefusal(uploadPhoto(), 410, 'observation_deleted');
  });
});
