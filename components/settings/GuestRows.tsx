import {useNavigation} from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useObservations} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {ConfirmationRow} from './ConfirmationRow';

export function GuestRows(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLoading, hiddenCount, hiddenUnsentCount, eraseHiddenObservations} =
    useObservations(state => state);
  return (
    <View>
      <ListRow
        icon={LogIn}
        title={t('account.signIn')}
        subtitle={t('sync.guest.message')}
        onPress={() => navigation.navigate('SignIn')}
      />
      {/* hiddenUnsentCount is incomplete until every record is loaded. */}
      {hiddenCount > 0 && !isLoading && (
        <ConfirmationRow
          isDestructive
          icon={Trash}
          title={t('settings.eraseHidden.action')}
          subtitle={t('settings.eraseHidden.count', {count: hiddenCount})}
          dialog={{
            title: t('settings.eraseHidden.title'),
            message: t('settings.eraseHidden.message', {
              count: hiddenUnsentCount,
            }),
            confirmLabel: t('settings.eraseHidden.confirm'),
            onConfirm: eraseHiddenObservations,
          }}
        />
      )}
    </View>
  );
}
