import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated, AppState} from 'react-native';
import * as homeMenu from '../../components/home/HomeMenu';
import {THEMES} from '../../stylesheets/themes';
import {createFields} from '../support/logged-observations';
import {
  pressControl,
  renderApp,
  type RenderedApp,
  runAndFlush,
} from '../support/render-app';

afterEach(() => jest.clearAllMocks());

function renderWithQueuedRecord(type: 'live' | 'excavation' = 'live') {
  return renderApp({
    role: 'scientist',
    isOnline: false,
    observations: [createFields(type, '2025-11-01')],
  });
}

/** Waits for the running sync pass, without starting one. */
async function waitForSync({stores}: RenderedApp) {
  do {
    await runAndFlush();
  } while (stores.sync.getState().progress);
}

async function restoreConnection(app: RenderedApp) {
  await runAndFlush(() => app.dependencies.networkMonitor.setConnected(true));
  await waitForSync(app);
}

describe('the sync screen', () => {
  test('leads a guest to sign-in', async () => {
    await renderApp();
    await pressControl('Sync');
    expect(screen.getByText('Sign in to sync')).toBeVisible();
    await pressControl('Sign in');
    expect(screen.getByLabelText('Password')).toBeVisible();
  });

  test('reports no connection, then a server failure, then success on retry', async () => {
    const app = await renderWithQueuedRecord();
    await pressControl('Sync, 1 pending');
    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.getByText('1 observation waiting to be sent')).toBeVisible();

    app.fakeApi.setNetworkMode('refusing');
    await restoreConnection(app);
    expect(screen.getByText(/The server is unavailable/)).toBeVisible();

    app.fakeApi.setNetworkMode('online');
    await pressControl('Try again');
    await waitForSync(app);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Everything is synced',
    );
    expect(screen.getByText(/^Last synced/)).toBeVisible();
    await pressControl('Done');
    expect(screen.getByText('Seen a turtle?')).toBeVisible();
  });

  test('leads to a record that the server refused', async () => {
    const app = await renderWithQueuedRecord('excavation');
    app.fakeApi.setRole(app.credentials.email, 'citizen');
    await pressControl('Sync, 1 pending');
    await restoreConnection(app);
    expect(screen.getByText(/need your attention/)).toBeVisible();

    await pressControl('My observations');

    expect(screen.getByTestId('observation-row')).toHaveTextContent(/Error/);
  });
});

test('a failed record is retried on a return to the foreground, and not before', async () => {
  const app = await renderWithQueuedRecord();
  app.fakeApi.setNetworkMode('refusing');
  await restoreConnection(app);
  app.fakeApi.setNetworkMode('online');

  for (const [appState, expectedLabel] of [
    ['background', 'Sync, 1 pending'],
    ['active', 'Sync'],
  ] as const) {
    await runAndFlush(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener(appState)),
    );
    await waitForSync(app);
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  }
});

test('a launch that cannot read storage says so on black, and a retry loses nothing', async () => {
  const app = await renderWithQueuedRecord();
  jest
    .spyOn(app.dependencies.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await app.relaunchApp();
  expect(screen.getByText('Honulog could not read its data')).toHaveStyle({
    color: THEMES.night.colors.text,
  });

  await pressControl('Try again');

  expect(screen.getByText('1 observation in your logbook')).toBeVisible();
});

test('a screen that throws blocks neither the queue nor the other tabs, and can be retried', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const menuSpy = jest.spyOn(homeMenu, 'HomeMenu').mockImplementation(() => {
    throw new Error('HomeMenu failed to render');
  });
  const app = await renderWithQueuedRecord();
  consoleSpy.mockRestore();
  expect(screen.getByText('This screen could not be shown')).toBeVisible();

  await restoreConnection(app);
  await pressControl('Logbook', 'tab');
  expect(screen.getByTestId('observation-row')).toHaveTextContent(/Synced/);

  menuSpy.mockRestore();
  await pressControl('Home', 'tab');
  await pressControl('Try again');
  expect(screen.getByText('Seen a turtle?')).toBeVisible();
});

test('the language and region chosen in onboarding apply at once and after a restart', async () => {
  const app = await renderApp({settings: {hasCompletedOnboarding: false}});
  await pressControl('Français', 'radio');
  await pressControl(/^Région habituelle/);
  await pressControl('Méditerranée', 'radio');
  await pressControl('Commencer');

  await app.relaunchApp();

  await pressControl('Espèces', 'tab');
  expect(screen.getByText(/^Méditerranée/)).toBeVisible();
});

test.each([
  [false, true],
  [true, false],
])(
  'with reduced motion %s, the logo pulses: %s',
  async (isMotionReduced, isExpectedToRun) => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValue(isMotionReduced);
    let isRunning = false;
    const loopSpy = jest.spyOn(Animated, 'loop').mockReturnValue({
      start: () => (isRunning = true),
      stop: () => (isRunning = false),
      reset() {},
    });
    await renderApp({settings: {hasCompletedOnboarding: false}});
    loopSpy.mockRestore();
    expect(isRunning).toBe(isExpectedToRun);
  },
);
