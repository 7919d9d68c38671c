import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../stylesheets/layout';
import {SectionTitle} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {Screen} from '../generic/Screen';
import {AccountRows} from './AccountRows';
import {BuildInfo} from './BuildInfo';
import {GuestRows} from './GuestRows';
import {HomeRegionRow} from './HomeRegionRow';
import {LanguagePicker} from './LanguagePicker';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = useSession(state => state.account);
  return (
    <Screen title={t('common.tabs.Settings')}>
      <LanguagePicker />
      <Column $gap={account ? 8 : 0}>
        <SectionTitle>{t('settings.sections.account')}</SectionTitle>
        {account ? <AccountRows account={account} /> : <GuestRows />}
      </Column>
      <Column>
        <SectionTitle>{t('settings.sections.app')}</SectionTitle>
        <HomeRegionRow />
        <ListRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Column>
      <BuildInfo />
    </Screen>
  );
}
