import type {z} from 'zod';
import {
  type CoordinateMatch,
  findCoordinatesInText,
} from './coordinate-detector';
import type {CoordinateError} from './coordinates';
import {createFieldSchema} from './field-schemas';
import type {
  ChoiceField,
  DetailValue,
  FieldDescriptor,
  MultipleChoiceField,
  NumberField,
  TextField,
} from './fields';
import {MAX_NOTES_LENGTH} from './limits';
import {memoizeByIdentity} from './memoize';
import {type NumberError, parseNumber} from './numbers';
import {clampValue} from './numeric-range';

export type FormError =
  | NumberError
  | {code: 'out_of_range'; min: number; max: number}
  | {code: 'too_long' | 'too_many_photos'; max: number}
  | {code: 'coordinates_in_text'; match: CoordinateMatch}
  | {code: 'invalid_coordinates'; cause: CoordinateError}
  | {
      code:
        | 'choice_required'
        | 'number_required'
        | 'location_required'
        | 'future_date'
        | 'unconfirmed_date'
        | 'after_observation';
    };

export type FieldResult =
  {success: true; data: DetailValue} | {success: false; error: FormError};

export const NOTES_FIELD: TextField = {
  kind: 'text',
  name: 'notes',
  maxLength: MAX_NOTES_LENGTH,
};

const getFieldSchema = memoizeByIdentity(
  (field: FieldDescriptor) =>
    createFieldSchema(field) as z.ZodType<DetailValue>,
);

function validateValue(
  field: FieldDescriptor,
  value: DetailValue,
  error: FormError,
): FieldResult {
  const result = getFieldSchema(field).safeParse(value ?? undefined);
  return result.success ? result : {success: false, error};
}

function parseNumberInput(field: NumberField, input: DetailValue): FieldResult {
  if (typeof input !== 'string') {
    const {min, max} = field;
    return validateValue(
      field,
      input,
      input === null
        ? {code: 'number_required'}
        : {code: 'out_of_range', min, max},
    );
  }
  const result = parseNumber(input, field);
  if (result.success) {
    return parseNumberInput(field, result.data);
  }
  const suggestions = result.error.suggestions.filter(
    value => parseNumberInput(field, value).success,
  );
  return {success: false, error: {...result.error, suggestions}};
}

function parseTextInput(field: TextField, text: string): FieldResult {
  const result = validateValue(field, text.trim() || null, {
    code: 'too_long',
    max: field.maxLength,
  });
  const match = result.success && findCoordinatesInText(text);
  return match
    ? {success: false, error: {code: 'coordinates_in_text', match}}
    : result;
}

/** Converts the content of an input to the value that is saved. */
export function parseFieldInput(
  field: FieldDescriptor,
  input: DetailValue,
): FieldResult {
  switch (field.kind) {
    case 'decimal':
    case 'integer':
      return parseNumberInput(field, input);
    case 'text':
      return parseTextInput(field, String(input ?? ''));
    default:
      return validateValue(field, input, {code: 'choice_required'});
  }
}

/** Adds `step` within the field's range. Blank or unreadable input counts as 0. */
export function stepNumberInput(
  field: NumberField,
  input: DetailValue,
  step: number,
): number {
  const result = parseNumber(String(input ?? ''), field);
  const value = (result.success ? result.data : null) ?? 0;
  return clampValue(value + step, field.min, field.max);
}

/** Selects `option`, or deselects it unless the field requires a choice. */
export function toggleOption(
  field: ChoiceField | MultipleChoiceField,
  input: DetailValue,
  option: string,
): DetailValue {
  if (field.kind === 'choice') {
    return input === option && !field.isRequired ? null : option;
  }
  const selectedOptions = [input].flat();
  return field.options.filter(
    candidate => selectedOptions.includes(candidate) !== (candidate === option),
  );
}
