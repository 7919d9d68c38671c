import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignInNotice} from '../account/SignInNotice';
import {useObservations, useSession} from '../app-context';
import {UnfinishedFormNotice} from '../form/UnfinishedFormNotice';
import {NoFlashReminder} from '../generic/NoFlashReminder';
import {Notice} from '../generic/Notice';

export function HomeNotices(): ReactElement {
  const {t} = useTranslation();
  const isGuest = useSession(state => state.account === null);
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
      {isGuest && <SignInNotice message={t('home.guestPrompt')} />}
    </>
  );
}
