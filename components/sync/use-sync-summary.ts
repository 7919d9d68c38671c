import {useTranslation} from 'react-i18next';
import {createLocalTimestamp} from '../../models/timestamps';
import {useObservations, useSyncStatus} from '../app-context';
import {useFormatters} from '../generic/use-formatters';

/** One line: the pending count, or else the time of the last sync. */
export function useSyncSummary(): string | undefined {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const pendingCount = useObservations(state => state.pendingCount);
  const lastSyncedAtMs = useSyncStatus(state => state.lastSyncedAtMs);
  if (pendingCount > 0) {
    return t('sync.pending', {count: pendingCount});
  }
  return lastSyncedAtMs === null
    ? undefined
    : t('sync.lastSynced', {
        time: formatDateTime(createLocalTimestamp(lastSyncedAtMs)),
      });
}
