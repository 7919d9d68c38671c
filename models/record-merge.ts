import isEqual from 'fast-deep-equal';
import type {ActiveRecord, RecordContent} from './device-record';
import type {StoredObservation} from './observation-api';
import {
  copyFields,
  listDifferingPaths,
  pickSharedContent,
  pruneFieldVersions,
} from './record-fields';

/** The plaintext position of `local` stays valid only while the ciphertext is the same. */
function convertStoredObservation(
  stored: StoredObservation,
  local: RecordContent | null,
): RecordContent {
  return {
    ...pickSharedContent(stored),
    location:
      local?.locEncrypted === stored.locEncrypted ? local.location : null,
    locEncrypted: stored.locEncrypted,
    regionCode: stored.regionCode,
  };
}

function getRemoteKeys(stored: StoredObservation): Record<string, string> {
  return Object.fromEntries(
    stored.photos.flatMap(({id, remoteKey}) =>
      remoteKey === null ? [] : [[id, remoteKey]],
    ),
  );
}

export function createDownloadedRecord(
  stored: StoredObservation,
  metadata: Pick<ActiveRecord, 'ownerEmail' | 'sequenceNumber'>,
): ActiveRecord {
  return {
    id: stored.id,
    ...metadata,
    deleted: false,
    content: convertStoredObservation(stored, null),
    updatedAt: stored.updatedAt,
    hasUnsentChanges: false,
    failure: null,
    mayExistOnServer: true,
    revision: stored.revision,
    fieldVersions: stored.fieldVersions ?? {},
    editedFieldPaths: [],
    localPhotoIds: [],
    remoteKeysByPhotoId: getRemoteKeys(stored),
  };
}

/**
 * Merges the server's copy into `record`, field by field. The device's value
 * stays if it is an unconfirmed edit, or if its version is higher, which means
 * that the server has lost it. Otherwise the server's value replaces it.
 */
export function mergeStoredObservation(
  record: ActiveRecord,
  stored: StoredObservation,
): ActiveRecord {
  const serverContent = convertStoredObservation(stored, record.content);
  const serverVersions = stored.fieldVersions ?? {};
  // Another API client may write without versions; that is not a loss of edits.
  const isUnversionedWrite =
    !stored.fieldVersions && stored.revision > (record.revision ?? 1);
  const localVersions = isUnversionedWrite ? {} : record.fieldVersions;
  const isLocalNewer = (path: string): boolean =>
    (localVersions[path] ?? 0) > (serverVersions[path] ?? 0);

  const differingPaths = listDifferingPaths(record.content, serverContent);
  const editedFieldPaths = record.editedFieldPaths.filter(
    path => differingPaths.includes(path) || isLocalNewer(path),
  );
  const retainedPaths = [
    ...editedFieldPaths,
    ...Object.keys(localVersions).filter(isLocalNewer),
  ];
  const content = copyFields(serverContent, record.content, retainedPaths);

  const mergedVersions = {...serverVersions};
  for (const path of retainedPaths) {
    mergedVersions[path] = Math.max(
      localVersions[path] ?? 0,
      (serverVersions[path] ?? 0) + 1,
    );
  }
  const fieldVersions = pruneFieldVersions(mergedVersions, content);
  const hasUnsentChanges =
    editedFieldPaths.length > 0 || !isEqual(fieldVersions, serverVersions);

  return {
    ...record,
    content,
    updatedAt: hasUnsentChanges ? record.updatedAt : stored.updatedAt,
    hasUnsentChanges,
    failure: isEqual(content, record.content) ? record.failure : null,
    mayExistOnServer: true,
    revision: stored.revision,
    fieldVersions,
    editedFieldPaths,
    localPhotoIds: record.localPhotoIds.filter(id =>
      content.photos.some(photo => photo.id === id),
    ),
    remoteKeysByPhotoId: getRemoteKeys(stored),
  };
}
