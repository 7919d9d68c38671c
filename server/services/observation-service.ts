import {ApiError} from '../../models/api-errors';
import type {
  ObservationPage,
  ObservationPayload,
  ObservationQuery,
  ObservationUpdate,
  StoredObservation,
  Tombstone,
} from '../../models/observation-api';
import {
  acceptObservation,
  assertCanReplace,
} from '../../models/observation-rules';
import {createFieldError} from '../../models/request-validation';
import type {ServerContext, WriteContext} from '../context';
import {
  findObservationRecord,
  insertObservation,
  insertTombstone,
  listChangedRecords,
  type ObservationRecord,
  updateObservation,
} from '../repositories/observation-repository';
import {findOwnerCounters} from '../repositories/owner-repository';
import {
  deletePhotos,
  type PhotoFile,
  upsertPhotos,
} from '../repositories/photo-repository';
import {eraseObservation, removePhotoFiles} from './erasure-service';
import {allocateChange, RECORD_BYTE_COUNT} from './quota-service';
import {commitAsUser, type Session} from './session-service';

/** On the writer thread, the session's buffers arrive as `Uint8Array`. */
export interface CreationTask {
  session: Session;
  payload: ObservationPayload;
}

interface CreationResult {
  observation: StoredObservation;
  isCreated: boolean;
}

function rejectUnknownObservation(): never {
  throw new ApiError('not_found', 'The user has no observation with this id');
}

/** Returns undefined for an unused id, and throws `not_found` for another owner's. */
function findOwnRecord(
  {database}: WriteContext,
  {ownerId}: Session,
  id: string,
): ObservationRecord | undefined {
  const record = findObservationRecord(database, id);
  if (record && !record.ownerId.equals(ownerId)) {
    rejectUnknownObservation();
  }
  return record;
}

function requireContent({item}: ObservationRecord): StoredObservation {
  if (item.deleted) {
    throw new ApiError('observation_deleted', 'The observation is deleted');
  }
  return item;
}

/** Throws `not_found` or `observation_deleted` unless the user has this observation. */
export function requireObservation(
  context: ServerContext,
  session: Session,
  id: string,
): {rowId: number; observation: StoredObservation} {
  const record =
    findOwnRecord(context, session, id) ?? rejectUnknownObservation();
  return {rowId: record.rowId, observation: requireContent(record)};
}

function sumByteCounts(files: PhotoFile[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

function executeCreation(
  context: WriteContext,
  {session, payload}: CreationTask,
): CreationResult {
  const {database} = context;
  const record = findOwnRecord(context, session, payload.id);
  if (record) {
    return {observation: requireContent(record), isCreated: false};
  }
  const change = allocateChange(context, session.ownerId, RECORD_BYTE_COUNT);
  const rowId = insertObservation(database, change, payload);
  upsertPhotos(database, rowId, payload.photos);
  const photos = payload.photos.map(photo => ({...photo, remoteKey: null}));
  return {
    observation: {...payload, photos, revision: 1, deleted: false},
    isCreated: true,
  };
}

/** Runs on the main thread or, under load, on the writer thread. */
export function commitCreation(
  context: WriteContext,
  task: CreationTask,
): Promise<CreationResult> {
  const {session} = task;
  return commitAsUser(
    context,
    session,
    () => executeCreation(context, task),
    task,
  );
}

/** For a known id, writes nothing and returns the stored observation. */
export function createObservation(
  context: ServerContext,
  session: Session,
  body: ObservationPayload,
): Promise<CreationResult> {
  const payload = acceptObservation(body, context.getNowMs());
  return commitCreation(context, {session, payload});
}

export async function replaceObservation(
  context: ServerContext,
  session: Session,
  {baseRevision, ...body}: ObservationUpdate,
): Promise<StoredObservation> {
  const {database} = context;
  const payload = acceptObservation(body, context.getNowMs());
  const result = await commitAsUser(context, session, user => {
    const {rowId, observation} = requireObservation(
      context,
      session,
      payload.id,
    );
    assertCanReplace(user.role, observation, baseRevision);
    const unlistedFiles = deletePhotos(database, rowId, payload.photos);
    upsertPhotos(database, rowId, payload.photos);
    const change = allocateChange(
      context,
      session.ownerId,
      -sumByteCounts(unlistedFiles),
    );
    updateObservation(database, change, payload);
    return {...requireObservation(context, session, payload.id), unlistedFiles};
  });
  await removePhotoFiles(context, result.unlistedFiles);
  return result.observation;
}

/** An unused id gets a tombstone too, so that a delayed POST cannot create it. */
export async function deleteObservation(
  context: ServerContext,
  session: Session,
  id: string,
): Promise<Tombstone> {
  const erasedFiles = await commitAsUser(context, session, () => {
    const record = findOwnRecord(context, session, id);
    if (record?.item.deleted) {
      return [];
    }
    const files = record ? eraseObservation(context, record.rowId) : [];
    const change = allocateChange(
      context,
      session.ownerId,
      record ? -sumByteCounts(files) : RECORD_BYTE_COUNT,
      // A full account must still be able to delete a record that was refused.
      2 * context.settings.STORAGE_LIMIT_MIB,
    );
    insertTombstone(context.database, change, id);
    return files;
  });
  context.walTruncator.truncateWal();
  await removePhotoFiles(context, erasedFiles);
  return {id, deleted: true};
}

export function listObservations(
  {database}: ServerContext,
  {ownerId}: Session,
  {cursor, limit, includeDeleted}: ObservationQuery,
): ObservationPage {
  const changeNumber = Number(cursor);
  // The data was rolled back. The refusal makes a phone send what is missing.
  if (
    changeNumber > (findOwnerCounters(database, ownerId)?.changeNumber ?? 0)
  ) {
    throw createFieldError('validation_failed', {
      cursor: 'is past the last stored change; list again without a cursor',
    });
  }
  const records = listChangedRecords(
    database,
    {ownerId, changeNumber},
    {includeDeleted: includeDeleted === '1', limit: limit + 1},
  );
  const pageRecords = records.slice(0, limit);
  return {
    items: pageRecords.map(record => record.item),
    nextCursor: String(pageRecords.at(-1)?.changeNumber ?? changeNumber),
    hasMore: records.length > limit,
  };
}
