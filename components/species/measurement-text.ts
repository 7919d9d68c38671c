import type {TFunction} from 'i18next';
import type {NumericRange} from '../../models/numeric-range';
import {SPECIES_BY_CODE} from '../../models/species';
import type {KnownSpeciesCode} from '../../models/species-codes';

type MeasurementText = Record<
  'adultLength' | 'trackWidth' | 'gait' | 'clutchSize' | 'incubation',
  string
>;

/** Formats a species' typical figures with their units, such as `80–125 cm`. */
export function formatMeasurements(
  speciesCode: KnownSpeciesCode,
  t: TFunction,
): MeasurementText {
  const {adultCclCm, trackWidthCm, trackPatterns, clutchSize, incubationDays} =
    SPECIES_BY_CODE[speciesCode];

  function formatRange({min, max}: NumericRange, unit?: string): string {
    const range =
      min === max
        ? t('species.approximateValue', {value: min})
        : `${min}–${max}`;
    return unit ? `${range}\u00A0${unit}` : range;
  }

  return {
    adultLength: formatRange(adultCclCm, t('fields.units.cm')),
    trackWidth: formatRange(trackWidthCm, t('fields.units.cm')),
    gait:
      trackPatterns.length > 1
        ? t('species.eitherGait')
        : t(`fields.options.pattern.${trackPatterns[0]}`),
    clutchSize: formatRange(clutchSize),
    incubation: formatRange(
      incubationDays,
      t('fields.units.days', {count: incubationDays.max}),
    ),
  };
}
