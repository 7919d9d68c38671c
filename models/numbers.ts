import {normalizeCharacters} from './coordinate-tokens';
import type {NumberField} from './fields';

export interface NumberError {
  code:
    | 'not_a_number'
    | 'not_an_integer'
    | 'multiple_numbers'
    | 'ambiguous_separator'
    | 'other_unit';
  /** The values that the text may mean, in the field's unit. */
  suggestions: number[];
}

type NumberResult =
  {success: true; data: number | null} | {success: false; error: NumberError};

type NumberFormat = Pick<NumberField, 'kind' | 'unit'>;

interface Unit {
  name: string;
  pattern: RegExp;
  /** Undefined for a unit that is not a length. */
  lengthMm?: number;
}

const MAX_INPUT_LENGTH = 40;

const UNITS: readonly Unit[] = [
  {name: 'mm', pattern: /^mm$/, lengthMm: 1},
  {
    name: 'cm',
    pattern: /^(?:cms?|cent[ií]m[eè]t(?:er|re|ro)s?)$/,
    lengthMm: 10,
  },
  {name: 'm', pattern: /^(?:m|mts?|m[eè]t(?:er|re|ro)s?)$/, lengthMm: 1000},
  {name: 'km', pattern: /^kms?$/, lengthMm: 1_000_000},
  {
    name: 'in',
    pattern: /^(?:"|in|inch(?:es)?|pouces?|pulgadas?)$/,
    lengthMm: 25.4,
  },
  {name: 'ft', pattern: /^(?:'|ft|f(?:oo|ee)t|pied?s?)$/, lengthMm: 304.8},
  {name: 'days', pattern: /^(?:d|j|days?|jours?|d[ií]as?|mahana)$/},
];

/** A sign, digits with separators, and a unit. */
const QUANTITY_PATTERN = /^([+-]?) ?([\d., ]*[\d.,]) ?(?:([a-zèí"']+)\.?)?$/;
const MULTIPLE_NUMBERS_PATTERN =
  /\d(?: ?[a-z]{0,2} ?[-/;x×] ?|,? | [a-zà ]+ )\d/;
const DECIMAL_PATTERN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** The integer part, its group separator, and decimals after the other separator. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function createFailure(
  code: NumberError['code'],
  suggestions: number[] = [],
): NumberResult {
  return {success: false, error: {code, suggestions}};
}

/** `1,200` has two readings: with a decimal separator and with a group separator. */
function listReadings(digits: string): number[] {
  const readings = DECIMAL_PATTERN.test(digits)
    ? [Number(digits.replace(',', '.'))]
    : [];
  const [, integerPart, , decimals = ''] = GROUPED_PATTERN.exec(digits) ?? [];
  return integerPart
    ? [...readings, Number(`${integerPart.replace(/\D/g, '')}.${decimals}`)]
    : readings;
}

function convertLengths(
  values: number[],
  sourceUnit: Unit,
  targetName: NumberFormat['unit'],
): number[] {
  const sourceMm = sourceUnit.lengthMm;
  const targetMm = UNITS.find(({name}) => name === targetName)?.lengthMm;
  return sourceMm && targetMm
    ? values.map(value => Math.round((value * sourceMm * 100) / targetMm) / 100)
    : [];
}

/**
 * Parses a number typed with either decimal separator and an optional unit.
 * Blank text is null, and text with several readings is an error. The caller
 * checks the range.
 */
export function parseNumber(
  text: string,
  {kind, unit}: NumberFormat,
): NumberResult {
  if (text.trim().length > MAX_INPUT_LENGTH) {
    return createFailure('not_a_number');
  }
  const normalizedText = normalizeCharacters(text)
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    // French writes 1.20 m as "1m20".
    .replace(/^(\d+) ?m ?(\d\d)$/, '$1.$2 m');
  if (normalizedText === '') {
    return {success: true, data: null};
  }

  const [, sign, digits = '', unitText] =
    QUANTITY_PATTERN.exec(normalizedText) ?? [];
  // Subtraction, unlike negation, never yields negative zero.
  const readings = listReadings(digits).map(reading =>
    sign === '-' ? 0 - reading : reading,
  );
  const [value] = readings;
  if (value === undefined) {
    return createFailure(
      MULTIPLE_NUMBERS_PATTERN.test(normalizedText)
        ? 'multiple_numbers'
        : 'not_a_number',
    );
  }
  if (unitText) {
    const typedUnit = UNITS.find(({pattern}) => pattern.test(unitText));
    if (!typedUnit || !unit) {
      return createFailure('not_a_number');
    }
    if (typedUnit.name !== unit) {
      return createFailure(
        'other_unit',
        convertLengths(readings, typedUnit, unit),
      );
    }
  }
  if (readings.length > 1) {
    return createFailure('ambiguous_separator', readings);
  }
  return kind === 'integer' && !Number.isInteger(value)
    ? createFailure('not_an_integer')
    : {success: true, data: value};
}
