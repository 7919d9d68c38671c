import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '../app-context';
import {Notice} from '../generic/Notice';
import {useAnnouncement} from '../generic/use-announcement';

interface DeviceFailureNoticeProps {
  message: string;
  isPermissionDenied: boolean;
}

/** Why the GPS, the camera or the photo library gave no result. */
export function DeviceFailureNotice({
  message,
  isPermissionDenied,
}: DeviceFailureNoticeProps): ReactElement {
  const {t} = useTranslation();
  const {systemUi} = useDependencies();
  useAnnouncement(message);
  return (
    <Notice
      severity="warning"
      message={message}
      actions={
        isPermissionDenied
          ? [
              {
                label: t('common.openSettings'),
                onPress: () => systemUi.openAppSettings(),
              },
            ]
          : []
      }
    />
  );
}
