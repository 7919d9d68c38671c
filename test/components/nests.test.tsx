import {screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createFields} from '../support/logged-observations';
import {pressControl, renderApp, runAndFlush} from '../support/render-app';
import {CURRENT_TIME, listTexts} from './logbook-driver';

const nest = createFields('nest', '2026-11-02', {
  laidOn: '2026-11-01',
  markerCode: 'TEM-01',
});

test('Home moves a nest to its next stage at midnight', async () => {
  const {dependencies} = await renderApp({
    time: '2026-12-15T23:59:00',
    observations: [nest],
  });
  expect(screen.getByText('Incubating')).toBeVisible();
  expect(
    screen.getByText('Hatch window: 16 December to 15 January'),
  ).toBeVisible();
  await runAndFlush(() => dependencies.clock.advanceTime(60_000));
  expect(screen.getByText('Due')).toBeVisible();
});

test('Home lists five nests until the user asks for more', async () => {
  await renderApp({
    time: CURRENT_TIME,
    observations: Array.from({length: 7}, () =>
      createFields('nest', '2026-12-01'),
    ),
  });
  expect(screen.getAllByText('Nest of 1 Dec 2026')).toHaveLength(5);
  await pressControl('Show more nests (2)');
  expect(screen.getAllByText('Nest of 1 Dec 2026')).toHaveLength(7);
});

test('the timeline of a nest opens a linked record, which leads back to the nest', async () => {
  await renderApp({
    role: 'scientist',
    time: CURRENT_TIME,
    observations: [
      nest,
      createFields(
        'emergence',
        '2026-12-26',
        {countToSea: 71},
        {nestId: nest.id},
      ),
    ],
  });
  await pressControl(/^Nest TEM-01/);
  expect(screen.getByText('Ready to excavate')).toBeVisible();
  expect(listTexts('timeline-event')).toEqual([
    'Eggs laid | 1 Nov 2026',
    'Nest logged | 2 Nov 2026',
    'Emergence | 26 Dec 2026 · 71 to sea',
  ]);
  await pressControl(/^Emergence/);
  await pressControl(/^Nest TEM-01/);
  expect(screen.getByText('Log the excavation')).toBeVisible();
});

test('a guest can log a linked emergence, but no excavation', async () => {
  const {stores} = await renderApp({time: CURRENT_TIME, observations: [nest]});
  await pressControl(/^Nest TEM-01/);
  expect(screen.queryByText('Log the excavation')).toBeNull();
  await pressControl('Log an emergence');
  await pressControl('Save');
  expect(stores.observations.getState().observationList[0]).toMatchObject({
    type: 'emergence',
    nestId: nest.id,
  });
});

test('the offer to link a nearby nest leaves its room to the keyboard', async () => {
  await renderApp({
    time: '2025-11-10T06:00:00-10:00',
    observations: [createFields('nest', '2025-11-01')],
  });
  await pressControl(/^Nest of/);
  await pressControl('Log a predator');
  await pressControl('Remove the link to this nest');

  for (const [eventName, expectedCount] of [
    ['keyboardDidShow', 0],
    ['keyboardDidHide', 1],
  ] as const) {
    await runAndFlush(() =>
      DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 260}}),
    );
    expect(screen.queryAllByText(/Same nest/)).toHaveLength(expectedCount);
  }
});
