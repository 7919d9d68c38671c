import {fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {createPhotoFixture} from '../support/photo-fixtures';
import {
  enterText,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/render-app';
import {
  CURRENT_TIME,
  emitFix,
  getStoredForm,
  GPS_COORDINATES,
  listRecords,
  navigateToForm,
  openNewForm,
  pickPhotos,
} from './form-driver';

describe('failure cases', () => {
  test('Save is tapped twice: one record', async () => {
    const app = await openNewForm('emergence');
    await emitFix(app);
    const saveButton = screen.getByRole('button', {name: 'Save'});
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await runAndFlush();
    expect(listRecords(app)).toHaveLength(1);
    expect(screen.getByText(/^Observation saved/)).toBeVisible();
    expect(screen.getByRole('tab', {name: 'Logbook'})).toBeSelected();
  });

  test('Save before any GPS fix: blocked with a message, never 0, 0', async () => {
    const app = await openNewForm('emergence');
    await emitFix(app, {latitude: 0, longitude: 0});
    await pressControl('Save');
    expect(screen.getByText(/The GPS has no location yet/)).toBeVisible();
    await runAndFlush(() => app.dependencies.clock.advanceTime(60_000));
    expect(screen.getByText(/A location is needed/)).toBeVisible();
    expect(listRecords(app)).toEqual([]);

    await pressControl('Use my GPS location');
    await emitFix(app);
    await pressControl('Save');
    expect(listRecords(app)).toMatchObject([
      {location: GPS_COORDINATES, locAccuracyM: 6},
    ]);
  });

  test('notes hold "nest at -17.5388, -149.8295": caught before upload', async () => {
    const app = await openNewForm('emergence');
    await emitFix(app);
    await enterText('Notes', 'nest at -17.5388, -149.8295');
    await pressControl('Save');
    expect(listRecords(app)).toEqual([]);
    await pressControl('Use as the location');
    await pressControl('Save');
    expect(listRecords(app)).toMatchObject([
      {
        notes: 'nest at',
        location: {latitude: -17.5388, longitude: -149.8295},
        locAccuracyM: null,
      },
    ]);
  });

  test('in French, 85,5 is typed, saved, reopened and saved: 85.5 both times', async () => {
    const app = await renderApp({settings: {language: 'fr'}});
    await navigateToForm({mode: 'create', type: 'live'});
    await emitFix(app);
    await pressControl('Nage', 'radio');
    await enterText('Longueur de carapace', '85,5');
    await pressControl('Enregistrer');
    const [record] = listRecords(app);
    expect(record.details).toMatchObject({ccl_cm: 85.5});

    await navigateToForm({mode: 'edit', observationId: record.id});
    expect(screen.getByLabelText('Longueur de carapace')).toHaveDisplayValue(
      '85,5',
    );
    await enterText('Notes', 'Revue');
    await pressControl('Enregistrer');
    expect(listRecords(app)).toEqual([{...record, notes: 'Revue'}]);
  });

  test('storage is full at Save: the form stays open and says so, with no toast', async () => {
    const app = await openNewForm('emergence');
    await emitFix(app);
    app.dependencies.keyValueStorage.isFull = true;
    await enterText('Notes', 'Near the hotel');
    await pressControl('Save');
    expect(screen.getByText(/Free some space/)).toBeVisible();
    expect(screen.queryByText(/^Observation saved/)).toBeNull();

    app.dependencies.keyValueStorage.isFull = false;
    await pressControl('Save');
    expect(listRecords(app)).toMatchObject([{notes: 'Near the hotel'}]);
  });

  test('the clock jumps back: the message names the clock and no date is shifted', async () => {
    const app = await openNewForm('emergence');
    const timeMs = Date.parse(CURRENT_TIME);
    await emitFix(app);
    app.dependencies.clock.setTimeMs(timeMs - 3 * 86_400_000);
    await pressControl('Save');
    expect(screen.getByText(/check your phone’s clock/)).toBeVisible();
    app.dependencies.clock.setTimeMs(timeMs + 60_000);
    await pressControl('Save');
    expect(Date.parse(listRecords(app)[0].observedAt)).toBe(timeMs);
  });

  test.each(['', 'Half filled'])(
    'the app is killed behind the camera with notes %j: the form comes back',
    async notes => {
      const app = await openNewForm('emergence');
      await enterText('Notes', notes);
      jest
        .spyOn(app.dependencies.photoPicker, 'pickPhotos')
        .mockReturnValueOnce(new Promise(() => {}));
      await pressControl('Camera');
      await emitFix(app);

      await app.relaunchApp();
      await emitFix(app, {latitude: 10.5, longitude: -83.5});
      await pressControl('Save');
      expect(listRecords(app)).toMatchObject([
        {type: 'emergence', notes, location: GPS_COORDINATES},
      ]);
      expect(getStoredForm(app)).toBeNull();
    },
  );
});

test('a form opened before the session ends is saved for its account, not as a guest draft', async () => {
  const app = await openNewForm('emergence', {role: 'citizen'});
  await emitFix(app);
  await runAndFlush(app.stores.session.getState().signOut);
  await pressControl('Save');
  expect(app.stores.observations.getState()).toMatchObject({
    observationList: [],
    hiddenUnsentCount: 1,
  });
});

describe('an edit of a record that another phone has deleted', () => {
  async function editDeletedRecord() {
    const app = await renderApp({
      role: 'citizen',
      observations: [
        {type: 'emergence', details: {}, location: GPS_COORDINATES},
      ],
    });
    const observationId = app.observations[0].id;
    await navigateToForm({mode: 'edit', observationId});
    await enterText('Notes', 'Typed at the nest');
    await pickPhotos(app, await createPhotoFixture());
    await axios.delete(`/observations/${observationId}`, {
      adapter: app.fakeApi.adapter,
      headers: {Authorization: `Bearer ${app.dependencies.tokenStorage.token}`},
    });
    await runAndFlush(app.stores.sync.getState().syncNow);
    return app;
  }

  test('is refused, then saved as a new record on request', async () => {
    const app = await editDeletedRecord();
    await pressControl('Save');
    expect(screen.getByText(/deleted on another phone/)).toBeVisible();
    expect(listRecords(app)).toEqual([]);

    await pressControl('Save as a new observation');
    await runAndFlush(app.stores.sync.getState().syncNow);
    expect([
      ...app.stores.observations.getState().observationsById.values(),
    ]).toMatchObject([
      {
        notes: 'Typed at the nest',
        location: GPS_COORDINATES,
        photos: [{}],
        syncState: 'synced',
      },
    ]);
    expect(getStoredForm(app)).toBeNull();
  });

  test('never becomes a guest draft', async () => {
    const app = await editDeletedRecord();
    await runAndFlush(app.stores.session.getState().signOut);
    await pressControl('Save');
    await pressControl('Save');
    expect(listRecords(app)).toEqual([]);
  });
});

test('a stored form does not open before onboarding, which has no list to return to', async () => {
  const app = await openNewForm('emergence');
  await enterText('Notes', 'Unfinished');
  app.dependencies.keyValueStorage.entries.delete('settings');
  await app.relaunchApp();
  await pressControl('Get started');
  await pressControl('Continue');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unfinished');
});

describe('leaving', () => {
  test('an unchanged form closes without a question, and stores nothing', async () => {
    const app = await openNewForm('emergence');
    await pressControl('Camera');
    await pressControl('Back');
    expect(screen.getByText('New observation')).toBeVisible();
    expect(getStoredForm(app)).toBeNull();
    expect(app.dependencies.locationProvider.getWatcherCount()).toBe(0);
  });

  test('a changed form asks first', async () => {
    const app = await openNewForm('emergence');
    await enterText('Notes', 'Two dogs');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two dogs');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByText('New observation')).toBeVisible();
    expect(getStoredForm(app)).toBeNull();
  });

  test('a form kept for later survives the saving of another', async () => {
    const app = await openNewForm('nest');
    await enterText('Notes', 'First');
    await pressControl('Back');
    await pressControl('Finish later');
    await navigateToForm({mode: 'create', type: 'emergence'});
    await emitFix(app);
    await enterText('Notes', 'Second');
    await pressControl('Save');
    await pressControl('Home', 'tab');
    await pressControl('Continue');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('First');
  });

  test('editing a record resumes its unfinished edit', async () => {
    const app = await renderApp({
      observations: [{type: 'emergence', details: {}}],
    });
    const params = {mode: 'edit', observationId: app.observations[0].id};
    await navigateToForm(params);
    await enterText('Notes', 'Unfinished');
    await pressControl('Back');
    await pressControl('Finish later');
    await navigateToForm(params);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unfinished');
  });

  test('a GPS fix after Save does not store the form again', async () => {
    const app = await openNewForm('track');
    await pressControl('Type coordinates');
    await enterText('Latitude and longitude', '10.5, -83.5');
    await pressControl('Symmetric', 'radio');
    await pressControl('Nested', 'radio');
    await pressControl('Save');
    await emitFix(app);
    await pressControl('Not now');
    expect(screen.getByText(/^Observation saved/)).toBeVisible();
    expect(getStoredForm(app)).toBeNull();
  });

  test('an unreadable stored form is reported and kept', async () => {
    const app = await renderApp();
    const form = {
      observationId: 'unreadable',
      values: {type: 'unsupported'},
      photoIds: [],
    };
    await runAndFlush(() =>
      app.stores.unfinishedForm.getState().persistForm(form),
    );
    await app.relaunchApp();
    await pressControl('Close');
    expect(screen.getByText(/cannot read what was entered/)).toBeVisible();
    expect(getStoredForm(app)).toEqual(form);
  });
});
