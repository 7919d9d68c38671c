import {fireEvent, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AccessibilityInfo} from 'react-native';
import {seedAccount} from '../../dev/seed/seed-account';
import {TEST_PASSWORD} from '../../dev/seed/test-logins';
import {createFields} from '../support/logged-observations';
import {
  enterText,
  pressControl,
  renderApp,
  type RenderedApp,
  runAndFlush,
} from '../support/render-app';

const INSTITUTION = 'Moorea Turtle Monitoring Group';
const JUSTIFICATION = 'Three seasons of night patrols.';
const REQUEST_SENT_TEXT = 'Request sent. You will get the answer by e-mail.';

async function createAdminClient({fakeApi}: RenderedApp) {
  const credentials = {email: 'admin@example.org', password: TEST_PASSWORD};
  const client = axios.create({adapter: fakeApi.adapter});
  await seedAccount(
    {client, setRole: fakeApi.setRole},
    {...credentials, role: 'admin'},
  );
  const {token} = (await client.post('/auth/login', credentials)).data;
  client.defaults.headers.Authorization = `Bearer ${token}`;
  const listRequests = async () =>
    (await client.get('/admin/requests')).data.items;
  return {
    listRequests,
    async decideRequest(decision: 'approve' | 'reject') {
      const [{id}] = await listRequests();
      await client.post(`/admin/requests/${id}/${decision}`);
    },
  };
}

async function fillCredentials({credentials}: RenderedApp) {
  await enterText('E-mail', credentials.email);
  await enterText('Password', credentials.password);
}

async function fillScientistSignUp(app: RenderedApp, justification: string) {
  await pressControl('Sign in');
  await pressControl('Create account');
  await fillCredentials(app);
  await pressControl('I am a scientist', 'checkbox');
  await enterText('Institution', INSTITUTION);
  await enterText('Your work with sea turtles', justification);
}

async function signOut() {
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  const [, confirmButton] = screen.getAllByRole('button', {name: 'Sign out'});
  await runAndFlush(() => fireEvent.press(confirmButton));
}

describe('signing up as a scientist', () => {
  test('announces an invalid justification, then creates the account and the request', async () => {
    const app = await renderApp();
    await fillScientistSignUp(app, 'Patrols');
    await pressControl('Create account');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Use at least 20 characters.',
    );
    expect(app.stores.session.getState().account).toBeNull();

    await enterText('Your work with sea turtles', JUSTIFICATION);
    await pressControl('Create account');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      REQUEST_SENT_TEXT,
    );
    await pressControl('Settings', 'tab');
    expect(screen.getByText('Scientist request pending')).toBeVisible();
    const admin = await createAdminClient(app);
    expect(await admin.listRequests()).toMatchObject([
      {
        email: app.credentials.email,
        institution: INSTITUTION,
        justification: JUSTIFICATION,
      },
    ]);
  });

  test('resends only the request if it fails after the account exists', async () => {
    const app = await renderApp();
    const unsubscribe = app.stores.session.subscribe(
      ({account}) => account && app.fakeApi.setNetworkMode('refusing'),
    );
    await fillScientistSignUp(app, JUSTIFICATION);
    await pressControl('Create account');
    expect(screen.getByText(/Your account is ready/)).toBeVisible();
    expect(screen.getByText(/The server is unavailable/)).toBeVisible();
    await pressControl('Back');
    expect(screen.getByText('Your request has not been sent.')).toBeVisible();
    await pressControl('Cancel');

    unsubscribe();
    app.fakeApi.setNetworkMode('online');
    await pressControl('Send request');

    expect(screen.getByText(REQUEST_SENT_TEXT)).toBeVisible();
    const admin = await createAdminClient(app);
    expect(await admin.listRequests()).toMatchObject([
      {justification: JUSTIFICATION},
    ]);
  });
});

test('a rejected request can be amended and sent again, and its approval unlocks Excavation', async () => {
  const app = await renderApp({role: 'scientist_pending'});
  const admin = await createAdminClient(app);
  await admin.decideRequest('reject');
  await app.relaunchApp();
  await pressControl('Settings', 'tab');
  await pressControl(/Your last request was rejected/);
  expect(screen.getByLabelText('Institution')).toHaveDisplayValue(INSTITUTION);

  await enterText('Your work with sea turtles', JUSTIFICATION);
  await pressControl('Back');
  expect(screen.getByText('Your request has not been sent.')).toBeVisible();
  await pressControl('Cancel');
  await pressControl('Send request');
  expect(screen.getByText('Scientist request pending')).toBeVisible();
  expect(await admin.listRequests()).toMatchObject([
    {justification: JUSTIFICATION},
  ]);

  await admin.decideRequest('approve');
  await app.relaunchApp();
  await pressControl('New observation');
  expect(screen.getByRole('button', {name: /^Excavation/})).toBeVisible();
});

describe('signing out with an unsent record', () => {
  async function renderSignedOutApp() {
    const app = await renderApp({
      role: 'citizen',
      isOnline: false,
      observations: [createFields('live', '2025-11-01')],
    });
    await signOut();
    await runAndFlush(() => app.dependencies.networkMonitor.setConnected(true));
    return app;
  }

  async function signInAndOpenLogbook(app: RenderedApp) {
    await pressControl('Home', 'tab');
    await pressControl('Sign in');
    await fillCredentials(app);
    await pressControl('Sign in');
    await runAndFlush(app.stores.sync.getState().syncNow);
    await pressControl('Logbook', 'tab');
  }

  test('hides it, and sends it at the next sign-in', async () => {
    const app = await renderSignedOutApp();
    await pressControl('Logbook', 'tab');
    expect(screen.getByText('No observations yet')).toBeVisible();
    expect(screen.queryByText('Green turtle')).toBeNull();

    await signInAndOpenLogbook(app);

    expect(screen.getByTestId('observation-row')).toHaveTextContent(/Synced/);
  });

  test('erases it on request, after saying that it will be lost', async () => {
    const app = await renderSignedOutApp();
    const isStored = () =>
      [...app.dependencies.keyValueStorage.entries]
        .join()
        .includes(app.observations[0].id);
    await pressControl(/1 hidden observation/);
    expect(
      screen.getByText(/^1 has not been sent and will be lost/),
    ).toBeVisible();
    await pressControl('Cancel');
    expect(isStored()).toBe(true);

    await pressControl(/1 hidden observation/);
    await pressControl('Erase');

    expect(isStored()).toBe(false);
    await signInAndOpenLogbook(app);
    expect(screen.getByText('No observations yet')).toBeVisible();
  });
});
