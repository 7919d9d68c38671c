import {useEffect, useMemo} from 'react';
import type {FormValues} from '../../models/form-values';
import type {UnfinishedFormState} from '../../stores/store-types';
import {useStores} from '../app-context';

export interface FormPersistence {
  isStored: boolean;
  /** Once true, nothing is written, so a late GPS fix cannot store a saved form again. */
  isClosed: boolean;
  storeForm(values: FormValues): Promise<void>;
  closeAndKeepForm(values: FormValues): Promise<void>;
  closeAndClearForm(): void;
}

function createFormPersistence(
  {persistForm, clearForm}: UnfinishedFormState,
  observationId: string,
): FormPersistence {
  // Removed photos stay listed, so that clearForm deletes their files too.
  const photoIds = new Set<string>();
  const persistence: FormPersistence = {
    isStored: false,
    isClosed: false,
    async storeForm(values) {
      if (!persistence.isClosed) {
        persistence.isStored = true;
        values.photos.forEach(({id}) => photoIds.add(id));
        await persistForm({observationId, values, photoIds: [...photoIds]});
      }
    },
    async closeAndKeepForm(values) {
      await persistence.storeForm(values);
      persistence.isClosed = true;
    },
    closeAndClearForm() {
      if (!persistence.isClosed) {
        persistence.isClosed = true;
        // After a failure the form reopens at the next launch, which loses nothing.
        clearForm(observationId).catch(() => undefined);
      }
    },
  };
  return persistence;
}

/** Stores `values` from the first change on, so that the form survives a kill. */
export function useFormPersistence(
  values: FormValues,
  isChanged: boolean,
): FormPersistence {
  const {unfinishedForm} = useStores();
  const persistence = useMemo(
    () => createFormPersistence(unfinishedForm.getState(), values.id),
    [unfinishedForm, values.id],
  );
  // A prefilled form must keep its owner if the session expires before the first change.
  useEffect(
    () => unfinishedForm.getState().registerForm(values.id),
    [unfinishedForm, values.id],
  );
  useEffect(() => {
    if (isChanged || persistence.isStored) {
      // Save reports a storage failure.
      persistence.storeForm(values).catch(() => undefined);
    }
  }, [isChanged, persistence, values]);
  return persistence;
}
