import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {getFormatters} from '../../translation/formatters';
import {createFields, createObservation} from '../support/logged-observations';
import {
  enterText,
  pressControl,
  renderApp,
  runAndFlush,
} from '../support/render-app';
import {listTexts, openLogbook} from './logbook-driver';

const observations = [
  createFields('track', '2026-10-05', {outcome: 'false_crawl'}),
  createFields('nest', '2026-11-01', {markerCode: 'TEM-01'}),
  createFields('live', '2026-11-20', {ccl_cm: 85.5}, {speciesCode: 'Ei'}),
];

function expectRows(...expectedTexts) {
  expect(listTexts('observation-row')).toEqual(
    expectedTexts.map(text => expect.stringMatching(text)),
  );
}

afterEach(() => jest.restoreAllMocks());

test('shows the empty state only once the records are loaded', async () => {
  const {stores} = await openLogbook();
  expect(screen.getByText('No observations yet')).toBeVisible();
  expect(screen.getByRole('button', {name: 'New observation'})).toBeVisible();

  await runAndFlush(() => stores.observations.setState({isLoading: true}));
  expect(screen.getByText('Loading your observations…')).toBeVisible();
  expect(screen.queryByText('No observations yet')).toBeNull();
});

test('filters, searches, sorts, groups and totals the records', async () => {
  await openLogbook({observations});
  expectRows(
    /^Hawksbill \| 85.5 cm \| 20 Nov 2026, 06:00.* \| Draft \| Live turtle · Swimming$/,
    'TEM-01',
    'False crawl',
  );
  expect(screen.queryByRole('radio', {name: 'Excavation'})).toBeNull();

  await pressControl('Nest', 'radio');
  expectRows('TEM-01');
  await enterText('Search', 'hawksbill');
  expect(screen.getByText('No observation matches')).toBeVisible();
  await pressControl('Show all observations');
  await pressControl('Sort');
  await pressControl('Oldest first', 'radio');
  expectRows('False crawl', 'TEM-01', 'Hawksbill');

  await pressControl('Group by');
  await pressControl(/^November 2026/);
  expectRows('TEM-01', 'Hawksbill');
  expect(screen.getByText('2 observations')).toBeVisible();

  await pressControl('Statistics');
  expect(screen.getByLabelText('November, 2')).toBeVisible();
  expect(screen.getByLabelText('Green turtle, 2')).toBeVisible();
});

test('lists a back-dated record first when it was saved before the list mounted', async () => {
  const {stores} = await renderApp({
    observations: [...observations, createFields('live', '2026-11-21')],
  });
  await runAndFlush(() =>
    stores.observations
      .getState()
      .saveObservation(createObservation('live', '2020-09-19')),
  );
  await pressControl('Logbook', 'tab');
  expect(listTexts('observation-row')[0]).toMatch('19 Sep 2020');
});

test('clears the filters that would hide a saved record', async () => {
  const {stores} = await openLogbook({observations});
  await pressControl('Nest', 'radio');
  await enterText('Search', 'tem');
  await runAndFlush(() =>
    stores.observations
      .getState()
      .saveObservation(createObservation('predator', '2026-12-01')),
  );
  expectRows('Predator', 'Hawksbill', 'TEM-01', 'False crawl');
});

test('renders only the row of the record that syncs', async () => {
  // Each render of a row formats its observedAt once.
  const renderSpy = jest.spyOn(getFormatters('en'), 'formatDateTime');
  const {stores, dependencies} = await openLogbook({
    role: 'citizen',
    observations,
  });
  const observation = createObservation('predator', '2026-12-01');
  await runAndFlush(() => {
    dependencies.networkMonitor.setConnected(false);
    return stores.observations.getState().saveObservation(observation);
  });
  expectRows('Queued', 'Synced', 'Synced', 'Synced');

  renderSpy.mockClear();
  await runAndFlush(() => {
    dependencies.networkMonitor.setConnected(true);
    return stores.sync.getState().syncNow();
  });
  expectRows('Synced', 'Synced', 'Synced', 'Synced');
  expect(new Set(renderSpy.mock.calls.flat())).toEqual(
    new Set([observation.observedAt]),
  );
});

test('mounts few of 10,000 rows, and loads only their thumbnails', async () => {
  const {stores} = await openLogbook();
  const template = createObservation('live', '2026-11-01');
  const observationList = Array.from({length: 10_000}, (_, index) => ({
    ...template,
    id: `observation-${index}`,
    photos: [{id: `photo-${index}`, width: 2048, height: 1536}],
    syncState: 'draft',
    syncFailure: null,
  }));
  const loadPhotoUri = jest.fn(async () => 'file:///photo.jpg');
  await runAndFlush(() =>
    stores.observations.setState({
      observationList,
      observationsById: new Map(observationList.map(item => [item.id, item])),
      loadPhotoUri,
    }),
  );
  expect(listTexts('observation-row').length).toBeLessThanOrEqual(30);
  expect(new Set(loadPhotoUri.mock.calls.map(([, , size]) => size))).toEqual(
    new Set(['thumbnail']),
  );
});

test('lists every match once the first rows of a new query have rendered', async () => {
  await openLogbook({
    observations: [
      ...observations,
      ...Array.from({length: 11}, () => createFields('nest', '2026-11-01')),
    ],
  });
  await pressControl('Nest', 'radio');
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(12);
});
