import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DeviceData} from '../services/device-data-service';
import type {SessionManager} from '../services/session-service';
import type {UnfinishedForm, UnfinishedFormState} from './store-types';

export function createUnfinishedFormStore(
  deviceData: DeviceData,
  sessions: SessionManager,
): StoreApi<UnfinishedFormState> {
  function findVisibleForm(observationId?: string): UnfinishedForm | null {
    return (
      deviceData.forms.findForm(
        ({form, ownerEmail}) =>
          ownerEmail === sessions.currentEmail &&
          (observationId === undefined || form.observationId === observationId),
      )?.form ?? null
    );
  }

  const store = createStore<UnfinishedFormState>(() => ({
    unfinishedForm: findVisibleForm(),
    findForm: findVisibleForm,
    registerForm: observationId =>
      deviceData.registerForm(sessions.currentEmail, observationId),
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
