import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DeviceData} from '../services/device-data-service';
import type {SessionManager} from '../services/session-service';
import type {UnfinishedForm, UnfinishedFormState} from './store-types';

export function createUnfinishedFormStore(
  deviceData: DeviceData,
  sessions: SessionManager,
): StoreApi<UnfinishedFormState> {
  function findVisibleForm(): UnfinishedForm | null {
    return (
      deviceData.forms.findForm(
        ({ownerEmail}) => ownerEmail === sessions.currentEmail,
      )?.form ?? null
    );
  }

  const store = createStore<UnfinishedFormState>(() => ({
    unfinishedForm: findVisibleForm(),
    persistForm: form => deviceData.saveForm(sessions.currentEmail, form),
    async clearForm(observationId = findVisibleForm()?.observationId) {
      if (observationId !== undefined) {
        await deviceData.removeForm(observationId);
      }
    },
  }));

  const publishForm = (): void =>
    store.setState({unfinishedForm: findVisibleForm()});
  deviceData.forms.addListener(publishForm);
  sessions.addListener(publishForm);
  return store;
}
