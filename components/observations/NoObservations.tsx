import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useObservations, useSession, useSyncStatus} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {Notice} from '../generic/Notice';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {LoadingIndicator} from './LoadingIndicator';

/** Explains an empty logbook: still loading, hidden by an expired session, or new. */
export function NoObservations(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const expiredEmail = useSession(state => state.expiredEmail);
  const isLoading = useObservations(state => state.isLoading);
  const isFirstSync = useSyncStatus(
    state => state.progress !== null && state.lastSyncedAtMs === null,
  );
  if (isLoading || isFirstSync) {
    return <LoadingIndicator />;
  }
  return (
    <>
      {expiredEmail !== null && (
        <Notice
          severity="warning"
          message={t('home.expiredPrompt', {email: expiredEmail})}
          actions={[
            {
              label: t('account.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
        />
      )}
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
    </>
  );
}
