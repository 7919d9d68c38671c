import {importPhoto} from '../../services/photo-import-service';
import {createFakeDependencies} from '../support/fake-dependencies';
import {createPhotoFixture} from '../support/photo-fixtures';

const TAKEN_AT = '2026-11-10T20:55:12+10:00';
const COORDINATES = {latitude: -24.75, longitude: 152.5};

async function createImportContext() {
  const dependencies = createFakeDependencies();
  const bytes = await createPhotoFixture({
    location: COORDINATES,
    takenAt: TAKEN_AT,
    accuracyM: 5,
  });
  return {
    ...dependencies,
    uri: dependencies.fileSystem.writeTemporaryFile(bytes),
  };
}

describe('importPhoto', () => {
  test('returns the metadata, and leaves only the re-encoded photo and its thumbnail', async () => {
    const context = await createImportContext();
    const resizeImage = jest.spyOn(context.imageResizer, 'resizeImage');
    const photo = await importPhoto(context, context.uri);
    expect(photo).toMatchObject({
      width: 2048,
      height: 1536,
      takenAt: TAKEN_AT,
      location: {coordinates: COORDINATES, accuracyM: 5},
    });
    expect(resizeImage).toHaveBeenCalledWith(context.uri, {
      maxDimensionPx: 2048,
      quality: 85,
    });
    expect([...context.fileSystem.photoFiles.keys()]).toEqual([
      `${photo.id}.jpg`,
      `${photo.id}.thumbnail.jpg`,
    ]);
    expect(context.fileSystem.temporaryFiles.size).toBe(0);
  });

  test('rejects with invalid_photo and removes the original when decoding fails', async () => {
    const context = await createImportContext();
    jest
      .spyOn(context.imageResizer, 'resizeImage')
      .mockRejectedValue(new Error('decode failed'));
    await expect(importPhoto(context, context.uri)).rejects.toMatchObject({
      code: 'invalid_photo',
    });
    expect(context.fileSystem.temporaryFiles.size).toBe(0);
  });

  test('rejects with storage_failed and removes both temporary files when the move fails', async () => {
    const context = await createImportContext();
    jest
      .spyOn(context.fileSystem, 'moveToPhotoDirectory')
      .mockRejectedValue(new Error('ENOSPC'));
    await expect(importPhoto(context, context.uri)).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(context.fileSystem.temporaryFiles.size).toBe(0);
  });

  test('attaches the photo when its metadata, thumbnail and cleanup all fail', async () => {
    const context = await createImportContext();
    for (const method of [
      'readTemporaryFile',
      'getPhotoUri',
      'removeTemporaryFile',
    ] as const) {
      jest
        .spyOn(context.fileSystem, method)
        .mockRejectedValue(new Error('EIO'));
    }
    const photo = await importPhoto(context, context.uri);
    expect(photo).toMatchObject({takenAt: null, location: null});
    expect([...context.fileSystem.photoFiles.keys()]).toEqual([
      `${photo.id}.jpg`,
    ]);
  });
});
