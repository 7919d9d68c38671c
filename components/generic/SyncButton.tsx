import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {CaptionText} from '../../stylesheets/typography';
import {useObservations, useSyncStatus} from '../app-context';
import {IconButton} from './IconButton';

const MAX_BADGE_COUNT = 99;

const Badge = styled.View`
  position: absolute;
  top: 2px;
  right: 0px;
  min-width: 18px;
  padding: 0px 4px;
  border-radius: 9px;
  background-color: ${({theme}) => theme.colors.primary};
`;

/** The header action that shows the pending count and opens the sync screen. */
export function SyncButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSyncStatus(state => state.isOnline);
  const pendingCount = useObservations(state => state.pendingCount);
  return (
    <IconButton
      icon={isOnline ? RefreshCw : CloudOff}
      label={
        pendingCount > 0
          ? t('sync.actionWithCount', {count: pendingCount})
          : t('sync.action')
      }
      onPress={() => navigation.navigate('Sync')}>
      {pendingCount > 0 && (
        <Badge>
          <CaptionText
            $color="onPrimary"
            $font="bold"
            $align="center"
            allowFontScaling={false}>
            {pendingCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : pendingCount}
          </CaptionText>
        </Badge>
      )}
    </IconButton>
  );
}
