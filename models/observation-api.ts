import {z} from 'zod';
import {createTypedSchema} from './field-schemas';
import {fieldVersionsSchema} from './field-versions';
import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, MAX_PHOTO_COUNT} from './limits';
import {locationCiphertextSchema} from './location';
import {
  idSchema,
  observationContentShape,
  photoReferenceShape,
  timestampSchema,
} from './observation';
import {regionCodeSchema} from './region';

const payloadShape = {
  id: idSchema,
  ...observationContentShape,
  locEncrypted: locationCiphertextSchema,
  regionCode: regionCodeSchema,
  updatedAt: timestampSchema,
  fieldVersions: fieldVersionsSchema.optional(),
  photos: z
    .array(z.strictObject(photoReferenceShape))
    .max(MAX_PHOTO_COUNT)
    .refine(
      photos => new Set(photos.map(photo => photo.id)).size === photos.length,
      'photo ids must be unique',
    )
    .default([]),
};

const revisionSchema = z.int().min(1);
const percentageSchema = z.number().nullable().optional();

/** A request may carry the percentages; the server replaces them with its own. */
const extraDetailsByType = {
  excavation: {
    hatchingSuccessPct: percentageSchema,
    emergenceSuccessPct: percentageSchema,
  },
};

/** The body of `POST /observations`. */
export const observationPayloadSchema = createTypedSchema(payloadShape, {
  createObjectSchema: z.strictObject,
  extraDetailsByType,
});

/** `location?: never` makes passing a device record to the HTTP client a type error. */
export type ObservationPayload = z.infer<typeof observationPayloadSchema> & {
  location?: never;
};

/** The body of `PUT /observations/:id`. */
export const observationUpdateSchema = createTypedSchema(
  {...payloadShape, baseRevision: revisionSchema.optional()},
  {createObjectSchema: z.strictObject, extraDetailsByType},
);

export type ObservationUpdate = z.infer<typeof observationUpdateSchema>;

/** An observation as the server returns it. */
export const storedObservationSchema = createTypedSchema(
  {
    ...payloadShape,
    photos: z.array(
      z.object({...photoReferenceShape, remoteKey: z.string().nullable()}),
    ),
    revision: revisionSchema,
    deleted: z.literal(false),
  },
  {createObjectSchema: z.object, extraDetailsByType},
);

export type StoredObservation = z.infer<typeof storedObservationSchema>;

/** What remains of a deleted observation. */
export const tombstoneSchema = z.object({
  id: idSchema,
  deleted: z.literal(true),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;

/** The query string of `GET /observations`. */
export const observationQuerySchema = z.strictObject({
  mine: z.literal('1'),
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'must be the nextCursor of an earlier page')
    .default('0'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
  includeDeleted: z.enum(['0', '1']).default('0'),
});

export type ObservationQuery = z.infer<typeof observationQuerySchema>;

/** `nextCursor` is valid on the last page too: it resumes at later changes. */
export const observationPageSchema = z.object({
  items: z.array(z.union([tombstoneSchema, storedObservationSchema])),
  nextCursor: z.string(),
  hasMore: z.boolean(),
});

export type ObservationPage = z.infer<typeof observationPageSchema>;

/** The text parts of `POST /photos`. */
export const photoFieldsSchema = z.strictObject({
  id: idSchema,
  observationId: idSchema,
});

export type PhotoFields = z.infer<typeof photoFieldsSchema>;

/** The response of `POST /photos`. */
export const uploadedPhotoSchema = z.object({
  id: idSchema,
  remoteKey: z.string().min(1),
});

export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
