import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useObservations, useSession, useSyncStatus} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {LoadingIndicator} from '../generic/LoadingIndicator';
import {ICON_BY_TYPE} from '../generic/type-icons';

/** Explains an empty logbook: still loading, hidden by an expired session, or new. */
export function NoObservations(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useSession(state => state.expiredEmail !== null);
  const isLoading = useObservations(state => state.isLoading);
  const isFirstSync = useSyncStatus(
    state => state.progress !== null && state.lastSyncedAtMs === null,
  );
  if (isLoading || isFirstSync) {
    return <LoadingIndicator label={t('observations.loading')} />;
  }
  if (isSessionExpired) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t('observations.hidden.title')}
        message={t('observations.hidden.message')}
        action={{
          label: t('account.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={ICON_BY_TYPE.live}
      title={t('observations.empty.title')}
      message={t('observations.empty.message')}
      action={{
        icon: Plus,
        label: t('common.newObservation'),
        onPress: () => navigation.navigate('ObservationType'),
      }}
    />
  );
}
