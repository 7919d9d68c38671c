import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../app-context';
import {IconButton} from './IconButton';

export function NightModeButton(): ReactElement {
  const {t} = useTranslation();
  const isNightMode = useSettings(state => state.isNightMode);
  const updateSettings = useSettings(state => state.updateSettings);
  return (
    <IconButton
      icon={isNightMode ? Sun : Moon}
      label={isNightMode ? t('common.nightModeOff') : t('common.nightModeOn')}
      onPress={() => updateSettings({isNightMode: !isNightMode})}
    />
  );
}
