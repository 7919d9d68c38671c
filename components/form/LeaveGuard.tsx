import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../generic/Dialog';
import {FieldError} from '../generic/FieldError';
import {useAsyncAction} from '../generic/use-async-action';
import {useFormActions} from './form-context';
import type {FormPersistence} from './use-form-persistence';

interface LeaveGuardProps {
  persistence: FormPersistence;
  isChanged: boolean;
  isImporting: boolean;
}

/** Asks before the header, a gesture or Android's back button leaves a changed form. */
export function LeaveGuard({
  persistence,
  isChanged,
  isImporting,
}: LeaveGuardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getValues} = useFormActions();
  const {runAction, isBusy, errorMessage} = useAsyncAction();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isGuarded = isChanged || isImporting;

  usePreventRemove(isGuarded, ({data: {action}}) => {
    if (persistence.isClosed) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });
  useEffect(
    () =>
      isGuarded
        ? undefined
        : navigation.addListener('beforeRemove', persistence.closeAndClearForm),
    [isGuarded, navigation, persistence],
  );

  if (!blockedAction) {
    return null;
  }
  const closeDialog = (): void => setBlockedAction(null);
  const keepForm = async (): Promise<void> => {
    await persistence.closeAndKeepForm(getValues());
    closeDialog();
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
  };
  const discardForm = (): void => {
    persistence.closeAndClearForm();
    closeDialog();
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title={t('form.leave.title')}
      message={t('form.leave.message')}
      onDismiss={closeDialog}
      actions={[
        {label: t('form.leave.stay'), onPress: closeDialog},
        {
          label: t('form.leave.keep'),
          variant: 'secondary',
          isBusy: isBusy || isImporting,
          onPress: () => runAction(keepForm),
        },
        {
          label: t('form.discard'),
          variant: 'destructive',
          onPress: discardForm,
        },
      ]}>
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
