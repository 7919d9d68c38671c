export interface SyncProgress {
  step: 'account' | 'records' | 'download' | 'photos';
  completedCount: number;
  /** Null when unknown. */
  totalCount: number | null;
}
