import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServiceDependencies} from '../services/dependencies';
import type {DeviceData} from '../services/device-data-service';
import type {RecordChange} from '../services/observation-storage-service';
import {createPhotoLoader} from '../services/photo-loading-service';
import type {SessionManager} from '../services/session-service';
import {type IndexSnapshot, ObservationIndex} from './observation-index';
import type {ObservationsState} from './store-types';
import type {SyncController} from './sync-store';

/** Screens scan the whole list on each update, so loading updates them only this often. */
const LOADING_UPDATE_INTERVAL_MS = 500;

export function createObservationsStore(
  dependencies: ServiceDependencies,
  deviceData: DeviceData,
  sessions: SessionManager,
  {uploadingIdStore, requestSync}: SyncController,
): StoreApi<ObservationsState> {
  const {clock} = dependencies;
  const {records} = deviceData;
  let index = new ObservationIndex(
    sessions.currentEmail,
    records.listRecords(),
  );

  function getSnapshot(): IndexSnapshot &
    Pick<ObservationsState, 'isLoading' | 'unreadableCount'> {
    return {
      ...index.getSnapshot(),
      isLoading: records.isLoading,
      unreadableCount: records.unreadableIds.size,
    };
  }

  const store = createStore<ObservationsState>(setState => ({
    ...getSnapshot(),
    lastSave: null,
    async saveObservation(input, initialInput) {
      const isNew = records.getRecord(input.id) === null;
      await deviceData.saveObservation(
        sessions.currentEmail,
        input,
        initialInput,
      );
      setState({lastSave: {observationId: input.id, isNew}});
      requestSync('due');
    },
    async deleteObservation(observationId) {
      await deviceData.deleteObservation(sessions.currentEmail, observationId);
      requestSync('due');
    },
    eraseHiddenObservations: () =>
      deviceData.eraseAccountData(email => email !== sessions.currentEmail),
    loadPhotoUri: createPhotoLoader(dependencies, records, sessions),
  }));

  function publishChanges(changes: RecordChange[]): void {
    index.applyChanges(changes, uploadingIdStore.getState());
    store.setState(getSnapshot());
  }

  let lastUpdateTimeMs = clock.getTimeMs();
  records.addListener((changes, source) => {
    const elapsedMs = clock.getTimeMs() - lastUpdateTimeMs;
    if (
      source === 'load' &&
      records.isLoading &&
      elapsedMs < LOADING_UPDATE_INTERVAL_MS
    ) {
      index.applyChanges(changes, uploadingIdStore.getState());
    } else {
      lastUpdateTimeMs += elapsedMs;
      publishChanges(changes);
    }
  });
  uploadingIdStore.subscribe((currentId, previousId) =>
    publishChanges(
      [previousId, currentId].flatMap(id => {
        const record = id === null ? null : records.getRecord(id);
        return record
          ? [{id: record.id, previous: record, current: record}]
          : [];
      }),
    ),
  );
  sessions.addListener(() => {
    if (sessions.currentEmail !== index.ownerEmail) {
      index = new ObservationIndex(
        sessions.currentEmail,
        records.listRecords(),
      );
      store.setState(getSnapshot());
    }
  });
  return store;
}
