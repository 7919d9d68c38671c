import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SyncState} from '../../models/local-observation';
import {StatusLabel} from '../generic/StatusLabel';

const STYLE_BY_SYNC_STATE = {
  draft: {icon: Smartphone, color: 'textMuted'},
  queued: {icon: Clock, color: 'warning'},
  uploading: {icon: CloudUpload, color: 'primary'},
  synced: {icon: CircleCheck, color: 'success'},
  error: {icon: CircleAlert, color: 'error'},
} as const;

export function SyncStateLabel({
  syncState,
}: {
  syncState: SyncState;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <StatusLabel
      {...STYLE_BY_SYNC_STATE[syncState]}
      label={t(`observations.syncStates.${syncState}`)}
    />
  );
}
