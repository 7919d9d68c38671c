import {type ReactElement, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {GrowingColumn} from '../../stylesheets/layout';
import {CaptionText} from '../../stylesheets/typography';
import {useSyncStatus} from '../app-context';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {useAnnouncement} from '../generic/use-announcement';
import type {ScreenProps} from '../navigation-types';
import {BrandScreen} from '../onboarding/BrandScreen';
import {SyncProgressView} from './SyncProgressView';
import {useSyncResult} from './use-sync-result';
import {useSyncSummary} from './use-sync-summary';

/** Starts a sync when it opens, and shows its progress and result. */
export function SyncScreen({navigation}: ScreenProps<'Sync'>): ReactElement {
  const {t} = useTranslation();
  const {progress, syncNow} = useSyncStatus(state => state);
  const summary = useSyncSummary();
  const {action, ...result} = useSyncResult();
  useAnnouncement(progress ? undefined : result.title);
  useLayoutEffect(() => {
    syncNow();
  }, [syncNow]);
  return (
    <BrandScreen
      footer={
        progress ? (
          <Button
            variant="secondary"
            label={t('sync.running.leave')}
            onPress={navigation.goBack}
          />
        ) : (
          <Button {...action} />
        )
      }>
      <GrowingColumn $justify="center">
        {progress ? (
          <SyncProgressView progress={progress} />
        ) : (
          <EmptyState {...result} />
        )}
      </GrowingColumn>
      {summary ? <CaptionText $align="center">{summary}</CaptionText> : null}
    </BrandScreen>
  );
}
