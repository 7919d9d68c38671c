import {StackActions, useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {ObservationsState} from '../../stores/store-types';
import {useObservations, useSession, useSyncStatus} from '../app-context';
import type {EmptyState} from '../generic/EmptyState';

function hasRefusedObservation({observationsById}: ObservationsState): boolean {
  return [...observationsById.values()].some(
    ({syncFailure}) => syncFailure?.retryAtMs === null,
  );
}

/** The outcome of the latest sync: an explanation and one action. */
export function useSyncResult(): Required<ComponentProps<typeof EmptyState>> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isGuest = useSession(state => state.account === null);
  const {isOnline, progress, errorCode, syncNow} = useSyncStatus(
    state => state,
  );
  // During a sync the result is not shown, and every upload would repeat the scan.
  const hasRefusal = useObservations(
    state => progress === null && hasRefusedObservation(state),
  );
  const doneAction = {label: t('common.done'), onPress: navigation.goBack};
  if (isGuest) {
    return {
      icon: LogIn,
      title: t('sync.guest.title'),
      message: t('sync.guest.message'),
      action: {
        label: t('account.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      },
    };
  }
  if (!isOnline) {
    return {
      icon: CloudOff,
      title: t('sync.offline.title'),
      message: t('sync.offline.message'),
      action: doneAction,
    };
  }
  if (hasRefusal) {
    return {
      icon: CloudAlert,
      title: t('sync.failed.title'),
      message: t('sync.failed.refused'),
      action: {
        label: t('common.myObservations'),
        onPress: () =>
          navigation.dispatch(
            StackActions.popTo('Tabs', {screen: 'Observations'}),
          ),
      },
    };
  }
  if (errorCode) {
    return {
      icon: CloudAlert,
      title: t('sync.failed.title'),
      message: t(`errors.${errorCode}`),
      action: {label: t('common.retry'), onPress: syncNow},
    };
  }
  return {
    icon: CircleCheck,
    title: t('sync.complete.title'),
    message: t('sync.complete.message'),
    action: doneAction,
  };
}
