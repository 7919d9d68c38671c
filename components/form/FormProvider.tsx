import {StackActions, useNavigation} from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {shouldOfferNest} from '../../models/form-nest-links';
import {type FormValues, hasUserChanges} from '../../models/form-values';
import type {AppStores} from '../../stores/store-types';
import {useStores} from '../app-context';
import {useToast} from '../generic/Toast';
import {useAsyncAction} from '../generic/use-async-action';
import {FormActionsContext, FormStateContext} from './form-context';
import {LeaveGuard} from './LeaveGuard';
import {LogNestDialog} from './LogNestDialog';
import {useFormPersistence} from './use-form-persistence';
import {useFormValues} from './use-form-values';
import {useObservationSaver} from './use-observation-saver';
import {usePhotoImport} from './use-photo-import';

interface FormProviderProps {
  initialValues: FormValues;
  isRestored: boolean;
  children: ReactNode;
}

const SHOW_LIST_ACTION = StackActions.popTo('Tabs', {screen: 'Observations'});

function getUploadCondition({
  session,
  sync,
}: AppStores): 'guest' | 'offline' | 'online' {
  if (!session.getState().account) {
    return 'guest';
  }
  return sync.getState().isOnline ? 'online' : 'offline';
}

/** Owns the form's state from opening to saving. A change renders only the context's consumers. */
export function FormProvider({
  initialValues,
  isRestored,
  children,
}: FormProviderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const showToast = useToast();
  const {runAction, errorMessage} = useAsyncAction();
  const [phase, setPhase] = useState<
    'editing' | 'saveRequested' | 'offeringNest' | 'saved'
  >('editing');

  const form = useFormValues(initialValues, validValues =>
    runAction(() => saveForm(validValues)),
  );
  const {values, getValues, updateValues, setFieldTouched, submitForm} = form;
  const isChanged = isRestored || hasUserChanges(values, initialValues);
  const persistence = useFormPersistence(values, isChanged);
  const [photoImport, addPhotos] = usePhotoImport({
    getValues,
    updateValues,
    persistence,
  });
  const {replacementId, saveValues} = useObservationSaver(updateValues);

  async function saveForm(validValues: FormValues): Promise<void> {
    const input = await saveValues(validValues);
    persistence.closeAndClearForm();
    if (shouldOfferNest(input, validValues.initialInput)) {
      setPhase('offeringNest');
    } else {
      showObservationList();
    }
  }

  function showObservationList(): void {
    setPhase('saved');
    showToast(t(`form.saved.${getUploadCondition(stores)}`));
    navigation.dispatch(SHOW_LIST_ACTION);
  }

  // A requested save waits for the import. If a photo fails meanwhile, the form
  // stays open to say so.
  const hasPhotoFailure = photoImport.failures.length > 0;
  const [hadPhotoFailure, setHadPhotoFailure] = useState(false);
  if (hasPhotoFailure !== hadPhotoFailure) {
    setHadPhotoFailure(hasPhotoFailure);
    setPhase('editing');
  }
  useEffect(() => {
    if (phase === 'saveRequested' && !photoImport.isBusy) {
      setPhase('editing');
      submitForm();
    }
  }, [phase, photoImport.isBusy, submitForm]);

  const actions = useMemo(
    () => ({
      getValues,
      updateValues,
      setFieldTouched,
      addPhotos,
      requestSave: () => setPhase('saveRequested'),
    }),
    [addPhotos, getValues, setFieldTouched, updateValues],
  );
  const isSaving = form.isSubmitting || phase !== 'editing';
  return (
    <FormActionsContext value={actions}>
      <FormStateContext
        value={{
          values,
          errors: form.errors,
          submitCount: form.submitCount,
          photoImport,
          isSaving,
          isRecordDeleted: replacementId !== null,
          saveErrorMessage: errorMessage,
        }}>
        {children}
      </FormStateContext>
      <LeaveGuard
        persistence={persistence}
        isChanged={isChanged}
        isImporting={photoImport.pendingCount > 0}
      />
      {phase === 'offeringNest' && (
        <LogNestDialog
          trackId={replacementId ?? values.id}
          onDecline={showObservationList}
        />
      )}
    </FormActionsContext>
  );
}
