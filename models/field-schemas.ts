import {z} from 'zod';
import {
  type FieldDescriptor,
  getFields,
  OBSERVATION_TYPES,
  type ObservationType,
  type TypedDetails,
} from './fields';

function applyRequirement(schema: z.ZodType, isRequired?: true): z.ZodType {
  return isRequired ? schema : schema.nullable().default(null);
}

/** An optional field may be omitted, and parses to its empty value. */
export function createFieldSchema(field: FieldDescriptor): z.ZodType {
  switch (field.kind) {
    case 'choice':
      return applyRequirement(z.enum(field.options), field.isRequired);
    case 'multipleChoice':
      return z
        .array(z.enum(field.options))
        .max(field.options.length)
        .overwrite(options => [...new Set(options)])
        .default([]);
    case 'decimal':
    case 'integer': {
      const schema = field.kind === 'integer' ? z.int() : z.number();
      return applyRequirement(
        schema.min(field.min).max(field.max),
        field.isRequired,
      );
    }
    case 'text':
      return applyRequirement(z.string().max(field.maxLength));
    case 'date':
      return applyRequirement(z.iso.date());
    case 'boolean':
      return z.boolean().default(false);
  }
}

interface TypedSchemaOptions {
  /** `z.strictObject` refuses unknown keys; `z.object` drops them. */
  createObjectSchema: (shape: z.ZodRawShape) => z.ZodObject;
  /** Keys that `details` has in addition to those of `FIELDS_BY_TYPE`. */
  extraDetailsByType?: Partial<Record<ObservationType, z.ZodRawShape>>;
}

/** Builds the schema of `commonShape` plus `type` and that type's `details`. */
export function createTypedSchema<Shape extends z.ZodRawShape>(
  commonShape: Shape,
  {createObjectSchema, extraDetailsByType}: TypedSchemaOptions,
): z.ZodType<z.output<z.ZodObject<Shape>> & TypedDetails> {
  const createVariantSchema = (type: ObservationType): z.ZodObject =>
    createObjectSchema({
      ...commonShape,
      type: z.literal(type),
      details: createObjectSchema({
        ...Object.fromEntries(
          getFields(type).map(field => [field.name, createFieldSchema(field)]),
        ),
        ...extraDetailsByType?.[type],
      }),
    });
  const [firstType, ...otherTypes] = OBSERVATION_TYPES;
  const schema: z.ZodType = z.discriminatedUnion('type', [
    createVariantSchema(firstType),
    ...otherTypes.map(createVariantSchema),
  ]);
  // The schema and TypedDetails both derive from FIELDS_BY_TYPE, but the
  // compiler cannot infer the first through Object.fromEntries.
  return schema as z.ZodType<z.output<z.ZodObject<Shape>> & TypedDetails>;
}
