import type {ServiceDependencies} from '../services/dependencies';
import {openDeviceData} from '../services/device-data-service';
import {SessionManager} from '../services/session-service';
import {createObservationsStore} from './observations-store';
import {createSessionStore} from './session-store';
import {createSettingsStore} from './settings-store';
import type {AppStores} from './store-types';
import {createSyncController} from './sync-store';
import {createUnfinishedFormStore} from './unfinished-form-store';

/**
 * Resolves once the settings, the session and the newest records are loaded.
 * Older records load, and sync starts, in the background. Rejects with
 * `storage_failed` if the device's storage cannot be opened.
 */
export async function createAppStores(
  dependencies: ServiceDependencies,
): Promise<AppStores> {
  const sessions = new SessionManager(dependencies);
  const [settings, deviceData] = await Promise.all([
    createSettingsStore(dependencies),
    openDeviceData(dependencies),
    sessions.restoreSession(),
  ]);
  const syncController = createSyncController(
    dependencies,
    deviceData,
    sessions,
    settings,
  );
  // These two subscribe before the session store, so that no screen sees one
  // account with the data of another.
  const observations = createObservationsStore(
    dependencies,
    deviceData,
    sessions,
    syncController,
  );
  const unfinishedForm = createUnfinishedFormStore(deviceData, sessions);
  const session = createSessionStore(
    dependencies,
    deviceData,
    sessions,
    settings,
  );

  deviceData.records.loadAllRecords();
  deviceData.sweepPhotoFiles();
  if (sessions.session) {
    // Completes a sign-in that was killed before the drafts were assigned.
    deviceData.assignGuestData(sessions.session).catch(() => undefined);
  }
  const stopSync = syncController.startSync();

  return {
    settings,
    session,
    observations,
    unfinishedForm,
    sync: syncController.statusStore,
    dispose() {
      stopSync();
      sessions.dispose();
    },
  };
}
