import {type ReactElement, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {FlexColumn} from '../../stylesheets/layout';
import {BodyText} from '../../stylesheets/typography';
import {useSyncStatus} from '../app-context';
import {Button} from '../generic/Button';
import type {ScreenProps} from '../navigation-types';
import {BrandScreen} from '../onboarding/BrandScreen';
import {SyncProgressView} from './SyncProgressView';
import {SyncResultView} from './SyncResultView';
import {useSyncSummary} from './use-sync-summary';

/** Starts a sync when it opens, and shows its progress and result. */
export function SyncScreen({navigation}: ScreenProps<'Sync'>): ReactElement {
  const {t} = useTranslation();
  const {progress, syncNow} = useSyncStatus(state => state);
  const summary = useSyncSummary();
  useLayoutEffect(() => {
    syncNow();
  }, [syncNow]);
  return (
    <BrandScreen>
      <FlexColumn $justify="center" $gap={16}>
        {progress ? (
          <>
            <SyncProgressView progress={progress} />
            <Button
              variant="secondary"
              label={t('sync.running.leave')}
              onPress={navigation.goBack}
            />
          </>
        ) : (
          <SyncResultView />
        )}
      </FlexColumn>
      {summary ? <BodyText $align="center">{summary}</BodyText> : null}
    </BrandScreen>
  );
}
