import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalObservation} from '../../models/local-observation';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import {useNestHistories} from '../nests/use-nest-histories';

interface DeletionDialogProps {
  observation: LocalObservation;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function DeletionDialog({
  observation,
  ...callbacks
}: DeletionDialogProps): ReactElement {
  const {t} = useTranslation();
  const linkedCount =
    useNestHistories().get(observation.id)?.linkedObservations.length ?? 0;
  const message =
    observation.syncState === 'draft'
      ? t('detail.deletion.draftMessage')
      : t('detail.deletion.message');
  return (
    <ConfirmationDialog
      isDestructive
      title={t('detail.deletion.title')}
      message={
        linkedCount > 0
          ? `${message} ${t('detail.deletion.linked', {count: linkedCount})}`
          : message
      }
      confirmLabel={t('common.delete')}
      {...callbacks}
    />
  );
}
