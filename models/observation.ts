import {z} from 'zod';
import {findCoordinatesInText} from './coordinate-detector';
import {getDetailValue, getFields, type TypedDetails} from './fields';
import {
  MAX_LOCATION_ACCURACY_M,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_DIMENSION_PX,
} from './limits';
import {SPECIES_CODES} from './species-codes';

/** Ids compare as lower case, so one UUID cannot name two records. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({offset: true}).max(40);

const photoDimensionSchema = z.int().min(1).max(MAX_PHOTO_DIMENSION_PX);

export const photoReferenceShape = {
  id: idSchema,
  width: photoDimensionSchema,
  height: photoDimensionSchema,
};

export type PhotoReference = z.infer<z.ZodObject<typeof photoReferenceShape>>;

/** The user's input that the device and the server both hold as plaintext. */
export const observationContentShape = {
  speciesCode: z.enum(SPECIES_CODES),
  /** Keeps the UTC offset of the place of observation. */
  observedAt: timestampSchema,
  dateSource: z.enum(['photo', 'device', 'manual']),
  locAccuracyM: z
    .number()
    .min(0)
    .max(MAX_LOCATION_ACCURACY_M)
    .nullable()
    .default(null),
  notes: z.string().max(MAX_NOTES_LENGTH).default(''),
  /** The `id` of the nest that this observation follows up. */
  nestId: idSchema.nullable().default(null),
};

export type ObservationContent = z.infer<
  z.ZodObject<typeof observationContentShape>
> &
  TypedDetails;

/** Lists the free-text fields that contain a position, as dotted paths. */
export function findFieldsWithCoordinates(
  content: ObservationContent,
): string[] {
  const fieldPaths = findCoordinatesInText(content.notes) ? ['notes'] : [];
  for (const field of getFields(content.type)) {
    const value = getDetailValue(content.details, field);
    if (
      field.kind === 'text' &&
      typeof value === 'string' &&
      findCoordinatesInText(value)
    ) {
      fieldPaths.push(`details.${field.name}`);
    }
  }
  return fieldPaths;
}
