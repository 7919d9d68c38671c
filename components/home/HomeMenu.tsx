import {useNavigation} from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useObservations, useSession} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';

export function HomeMenu(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const count = useObservations(state => state.observationList.length);
  const pendingCount = useObservations(state => state.pendingCount);
  const isSessionExpired = useSession(state => state.expiredEmail !== null);
  const isGuest = useSession(state => state.account === null);
  return (
    <View>
      {pendingCount > 0 && (
        <ListRow
          icon={RefreshCw}
          title={t('sync.pending', {count: pendingCount})}
          onPress={() => navigation.navigate(isGuest ? 'SignIn' : 'Sync')}
        />
      )}
      <ListRow
        icon={NotebookText}
        title={t('common.myObservations')}
        subtitle={
          isSessionExpired && count === 0
            ? undefined
            : t('home.observationCount', {
                count,
                formattedCount: formatNumber(count),
              })
        }
        onPress={() => navigation.navigate('Tabs', {screen: 'Observations'})}
      />
      <ListRow
        icon={ICON_BY_TYPE.live}
        title={t('common.species')}
        subtitle={t('home.speciesSubtitle')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Species'})}
      />
    </View>
  );
}
