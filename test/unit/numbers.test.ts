import fc from 'fast-check';
import {parseNumber} from '../../models/numbers';

const LENGTH = {kind: 'decimal', unit: 'cm'} as const;
const DISTANCE = {kind: 'decimal', unit: 'm'} as const;
const COUNT = {kind: 'integer'} as const;
const DURATION = {kind: 'integer', unit: 'days'} as const;
const PROPERTY_OPTIONS = {seed: 20270107, numRuns: 500};

describe('parseNumber', () => {
  test.each([
    ['85,5', 85.5, LENGTH],
    [' 85.5 cm', 85.5, LENGTH],
    ['85.', 85, LENGTH],
    ['85CM.', 85, LENGTH],
    ['85,5 centimètres', 85.5, LENGTH],
    ['８５．５', 85.5, LENGTH],
    ['', null, LENGTH],
    ['1 200', 1200, DISTANCE],
    ['1\u202f200,5\u00a0m', 1200.5, DISTANCE],
    ['1,200.5', 1200.5, DISTANCE],
    ['1.200,5', 1200.5, DISTANCE],
    ['0,125', 0.125, DISTANCE],
    [',5', 0.5, DISTANCE],
    ['0', 0, COUNT],
    ['-0', 0, COUNT],
    ['080', 80, COUNT],
    ['12,0', 12, COUNT],
    ['\u22123', -3, COUNT],
    [' ', null, COUNT],
    ['55 jours', 55, DURATION],
  ])('parses %j as %j', (text, expected, format) => {
    expect(parseNumber(text, format)).toEqual({success: true, data: expected});
  });

  test.each([
    ['1,2 m', 'other_unit', [120], LENGTH],
    ['1m20', 'other_unit', [120], LENGTH],
    ['34”', 'other_unit', [86.36], LENGTH],
    ['1.1 km', 'other_unit', [1100], DISTANCE],
    ['55 cm', 'other_unit', [], DURATION],
    ['80-90', 'multiple_numbers', [], LENGTH],
    ['80 à 90 cm', 'multiple_numbers', [], LENGTH],
    ['85cm x 70cm', 'multiple_numbers', [], LENGTH],
    ['85 5', 'multiple_numbers', [], LENGTH],
    ['1,200', 'ambiguous_separator', [1.2, 1200], DISTANCE],
    ['1.000', 'ambiguous_separator', [1, 1000], COUNT],
    ['12,5', 'not_an_integer', [], COUNT],
    ['1e2', 'not_a_number', [], COUNT],
    ['1O', 'not_a_number', [], COUNT],
    ['12 cm', 'not_a_number', [], COUNT],
    ['Infinity', 'not_a_number', [], LENGTH],
    ['1.2.3', 'not_a_number', [], LENGTH],
    ['>80', 'not_a_number', [], LENGTH],
    ['.', 'not_a_number', [], LENGTH],
  ])(
    'refuses %j with %s and suggests %j',
    (text, code, suggestions, format) => {
      expect(parseNumber(text, format)).toEqual({
        success: false,
        error: {code, suggestions},
      });
    },
  );

  test('refuses text past the length limit', () => {
    expect(parseNumber('1'.repeat(1_000_000), LENGTH).success).toBe(false);
  });

  test('ignores the decimal separator, padding and the letter case of the unit', () => {
    const padding = fc.constantFrom('', ' ', '\t', '\u00a0', '\u200e ');
    fc.assert(
      fc.property(
        fc.nat(500_000).map(hundredths => hundredths / 100),
        fc.constantFrom('.', ','),
        fc.constantFrom('', 'cm', ' CM', ' Cm.'),
        padding,
        padding,
        (value, separator, unit, prefix, suffix) => {
          const text =
            prefix + String(value).replace('.', separator) + unit + suffix;
          expect(parseNumber(text, LENGTH)).toEqual({
            success: true,
            data: value,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('returns or suggests the value of a number in any locale format', () => {
    fc.assert(
      fc.property(
        fc.nat(5_000_000),
        fc.constantFrom(1, 10, 1000),
        fc.constantFrom('en', 'fr', 'es', 'de'),
        (numerator, denominator, locale) => {
          const value = numerator / denominator;
          const result = parseNumber(value.toLocaleString(locale), DISTANCE);
          expect(
            result.success ? [result.data] : result.error.suggestions,
          ).toContain(value);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never adds or drops a significant digit of arbitrary text', () => {
    const getSignificantDigits = (text: string) =>
      text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        fc.string({unit: fc.constantFrom(...'0011259 .,-+exm'), maxLength: 7}),
        text => {
          const result = parseNumber(text, DISTANCE);
          fc.pre(result.success);
          expect(getSignificantDigits(String(result.data))).toBe(
            getSignificantDigits(text),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
