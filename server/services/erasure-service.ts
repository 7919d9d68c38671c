import type {ServerContext} from '../context';
import {
  deleteObservationRow,
  listOwnerRowIds,
} from '../repositories/observation-repository';
import {
  deleteOwner,
  listDeletedOwnerIds,
  markOwnerDeleted,
} from '../repositories/owner-repository';
import {
  deletePhotos,
  findPhotoOwnerId,
  type PhotoFile,
} from '../repositories/photo-repository';
import {deleteUser} from '../repositories/user-repository';
import {commitAsUser, type Session} from './session-service';

/** Bounds the time for which an account deletion holds the event loop. */
const PURGE_BATCH_SIZE = 100;

/** Must run inside a write. Returns the files to remove after the commit. */
export function eraseObservation(
  {database}: ServerContext,
  rowId: number,
): PhotoFile[] {
  const files = deletePhotos(database, rowId);
  deleteObservationRow(database, rowId);
  return files;
}

/** Sequential, so that other requests keep their share of the thread pool. */
export async function removePhotoFiles(
  {photoStore}: ServerContext,
  files: PhotoFile[],
): Promise<void> {
  for (const {remoteKey} of files) {
    await photoStore.removePhoto(remoteKey);
  }
}

async function purgeOwner(
  context: ServerContext,
  ownerId: Buffer,
): Promise<void> {
  const {database, writeQueue} = context;
  let hasMore = true;
  while (hasMore) {
    const files = await writeQueue.commit(() => {
      const rowIds = listOwnerRowIds(database, ownerId, PURGE_BATCH_SIZE);
      hasMore = rowIds.length === PURGE_BATCH_SIZE;
      return rowIds.flatMap(rowId => eraseObservation(context, rowId));
    });
    await removePhotoFiles(context, files);
  }
  await writeQueue.commit(() => deleteOwner(database, ownerId));
}

/**
 * Deletes the account in one transaction, then its records in batches. If the
 * process dies in between, `completeInterruptedErasures` deletes the rest.
 */
export async function deleteAccount(
  context: ServerContext,
  session: Session,
): Promise<void> {
  await commitAsUser(context, session, user => {
    deleteUser(context.database, user.id);
    markOwnerDeleted(context.database, session.ownerId);
  });
  await purgeOwner(context, session.ownerId);
  context.walTruncator.truncateWal();
}

/** Removes what a crash or a storage failure left: records, WAL frames and photo files. */
export async function completeInterruptedErasures(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const {database, photoStore, walTruncator} = context;
  for (const ownerId of listDeletedOwnerIds(database)) {
    await purgeOwner(context, ownerId);
  }
  walTruncator.truncateWal();
  let orphanFileCount = 0;
  for await (const remoteKey of photoStore.listRemoteKeys()) {
    if (signal.aborted) {
      return;
    }
    if (!findPhotoOwnerId(database, remoteKey)) {
      await photoStore.removePhoto(remoteKey);
      orphanFileCount++;
    }
  }
  context.logger.info({orphanFileCount}, 'Erasure check completed');
}
