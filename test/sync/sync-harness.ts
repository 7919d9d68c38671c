import {SyncServer} from '../support/sync-server';
import {TestDevice} from '../support/test-device';

/** One real server per test file. Each test creates its own accounts. */
export let server: SyncServer;
const devices: TestDevice[] = [];

beforeAll(async () => {
  server = await SyncServer.start();
});
afterEach(() => {
  devices.forEach(device => device.killApp());
  // A test whose injected fault never occurred has not tested it.
  expect(devices.splice(0).flatMap(device => device.unmatchedPatterns)).toEqual(
    [],
  );
});
afterAll(() => server.stop());

/** Launches a new installation, signed in as `email` if one is given. */
export async function createDevice(email?: string) {
  const device = new TestDevice(server);
  devices.push(device);
  await device.launchApp();
  if (email) {
    await device.signIn(email);
  }
  return device;
}

export async function createSignedInDevice() {
  const email = await server.createAccount();
  return {email, device: await createDevice(email)};
}

/** Saves a record, and waits for the sync that follows. */
export async function saveAndSync(
  device: TestDevice,
  overrides?: Parameters<TestDevice['saveObservation']>[0],
) {
  const id = await device.saveObservation(overrides);
  await device.waitUntilIdle();
  return id;
}

export async function editAndSync(
  device: TestDevice,
  ...parameters: Parameters<TestDevice['editObservation']>
) {
  await device.editObservation(...parameters);
  await device.waitUntilIdle();
}

/** Leaves the device offline. */
export async function saveOffline(device: TestDevice, recordCount: number) {
  await device.setConnected(false);
  const ids: string[] = [];
  while (ids.length < recordCount) {
    ids.push(await device.saveObservation());
  }
  return ids;
}

export async function relaunchApp(device: TestDevice) {
  await device.launchApp();
  await device.waitUntilIdle();
}

export async function listServerIds(email: string) {
  return (await server.listObservations(email)).map(({id}) => id);
}

export function listSyncStates(device: TestDevice, ids: string[]) {
  return ids.map(id => device.getObservation(id).syncState);
}
