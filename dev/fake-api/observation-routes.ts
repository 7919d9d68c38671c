import {z} from 'zod';
import {ApiError} from '../../models/api-errors';
import {MAX_PHOTO_BYTES} from '../../models/limits';
import {idSchema} from '../../models/observation';
import {
  type ObservationPage,
  type ObservationPayload,
  observationPayloadSchema,
  observationQuerySchema,
  observationUpdateSchema,
  photoFieldsSchema,
  type StoredObservation,
} from '../../models/observation-api';
import {
  acceptObservation,
  assertCanReplace,
  assertIdMatchesPath,
  assertRoleCanWrite,
} from '../../models/observation-rules';
import {
  createFieldError,
  parseRequestInput,
} from '../../models/request-validation';
import {
  type FakeRequest,
  rejectNotFound,
  requireAccount,
  type RouteTable,
} from './request';
import {type FakeRecord, storeRecord} from './state';

const uploadSchema = photoFieldsSchema.extend({file: z.instanceof(Blob)});

/** Returns undefined for an unused id, and throws `not_found` for another account's. */
function findOwnRecord(
  request: FakeRequest,
  id: string,
): FakeRecord | undefined {
  const record = requireAccount(request).recordsById.get(id);
  if (
    !record &&
    request.state.accounts.some(({recordsById}) => recordsById.has(id))
  ) {
    rejectNotFound('observation');
  }
  return record;
}

function requireObservation(
  request: FakeRequest,
  id: string,
): StoredObservation {
  const {item} = findOwnRecord(request, id) ?? rejectNotFound('observation');
  if (item.deleted) {
    throw new ApiError('observation_deleted', 'The observation is deleted');
  }
  return item;
}

function createRevision(
  payload: ObservationPayload,
  previous?: StoredObservation,
): StoredObservation {
  const photos = payload.photos.map(photo => ({
    ...photo,
    remoteKey:
      previous?.photos.find(({id}) => id === photo.id)?.remoteKey ?? null,
  }));
  return {
    ...payload,
    photos,
    revision: (previous?.revision ?? 0) + 1,
    deleted: false,
  };
}

function requireListedPhoto(
  request: FakeRequest,
  observationId: string,
  photoId: string,
): StoredObservation['photos'][number] {
  const photo = requireObservation(request, observationId).photos.find(
    ({id}) => id === photoId,
  );
  if (!photo) {
    throw new ApiError(
      'photo_not_listed',
      "id is not in the observation's photos",
    );
  }
  return photo;
}

export const observationRoutes: RouteTable = {
  'POST /observations'(request) {
    const account = requireAccount(request);
    assertRoleCanWrite(account.user.role, request.body);
    const payload = acceptObservation(
      parseRequestInput(observationPayloadSchema, request.body),
      request.nowMs,
    );
    return findOwnRecord(request, payload.id)
      ? {status: 200, body: requireObservation(request, payload.id)}
      : {status: 201, body: storeRecord(account, createRevision(payload)).item};
  },

  'PUT /observations/:id'(request) {
    const account = requireAccount(request);
    assertRoleCanWrite(account.user.role, request.body);
    const {baseRevision, ...fields} = parseRequestInput(
      observationUpdateSchema,
      request.body,
    );
    assertIdMatchesPath(
      fields.id,
      parseRequestInput(idSchema, request.parameter),
    );
    const payload = acceptObservation(fields, request.nowMs);
    const previous = requireObservation(request, payload.id);
    assertCanReplace(account.user.role, previous, baseRevision);
    return {
      status: 200,
      body: storeRecord(account, createRevision(payload, previous)).item,
    };
  },

  'DELETE /observations/:id'(request) {
    const account = requireAccount(request);
    const tombstone = {
      id: parseRequestInput(idSchema, request.parameter),
      deleted: true,
    } as const;
    if (!findOwnRecord(request, tombstone.id)?.item.deleted) {
      storeRecord(account, tombstone);
    }
    return {status: 200, body: tombstone};
  },

  'GET /observations'(request) {
    const {recordsById, changeCount} = requireAccount(request);
    const {cursor, limit, includeDeleted} = parseRequestInput(
      observationQuerySchema,
      request.query,
    );
    if (Number(cursor) > changeCount) {
      throw createFieldError('validation_failed', {
        cursor: 'is past the last stored change',
      });
    }
    const records = [...recordsById.values()].filter(
      ({item, changeNumber}) =>
        changeNumber > Number(cursor) &&
        (includeDeleted === '1' || !item.deleted),
    );
    const pageRecords = records.slice(0, limit);
    const page: ObservationPage = {
      items: pageRecords.map(({item}) => item),
      nextCursor: String(pageRecords.at(-1)?.changeNumber ?? Number(cursor)),
      hasMore: records.length > limit,
    };
    return {status: 200, body: page};
  },

  async 'POST /photos'(request) {
    const account = requireAccount(request);
    const {id, observationId, file} = parseRequestInput(
      uploadSchema,
      request.body,
    );
    if (file.size > MAX_PHOTO_BYTES) {
      throw new ApiError(
        'photo_too_large',
        `file exceeds ${MAX_PHOTO_BYTES} bytes`,
      );
    }
    const bytes = await request.sanitizePhoto(file);
    const photo = requireListedPhoto(request, observationId, id);
    const status = photo.remoteKey === null ? 201 : 200;
    if (photo.remoteKey === null) {
      photo.remoteKey = crypto.randomUUID();
      storeRecord(
        account,
        requireObservation(request, observationId),
      ).photoBytesByRemoteKey.set(photo.remoteKey, bytes);
    }
    return {status, body: {id, remoteKey: photo.remoteKey}};
  },

  'GET /photos/:remoteKey'(request) {
    const bytes = [...requireAccount(request).recordsById.values()]
      .map(record => record.photoBytesByRemoteKey.get(request.parameter))
      .find(Boolean);
    return {status: 200, body: bytes ?? rejectNotFound('photo')};
  },
};
