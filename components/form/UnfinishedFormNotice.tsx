import {useIsFocused, useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {parseFormValues} from '../../models/form-values';
import {useStores} from '../app-context';
import type {ButtonProps} from '../generic/Button';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import {Notice} from '../generic/Notice';
import {useFormatters} from '../generic/use-formatters';

/** Offers to continue or discard the latest unfinished form. */
export function UnfinishedFormNotice(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormatters();
  const store = useStores().unfinishedForm;
  const [isConfirming, setIsConfirming] = useState(false);
  // Under an open form, the store changes with every keystroke.
  const isFocused = useIsFocused();
  const form = useStore(store, state =>
    isFocused ? state.unfinishedForm : null,
  );
  if (!form) {
    return null;
  }

  const values = parseFormValues(form.values);
  const actions: ButtonProps[] = [
    {
      label: t('form.discard'),
      variant: 'text',
      onPress: () => setIsConfirming(true),
    },
  ];
  if (values) {
    actions.push({
      label: t('form.unfinished.resume'),
      onPress: () => navigation.navigate('ObservationForm', {mode: 'restore'}),
    });
  }
  return (
    <>
      <Notice
        severity="warning"
        icon={PencilLine}
        title={t('form.unfinished.title')}
        message={
          values
            ? `${t(`fields.types.${values.type}`)} · ${formatDateTime(values.observedAt)}`
            : t('form.unavailable.unreadable')
        }
        actions={actions}
      />
      {isConfirming && (
        <ConfirmationDialog
          isDestructive
          title={t('form.unfinished.discardTitle')}
          message={t('form.unfinished.discardMessage')}
          confirmLabel={t('form.discard')}
          onConfirm={() => store.getState().clearForm(form.observationId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
