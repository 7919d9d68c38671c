import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServiceDependencies, Unsubscribe} from '../services/dependencies';
import type {DeviceData} from '../services/device-data-service';
import type {Session, SessionManager} from '../services/session-service';
import {SyncScheduler, type SyncScope} from '../services/sync-service';
import type {SettingsState, SyncStatusState} from './store-types';

export interface SyncController {
  statusStore: StoreApi<SyncStatusState>;
  /** The id of the record whose request is in flight. */
  uploadingIdStore: StoreApi<string | null>;
  requestSync(scope: SyncScope): Promise<void>;
  /** Syncs now, and after each sign-in and reconnection. */
  startSync(): Unsubscribe;
}

export function createSyncController(
  dependencies: ServiceDependencies,
  deviceData: DeviceData,
  sessions: SessionManager,
  settings: StoreApi<SettingsState>,
): SyncController {
  let scheduledSession: Session | null = null;
  let scheduler: SyncScheduler | null = null;
  // No request is made before the monitor's first report, while the screens
  // assume a connection so that no offline notice flashes at launch.
  let isConnected = false;

  async function requestSync(scope: SyncScope): Promise<void> {
    await scheduler?.requestSync(scope);
  }

  const uploadingIdStore = createStore<string | null>(() => null);
  const statusStore = createStore<SyncStatusState>(setState => ({
    isOnline: true,
    progress: null,
    errorCode: null,
    lastSyncedAtMs: null,
    syncNow() {
      if (scheduler && !isConnected) {
        setState({errorCode: 'network_unreachable'});
      }
      return requestSync('refused');
    },
    resumeSync: () => requestSync('failed'),
  }));

  function reportResult(errorCode: SyncStatusState['errorCode']): void {
    uploadingIdStore.setState(null);
    statusStore.setState({progress: null, errorCode});
  }

  function createScheduler(session: Session): SyncScheduler {
    return new SyncScheduler({
      dependencies,
      session,
      records: deviceData.records,
      isOnline: () => isConnected,
      getPreferences: settings.getState,
      prepareQueue: () => deviceData.assignGuestData(session),
      reportProgress(progress, uploadingId) {
        uploadingIdStore.setState(uploadingId);
        statusStore.setState({progress});
      },
      reportResult,
    });
  }

  function handleSessionChange(): void {
    const {session} = sessions;
    statusStore.setState({
      lastSyncedAtMs: session?.getData().lastSyncedAtMs ?? null,
    });
    if (session !== scheduledSession) {
      scheduledSession = session;
      scheduler = session && createScheduler(session);
      reportResult(null);
      requestSync('failed');
    }
  }

  return {
    statusStore,
    uploadingIdStore,
    requestSync,
    startSync() {
      sessions.addListener(handleSessionChange);
      handleSessionChange();
      return dependencies.networkMonitor.subscribe(isOnline => {
        const hasReconnected = isOnline && !isConnected;
        isConnected = isOnline;
        statusStore.setState({isOnline});
        if (hasReconnected) {
          requestSync('failed');
        }
      });
    },
  };
}
