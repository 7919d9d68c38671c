import {useState} from 'react';
import {getErrorCode} from '../../models/app-error';
import {buildObservationInput} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import type {ObservationInput} from '../../models/local-observation';
import type {AppStores} from '../../stores/store-types';
import {useDependencies, useStores} from '../app-context';
import type {UpdateValues} from './form-context';

interface ObservationSaver {
  /** The id that the next save uses, once a save has found the edited record deleted. */
  replacementId: string | null;
  saveValues(values: FormValues): Promise<ObservationInput>;
}

async function linkTrackToNest(
  stores: AppStores,
  trackId: string,
  nestId: string,
): Promise<void> {
  const {observationsById, saveObservation} = stores.observations.getState();
  const track = observationsById.get(trackId);
  if (track) {
    await saveObservation({...track, nestId}, track);
  }
}

/** Writes a valid form to the logbook. */
export function useObservationSaver(
  updateValues: UpdateValues,
): ObservationSaver {
  const {crypto} = useDependencies();
  const stores = useStores();
  const [replacementId, setReplacementId] = useState<string | null>(null);

  function convertToNewRecord(): void {
    const id = crypto.randomUUID();
    stores.unfinishedForm.getState().registerForm(id);
    setReplacementId(id);
    updateValues(values => ({...values, initialInput: null}));
  }

  async function saveValues(values: FormValues): Promise<ObservationInput> {
    const input = buildObservationInput({
      ...values,
      id: replacementId ?? values.id,
    });
    try {
      await stores.observations
        .getState()
        .saveObservation(input, values.initialInput ?? undefined);
    } catch (error) {
      // Without a session, the account's position would become a guest's draft.
      if (
        getErrorCode(error) === 'observation_deleted' &&
        stores.session.getState().account
      ) {
        convertToNewRecord();
      }
      throw error;
    }
    if (values.sourceTrackId) {
      await linkTrackToNest(stores, values.sourceTrackId, input.id);
    }
    return input;
  }

  return {replacementId, saveValues};
}
