import ZapOff from 'lucide-react-native/icons/zap-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../app-context';
import {Notice} from './Notice';

/** Renders only in night mode. */
export function NoFlashReminder(): ReactElement | null {
  const {t} = useTranslation();
  const isNightMode = useSettings(state => state.isNightMode);
  return isNightMode ? (
    <Notice icon={ZapOff} message={t('common.noFlashReminder')} />
  ) : null;
}
