import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../generic/Dialog';
import {ICON_BY_TYPE} from '../generic/type-icons';
import type {ObservationFormParams} from '../navigation-types';

interface LogNestDialogProps {
  /** A saved track with the outcome `nested`. */
  trackId: string;
  onDecline(): void;
}

export function LogNestDialog({
  trackId,
  onDecline,
}: LogNestDialogProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params: ObservationFormParams = {
    mode: 'create',
    type: 'nest',
    sourceObservationId: trackId,
  };
  return (
    <Dialog
      title={t('form.logNest.title')}
      message={t('form.logNest.message')}
      onDismiss={onDecline}
      actions={[
        {
          label: t('form.logNest.accept'),
          icon: ICON_BY_TYPE.nest,
          onPress: () =>
            navigation.dispatch(
              StackActions.replace('ObservationForm', params),
            ),
        },
        {label: t('form.logNest.decline'), variant: 'text', onPress: onDecline},
      ]}
    />
  );
}
