import {useNavigation} from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../app-context';
import {Notice} from '../generic/Notice';

/** Invites a guest to sign in. After a session has expired, that replaces `message`. */
export function SignInNotice({message}: {message: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const expiredEmail = useSession(state => state.expiredEmail);
  return (
    <Notice
      icon={CloudUpload}
      severity={expiredEmail ? 'warning' : 'info'}
      message={
        expiredEmail ? t('home.expiredPrompt', {email: expiredEmail}) : message
      }
      actions={[
        {
          label: t('account.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        },
      ]}
    />
  );
}
