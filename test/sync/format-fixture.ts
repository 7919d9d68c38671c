import path from 'node:path';
import type {TestDevice} from '../support/test-device';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

/** Everything that the stores show of a device's storage, as JSON. */
export function readVisibleState(device: TestDevice): unknown {
  const {observationsById, pendingCount, hiddenCount, unreadableCount} =
    device.observations;
  return JSON.parse(
    JSON.stringify({
      settings: device.stores.settings.getState(),
      account: device.session.account,
      lastSyncedAtMs: device.sync.lastSyncedAtMs,
      unfinishedForm: device.form.unfinishedForm,
      observationsById: Object.fromEntries(observationsById),
      pendingCount,
      hiddenCount,
      unreadableCount,
    }),
  );
}
