import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  LocalObservation,
  SyncFailure,
} from '../../models/local-observation';
import {CaptionText} from '../../stylesheets/typography';
import {SignInNotice} from '../account/SignInNotice';
import {useObservations, useSyncStatus} from '../app-context';
import type {ButtonProps} from '../generic/Button';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import {Notice} from '../generic/Notice';
import {useAsyncAction} from '../generic/use-async-action';

/** The refusals that an edit of the record can resolve. */
const CORRECTABLE_ERROR_CODES: readonly SyncFailure['code'][] = [
  'validation_failed',
  'plaintext_coordinates',
  'observed_in_future',
  'body_too_large',
];

function FailureNotice({
  observation,
  failure,
}: {
  observation: LocalObservation;
  failure: SyncFailure;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saveObservation = useObservations(state => state.saveObservation);
  const syncNow = useSyncStatus(state => state.syncNow);
  const isOnline = useSyncStatus(state => state.isOnline);
  const {runAction, isBusy} = useAsyncAction();
  // Holds the id, since a retry can fail on another photo while the dialog is open.
  const [omittedPhotoId, setOmittedPhotoId] = useState<string | null>(null);
  const {code, photoId, retryAtMs} = failure;
  const getPosition = (id: string): number =>
    observation.photos.findIndex(photo => photo.id === id) + 1;

  const actions: ButtonProps[] = [];
  if (photoId !== null) {
    actions.push({
      label: t('detail.sync.omitPhoto'),
      onPress: () => setOmittedPhotoId(photoId),
    });
  } else if (CORRECTABLE_ERROR_CODES.includes(code)) {
    actions.push({
      label: t('detail.sync.correct'),
      onPress: () =>
        navigation.navigate('ObservationForm', {
          mode: 'edit',
          observationId: observation.id,
        }),
    });
  }
  if (isOnline) {
    actions.push({
      label: t('common.retry'),
      isBusy,
      onPress: () => runAction(syncNow),
    });
  }

  return (
    <>
      <Notice
        severity="error"
        title={
          photoId === null
            ? t('detail.sync.recordFailed')
            : t('detail.sync.photoFailed', {position: getPosition(photoId)})
        }
        message={t(`errors.${code}`)}
        actions={actions}>
        {retryAtMs !== null && (
          <CaptionText>{t('detail.sync.automaticRetry')}</CaptionText>
        )}
      </Notice>
      {omittedPhotoId !== null && (
        <ConfirmationDialog
          isDestructive
          title={t('detail.sync.omitPhoto')}
          message={t('detail.sync.omitPhotoMessage', {
            position: getPosition(omittedPhotoId),
          })}
          confirmLabel={t('detail.sync.omitPhotoConfirm')}
          onConfirm={() =>
            saveObservation(
              {
                ...observation,
                photos: observation.photos.filter(
                  ({id}) => id !== omittedPhotoId,
                ),
              },
              observation,
            )
          }
          onClose={() => setOmittedPhotoId(null)}
        />
      )}
    </>
  );
}

/** Says why a record has not been sent, and offers the remedy. Empty if nothing blocks it. */
export function SyncNotice({
  observation,
}: {
  observation: LocalObservation;
}): ReactElement | null {
  const {t} = useTranslation();
  if (observation.syncState === 'draft') {
    return <SignInNotice message={t('detail.sync.draft')} />;
  }
  return (
    observation.syncFailure && (
      <FailureNotice
        observation={observation}
        failure={observation.syncFailure}
      />
    )
  );
}
