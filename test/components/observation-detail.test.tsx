import {fireEvent, screen, within} from '@testing-library/react-native';
import {getFields, OBSERVATION_TYPES} from '../../models/fields';
import {fields} from '../../translation/resources/en/fields';
import {createFields, createObservation} from '../support/logged-observations';
import {pressControl, runAndFlush} from '../support/render-app';
import {listTexts, openLogbook, openRow} from './logbook-driver';

const sighting = createFields(
  'live',
  '2026-11-20',
  {ccl_cm: 62.5, tagId: 'PF2041'},
  {location: {latitude: -17.5388, longitude: -149.8295}},
);

async function openDetail(options) {
  const app = await openLogbook({observations: [sighting], ...options});
  await openRow();
  return app;
}

function confirmDeletion() {
  const dialog = within(screen.getByLabelText('Delete this observation?'));
  return runAndFlush(() => fireEvent.press(dialog.getByText('Delete')));
}

test('shows every field of each type, and mounts no other record', async () => {
  await openLogbook({
    role: 'scientist',
    isOnline: false,
    observations: OBSERVATION_TYPES.map((type, index) =>
      createFields(type, `2026-11-${20 - index}`),
    ),
  });
  for (const [index, type] of OBSERVATION_TYPES.entries()) {
    await openRow(index);
    expect(screen.getByText(`${index + 1} of 6`)).toBeVisible();
    expect(listTexts('field').map(text => text.split(' | ')[0])).toEqual(
      expect.arrayContaining(
        getFields(type).map(({name}) => fields.labels[name]),
      ),
    );
    expect(screen.getAllByText('Approximate location')).toHaveLength(1);
    await runAndFlush(() => fireEvent.press(screen.getByLabelText('Back')));
  }
});

test('a draft shows its position to 2 decimals, its growth and the way to sign in', async () => {
  await openDetail({
    observations: [
      sighting,
      createFields('live', '2024-11-20', {ccl_cm: 58.5, tagId: 'pf 2041'}),
    ],
  });
  expect(screen.getByText('17.54° South, 149.83° West')).toBeVisible();
  expect(screen.queryByText(/17\.53|149\.82/)).toBeNull();
  expect(
    screen.getByText(/grown 4 cm since 20 Nov 2024, about 2.0 cm a year/),
  ).toBeVisible();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('points out excavation counts that conflict', async () => {
  await openDetail({
    role: 'scientist',
    observations: [
      createFields('excavation', '2026-11-20', {
        hatchedShells: 4,
        liveInNest: 5,
        unhatchedEmbryo: 1,
      }),
    ],
  });
  expect(listTexts('field')).toEqual(
    expect.arrayContaining([
      'Hatching success | 80.0 %',
      'Emergence success | —',
    ]),
  );
  expect(
    screen.getByText(/in the nest \(5\) than hatched shells \(4\)/),
  ).toBeVisible();
});

test('keeps the record when deletion is cancelled or fails, and closes once it succeeds', async () => {
  const {stores, dependencies} = await openDetail({role: 'citizen'});
  await pressControl('Delete');
  await pressControl('Cancel');
  dependencies.keyValueStorage.isFull = true;
  await pressControl('Delete');
  await confirmDeletion();
  expect(screen.getByText(/could not be stored on your phone/)).toBeVisible();
  expect(stores.observations.getState().observationList).toHaveLength(1);

  dependencies.keyValueStorage.isFull = false;
  await confirmDeletion();
  expect(screen.getByText('Observation deleted')).toBeVisible();
  expect(screen.getByText('No observations yet')).toBeVisible();
});

test('explains a record that disappears while it is open', async () => {
  const {stores} = await openDetail();
  await runAndFlush(() =>
    stores.observations.getState().deleteObservation(sighting.id),
  );
  expect(screen.getByText('This observation is no longer here')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Edit'})).toBeDisabled();
});

test('a downloaded nest says why it has no pin, and cannot be searched for', async () => {
  const {fakeApi, credentials} = await openLogbook({
    role: 'citizen',
    observations: [createFields('nest', '2026-11-01')],
  });
  screen.unmount();
  const {stores} = await openLogbook({
    dependencies: {httpAdapter: fakeApi.adapter},
  });
  await runAndFlush(() => stores.session.getState().signIn(credentials));
  await runAndFlush(() => stores.sync.getState().syncNow());
  await openRow();
  expect(screen.getByText(/^There is no pin/)).toBeVisible();
  expect(screen.queryByText('Find this nest')).toBeNull();
});

test('a record in error says why, and syncs on a retry', async () => {
  const {stores, dependencies, fakeApi} = await openDetail({
    role: 'citizen',
    isOnline: false,
  });
  fakeApi.setNetworkMode('refusing');
  await runAndFlush(() => {
    dependencies.networkMonitor.setConnected(true);
    return stores.sync.getState().syncNow();
  });
  expect(screen.getByText('Error')).toBeVisible();
  expect(screen.getByText(/^The server is unavailable/)).toBeVisible();

  fakeApi.setNetworkMode('online');
  await pressControl('Try again');
  expect(
    await screen.findByText('Synced', {}, {timeout: 20_000}),
  ).toBeVisible();
});

test('a record that the server refuses as in the future stays after a download, and names the clock', async () => {
  await openDetail({
    role: 'citizen',
    observations: [createFields('live', '2999-11-20')],
  });

  expect(screen.getByText('Error')).toBeVisible();
  expect(screen.getByText(/Check your phone’s clock/)).toBeVisible();
  expect(screen.getByText(/20 Nov\w* 2999/)).toBeVisible();
});

test('a record whose photo file is missing can be sent without it', async () => {
  const {stores} = await openLogbook({role: 'citizen'});
  await runAndFlush(async () => {
    const photos = [{id: crypto.randomUUID(), width: 64, height: 48}];
    await stores.observations
      .getState()
      .saveObservation({...createObservation('live', '2026-11-20'), photos});
    await stores.sync.getState().syncNow();
  });
  expect(listTexts('observation-row')[0]).toMatch(/Queued.*Photo not sent/);
  await openRow();
  expect(screen.getByText('Photo 1 was not sent')).toBeVisible();
  await pressControl('Send without the photo');
  await pressControl('Remove and send');
  expect(
    await screen.findByText('Synced', {}, {timeout: 20_000}),
  ).toBeVisible();
});

test('deleting a nest keeps its linked records', async () => {
  const nest = createFields('nest', '2026-11-02');
  await openDetail({
    observations: [
      nest,
      createFields(
        'track',
        '2026-11-01',
        {outcome: 'nested'},
        {nestId: nest.id},
      ),
    ],
  });
  await pressControl('Delete');
  expect(screen.getByText(/linked to this nest is kept/)).toBeVisible();
  await confirmDeletion();
  await openRow();
  expect(screen.getByRole('button', {name: 'Log the nest'})).toBeVisible();
});
