import {screen} from '@testing-library/react-native';
import {createPhotoFixture} from '../support/photo-fixtures';
import {
  pressControl,
  type RenderedApp,
  runAndFlush,
} from '../support/render-app';
import {
  confirmPicker,
  emitFix,
  listRecords,
  openNewForm,
  pickPhotos,
} from './form-driver';

const PHOTO_COORDINATES = {latitude: -24.75, longitude: 152.5};
/** The fake resizer accepts any bytes. */
const PLAIN_PHOTO = new Uint8Array(8);

/** Blocks the resizer until the returned function is called. */
function blockResizer({dependencies: {imageResizer}}: RenderedApp) {
  const {resizeImage} = imageResizer;
  let resolveBlock = () => {};
  const block = new Promise<void>(resolve => (resolveBlock = resolve));
  imageResizer.resizeImage = jest.fn((...args) =>
    block.then(() => resizeImage(...args)),
  );
  return () => runAndFlush(resolveBlock);
}

test('a GPS fix arrives 2 s after a photo filled the location: the location of the photo stays', async () => {
  const app = await openNewForm('emergence');
  const takenAt = '2026-12-20T20:55:00+10:00';
  await pickPhotos(
    app,
    await createPhotoFixture({location: PHOTO_COORDINATES, takenAt}),
  );
  await runAndFlush(() => app.dependencies.clock.advanceTime(2000));
  await emitFix(app);
  expect(screen.getAllByText('from photo')).toHaveLength(2);
  await pressControl('Save');
  expect(listRecords(app)).toMatchObject([
    {location: PHOTO_COORDINATES, observedAt: takenAt, dateSource: 'photo'},
  ]);
});

test('a future photo date blocks Save until it is corrected', async () => {
  const app = await openNewForm('emergence');
  await pickPhotos(
    app,
    await createPhotoFixture({
      location: PHOTO_COORDINATES,
      takenAt: '2027-12-20T20:55:00+08:45',
    }),
  );
  await pressControl('Save');
  expect(listRecords(app)).toEqual([]);
  await pressControl('Correct the date');
  expect(screen.getByTestId('date-time-picker').props).toMatchObject({
    value: '2026-12-30',
    maximumDate: '2026-12-30',
  });
  await confirmPicker('2026-12-20');
  await pressControl('Save');
  expect(listRecords(app)).toMatchObject([
    {observedAt: '2026-12-20T20:55:00+08:45', dateSource: 'manual'},
  ]);
});

test('Save waits for photos that are still importing, one at a time', async () => {
  const app = await openNewForm('emergence');
  await emitFix(app);
  const unblockResizer = blockResizer(app);
  await pickPhotos(app, PLAIN_PHOTO, PLAIN_PHOTO);
  await pressControl('Save');
  expect(listRecords(app)).toEqual([]);
  expect(app.dependencies.imageResizer.resizeImage).toHaveBeenCalledTimes(1);
  await unblockResizer();
  expect(listRecords(app)[0].photos).toHaveLength(2);
});

test('a bad photo cancels a waiting Save with a message, and the others attach', async () => {
  const app = await openNewForm('emergence');
  await emitFix(app);
  const unblockResizer = blockResizer(app);
  await pickPhotos(app, PLAIN_PHOTO, null, PLAIN_PHOTO);
  await pressControl('Save');
  await unblockResizer();
  expect(screen.getByText(/^A photo could not be read/)).toBeVisible();
  expect(screen.getByText('These photos have no location.')).toBeVisible();
  await pressControl('Save');
  expect(listRecords(app)[0].photos).toHaveLength(2);
});

test('limits the picker to 6 photos, and deletes the files of a removed one', async () => {
  const app = await openNewForm('emergence');
  const pickerSpy = jest.spyOn(app.dependencies.photoPicker, 'pickPhotos');
  await emitFix(app);
  await pickPhotos(app, ...Array(5).fill(PLAIN_PHOTO));
  await pickPhotos(app, PLAIN_PHOTO);
  expect(pickerSpy.mock.calls).toEqual([
    ['library', 6],
    ['library', 1],
  ]);
  expect(screen.queryByText('Library')).toBeNull();
  await pressControl('Remove photo 2');
  await pressControl('Remove');
  await pressControl('Save');
  expect(listRecords(app)[0].photos).toHaveLength(5);
  expect(app.dependencies.fileSystem.photoFiles.size).toBe(10);
});

test('reports the photos that the picker could not copy and those past the limit', async () => {
  const {dependencies} = await openNewForm('emergence');
  dependencies.photoPicker.queuedResults.push({
    status: 'picked',
    uris: [dependencies.fileSystem.writeTemporaryFile(PLAIN_PHOTO)],
    excessCount: 2,
    failedCount: 5,
  });
  await pressControl('Library');
  expect(screen.getByText('1 / 6')).toBeVisible();
  expect(screen.getByText(/^5 photos could not be read/)).toBeVisible();
  expect(
    screen.getByText(
      '2 photos were not added: an observation holds 6 at most.',
    ),
  ).toBeVisible();
});

test('discarding during an import leaves no file', async () => {
  const app = await openNewForm('emergence');
  await pickPhotos(app, PLAIN_PHOTO);
  const unblockResizer = blockResizer(app);
  await pickPhotos(app, PLAIN_PHOTO, PLAIN_PHOTO);
  await pressControl('Back');
  await pressControl('Discard');
  await unblockResizer();
  const {photoFiles, temporaryFiles} = app.dependencies.fileSystem;
  expect([...photoFiles.keys(), ...temporaryFiles.keys()]).toEqual([]);
});

test('a GPS timeout behind the camera is retried when the photo arrives', async () => {
  const app = await openNewForm('emergence');
  await runAndFlush(() => app.dependencies.clock.advanceTime(90_000));
  await pickPhotos(app, PLAIN_PHOTO);
  await emitFix(app);
  expect(screen.getByText(/accurate to 6/)).toBeVisible();
});

test('a denied camera shows a notice, and the record saves without photos', async () => {
  const app = await openNewForm('emergence');
  await emitFix(app);
  app.dependencies.photoPicker.queuedResults.push({
    status: 'permission_denied',
  });
  await pressControl('Camera');
  expect(screen.getByText(/no access to the camera/)).toBeVisible();
  expect(screen.getByText('Open phone settings')).toBeVisible();
  await pressControl('Save');
  expect(listRecords(app)).toMatchObject([{photos: []}]);
});
