import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import type {AccountForm} from './use-account-form';

/** Asks before a changed request is left, unless it is being sent. */
export function DiscardGuard({
  form,
  isChanged,
}: {
  form: AccountForm<never>;
  isChanged: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isChanged, ({data: {action}}) =>
    form.isRequestPendingRef.current
      ? navigation.dispatch(action)
      : setBlockedAction(action),
  );
  return (
    blockedAction && (
      <ConfirmationDialog
        isDestructive
        title={t('form.unfinished.discardTitle')}
        message={t('account.scientist.unsent')}
        confirmLabel={t('form.discard')}
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
