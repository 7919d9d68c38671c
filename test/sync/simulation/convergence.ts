import assert from 'node:assert/strict';
import isEqual from 'fast-deep-equal';
import sharp from 'sharp';
import {pickSharedContent} from '../../../models/record-fields';
import {computeRegionCode} from '../../../models/region';
import {decryptLocation} from '../../support/location-keys';
import {computeLocation, readEditNumber} from './expected-record';
import type {SimulatedDevice, SimulationContext} from './simulated-device';

const MAX_BACKOFF_MS = 600_000;
const MAX_SYNC_COUNT = 8;

function assertEqual(
  actual: unknown,
  expected: unknown,
  subject: string,
): void {
  assert(
    isEqual(actual, expected),
    `${subject} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`,
  );
}

async function assertServerContent(
  {server, expectedRecordsById}: SimulationContext,
  email: string,
): Promise<void> {
  const client = await server.getClient(email);
  const storedObservations = await client.listObservations();
  const expectedIds = [...expectedRecordsById]
    .filter(([, record]) => record.ownerEmail === email && !record.isDeleted)
    .map(([id]) => id);
  assertEqual(
    storedObservations.map(({id}) => id).sort(),
    expectedIds.sort(),
    "the server's list",
  );

  for (const stored of storedObservations) {
    const {id, locEncrypted, regionCode, photos} = stored;
    expectedRecordsById.get(id)?.assertContent(stored);
    const location = computeLocation(readEditNumber(stored, 'location'));
    assertEqual(
      decryptLocation(locEncrypted),
      {version: 1, id, ...location},
      'the plaintext',
    );
    assertEqual(regionCode, computeRegionCode(location), 'regionCode');
    for (const photo of photos) {
      assert(photo.remoteKey, `photo ${photo.id} was never uploaded`);
      const {content} = await client.sendRequest(
        'GET',
        `/photos/${photo.remoteKey}`,
      );
      const {width} = await sharp(content).metadata();
      assertEqual(width, photo.width, `the width of photo ${photo.id}`);
    }
  }
}

/** Syncs the devices in turn until each has seen the other's writes, and compares them with the server. */
async function assertDevicesMatchServer(
  {server}: SimulationContext,
  devices: SimulatedDevice[],
): Promise<void> {
  let readOnlySyncCount = 0;
  for (let index = 0; readOnlySyncCount < devices.length; index++) {
    assert(index < MAX_SYNC_COUNT, `devices still write after ${index} syncs`);
    const device = devices[index % devices.length]!;
    device.requests.length = 0;
    await device.completeSync();
    readOnlySyncCount =
      device.listRequests(/^(POST|PUT|DELETE)/).length > 0
        ? 0
        : readOnlySyncCount + 1;
  }
  for (const device of devices) {
    if (device.email === null) {
      continue;
    }
    const storedObservations = await server.listObservations(device.email);
    assertEqual(
      device.listObservationIds().sort(),
      storedObservations.map(({id}) => id).sort(),
      "the device's list",
    );
    assertEqual(device.observations.pendingCount, 0, 'pendingCount');
    for (const stored of storedObservations) {
      const local = device.getObservation(stored.id);
      assertEqual(
        pickSharedContent(local),
        pickSharedContent(stored),
        "the device's copy",
      );
      if (local.location) {
        assertEqual(
          local.location,
          computeLocation(readEditNumber(stored, 'location')),
          'the pin',
        );
      }
    }
  }
}

/** Ends every fault, then checks that devices and server hold what the users saved. */
export async function assertConvergence(
  context: SimulationContext,
  devices: SimulatedDevice[],
  emails: string[],
): Promise<void> {
  // The queue must empty with no action of the user.
  for (const device of devices) {
    device.scheduleKill(Infinity);
    device.dependencies.networkMonitor.setConnected(true);
    await device.answerAllRequests();
    device.dependencies.clock.advanceTime(MAX_BACKOFF_MS);
    await device.answerAllRequests();
    if (device.email !== null) {
      assertEqual(
        device.observations.pendingCount,
        0,
        'pendingCount after the backoff',
      );
    }
    while (await device.link.deliverDelayedRequest()) {}
  }
  // Before any sign-in, whose full comparison would repair a missed change.
  await assertDevicesMatchServer(context, devices);

  const ownerEmails = [...context.expectedRecordsById.values()].map(
    record => record.ownerEmail,
  );
  for (const email of emails) {
    if (!ownerEmails.includes(email) && !ownerEmails.includes(null)) {
      continue;
    }
    for (const device of devices) {
      if (device.email !== email) {
        await device.switchAccount(email);
      }
    }
    await assertDevicesMatchServer(context, devices);
    await assertServerContent(context, email);
  }
}
