import {useNavigation} from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import LogOut from 'lucide-react-native/icons/log-out';
import Microscope from 'lucide-react-native/icons/microscope';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Account} from '../../stores/store-types';
import {useObservations, useSession} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {StatusLabel} from '../generic/StatusLabel';
import {useToast} from '../generic/Toast';
import {useSyncSummary} from '../sync/use-sync-summary';
import {ConfirmationRow} from './ConfirmationRow';

export function AccountRows({account}: {account: Account}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const syncSummary = useSyncSummary();
  const {signOut, deleteAccount} = useSession(state => state);
  const pendingCount = useObservations(state => state.pendingCount);
  const {role} = account.user;
  return (
    <View>
      <Notice
        icon={CircleUser}
        title={account.email}
        message={t(`settings.roles.${role}`)}>
        {role === 'scientist_pending' && (
          <StatusLabel
            icon={Hourglass}
            color="warning"
            label={t('settings.scientistRequest.pending')}
          />
        )}
      </Notice>
      <ListRow
        icon={RefreshCw}
        title={t('sync.now')}
        subtitle={syncSummary}
        onPress={() => navigation.navigate('Sync')}
      />
      {role === 'citizen' && (
        <ListRow
          icon={Microscope}
          title={t('settings.scientistRequest.ask')}
          subtitle={
            account.scientistRequest?.status === 'rejected'
              ? t('settings.scientistRequest.rejected')
              : t('settings.scientistRequest.hint')
          }
          onPress={() => navigation.navigate('ScientistRequest')}
        />
      )}
      {role === 'admin' && (
        <ListRow
          icon={Inbox}
          title={t('admin.title')}
          onPress={() => navigation.navigate('AdminRequests')}
        />
      )}
      <ConfirmationRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        dialog={{
          title: t('settings.signOut.title'),
          message: t('settings.signOut.message', {count: pendingCount}),
          confirmLabel: t('settings.signOut.action'),
          onConfirm: signOut,
        }}
      />
      <ConfirmationRow
        isDestructive
        icon={Trash}
        title={t('settings.deleteAccount.action')}
        dialog={{
          title: t('settings.deleteAccount.title'),
          message: t('settings.deleteAccount.message'),
          confirmLabel: t('settings.deleteAccount.confirm'),
          onConfirm: async () => {
            await deleteAccount();
            showToast(t('settings.deleteAccount.done'));
          },
        }}
      />
    </View>
  );
}
