import fc from 'fast-check';
import {SyncServer} from '../../support/sync-server';
import {assertConvergence} from './convergence';
import {SimulatedDevice, type SimulationContext} from './simulated-device';
import {type Action, type Sequence, sequenceArbitrary} from './steps';

/** Sequences share a server, each with its own accounts, while its data is small enough to copy. */
const SEQUENCES_PER_SERVER = 25;

async function runSequence(
  context: SimulationContext,
  {initialAccountIndexes, steps}: Sequence,
): Promise<void> {
  const {server} = context;
  const emails = [await server.createAccount(), await server.createAccount()];
  const devices = initialAccountIndexes.map(
    (_, index) => new SimulatedDevice(context, index),
  );
  let backupDirectory = '';

  async function performStep(
    device: SimulatedDevice,
    action: Action,
  ): Promise<unknown> {
    const {clock, networkMonitor, tokenStorage} = device.dependencies;
    switch (action.kind) {
      case 'save':
        return device.saveRecord(action.photoCount);
      case 'sign_in':
        return device.switchAccount(emails[action.accountIndex]!);
      case 'sign_out':
        return device.signOut();
      case 'revoke_token':
        return server.revokeToken(tokenStorage.token);
      case 'sync':
        return device.completeSync();
      case 'exchange':
        for (let count = 0; count < action.successCount; count++) {
          await device.answerRequest('none');
        }
        return device.answerRequest(action.fault);
      case 'deliver_delayed_request':
        return device.link.deliverDelayedRequest();
      case 'set_connected':
        return networkMonitor.setConnected(action.isConnected);
      case 'advance_time':
        return clock.advanceTime(action.durationMs);
      case 'jump_clock':
        return clock.setTimeMs(clock.getTimeMs() + action.durationMs);
      case 'schedule_kill':
        return device.scheduleKill(action.writeCount, action.timing);
      case 'relaunch':
        return device.killApp();
      case 'create_backup':
        backupDirectory = await server.createBackup();
        return;
      case 'restore_backup':
        context.countEvent('restore_backup');
        return server.restoreBackup(backupDirectory);
      default:
        return device.changeRecord(action);
    }
  }

  try {
    for (const [index, accountIndex] of initialAccountIndexes.entries()) {
      await devices[index]!.launchApp();
      if (accountIndex !== null) {
        await devices[index]!.switchAccount(emails[accountIndex]!);
      }
    }
    for (const {deviceIndex, action} of steps) {
      context.countEvent('step');
      await performStep(devices[deviceIndex]!, action);
      await devices[deviceIndex]!.settleApp();
    }
    await assertConvergence(context, devices, emails);
  } finally {
    devices.forEach(device => device.killApp());
  }
}

/**
 * Runs random sequences on two devices and two accounts. Resolves with the
 * number of events of each kind, or rejects with a shrunk failing sequence.
 */
export async function runSimulation(
  parameters: Pick<fc.Parameters, 'seed' | 'numRuns' | 'path' | 'endOnFailure'>,
): Promise<Record<string, number>> {
  const eventCounts: Record<string, number> = {};
  const countEvent = (name: string) =>
    (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
  let server = await SyncServer.start();
  let idCount = 0;

  const property = fc.asyncProperty(sequenceArbitrary, async sequence => {
    if (countEvent('sequence') % SEQUENCES_PER_SERVER === 0) {
      await server.stop();
      server = await SyncServer.start();
    }
    let editCount = 0;
    await runSequence(
      {
        server,
        expectedRecordsById: new Map(),
        generateId: () =>
          `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
        allocateEditNumber: () => ++editCount,
        countEvent,
      },
      sequence,
    );
  });
  try {
    await fc.assert(property, {...parameters, includeErrorInReport: true});
  } finally {
    await server.stop();
  }
  return eventCounts;
}
