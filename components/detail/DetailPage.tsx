import {useNavigation} from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalObservation} from '../../models/local-observation';
import {useObservations} from '../app-context';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {PageScrollView} from '../generic/PageScrollView';
import {useToast} from '../generic/Toast';
import {DeletionDialog} from './DeletionDialog';
import {DetailSections} from './DetailSections';

export function DetailPage({
  observationId,
}: {
  observationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const deleteObservation = useObservations(state => state.deleteObservation);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Keeps a record that the user deletes on screen until the screen has closed.
  const [deletedObservation, setDeletedObservation] =
    useState<LocalObservation>();
  const observation =
    useObservations(state => state.observationsById.get(observationId)) ??
    deletedObservation;

  async function confirmDeletion(): Promise<void> {
    setDeletedObservation(observation);
    try {
      await deleteObservation(observationId);
    } catch (error) {
      setDeletedObservation(undefined);
      throw error;
    }
    navigation.goBack();
    showToast(t('detail.deletion.done'));
  }

  if (!observation) {
    return (
      <PageScrollView>
        <EmptyState
          icon={FileX}
          title={t('detail.missing.title')}
          message={t('detail.missing.message')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      </PageScrollView>
    );
  }
  return (
    <PageScrollView>
      <DetailSections observation={observation} />
      <Button
        variant="destructive"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog
          observation={observation}
          onConfirm={confirmDeletion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </PageScrollView>
  );
}
