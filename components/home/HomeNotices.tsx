import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useObservations, useSession} from '../app-context';
import {UnfinishedFormNotice} from '../form/UnfinishedFormNotice';
import {NoFlashReminder} from '../generic/NoFlashReminder';
import {Notice} from '../generic/Notice';

export function HomeNotices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, expiredEmail} = useSession(state => state);
  const unreadableCount = useObservations(state => state.unreadableCount);
  return (
    <>
      <NoFlashReminder />
      <UnfinishedFormNotice />
      {unreadableCount > 0 && (
        <Notice
          severity="warning"
          message={t('home.unreadable', {count: unreadableCount})}
        />
      )}
      {!account && (
        <Notice
          icon={CloudUpload}
          severity={expiredEmail ? 'warning' : 'info'}
          message={
            expiredEmail
              ? t('home.expiredPrompt', {email: expiredEmail})
              : t('home.guestPrompt')
          }
          actions={[
            {
              label: t('account.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
        />
      )}
    </>
  );
}
