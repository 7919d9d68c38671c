import {getFields, OBSERVATION_TYPES} from '../../models/fields';
import {SPECIES_CODES} from '../../models/species-codes';
import {en} from '../../translation/resources/en';
import type {ScreenDriver} from './screen-driver';

const PATTERNS_BY_DESCRIPTION = {
  'a translation key': new RegExp(`\\b(${Object.keys(en).join('|')})\\.\\w`),
  'a placeholder': /{{|}}/,
  'an identifier': /\b[a-z]+(_[a-z]|[A-Z])/,
  'a missing value': /\b(undefined|null|NaN|Invalid date)\b|\[object/,
  'a UUID or a region code': /[\da-f]{8}-[\da-f]{4}|\b[NS]\d\d[EW]\d{3}\b/,
};

/** The English totals use two of these as ordinary words. */
const ENUM_VALUES = [
  ...OBSERVATION_TYPES,
  ...SPECIES_CODES,
  ...OBSERVATION_TYPES.flatMap(getFields).flatMap(field =>
    'options' in field ? field.options : [],
  ),
  ...[
    en.observations.syncStates,
    en.settings.roles,
    en.nests.stages,
    en.species.statuses,
    en.species.trends,
  ].flatMap(Object.keys),
].filter(value => !Object.values(en.observations.totals).includes(value));

/** Lists the visible texts and accessibility labels that are not meant for users. */
export async function findRawText({topLayer}: ScreenDriver) {
  const texts = await topLayer.evaluate((layer: HTMLElement) => [
    ...layer.innerText.split(/\n| · /),
    ...[...layer.querySelectorAll('[aria-label]')].map(
      ({ariaLabel}) => ariaLabel,
    ),
  ]);
  return texts.flatMap(text => [
    ...Object.entries(PATTERNS_BY_DESCRIPTION)
      .filter(([, pattern]) => pattern.test(text))
      .map(([description]) => `${description} is shown: "${text}"`),
    ...(ENUM_VALUES.includes(text)
      ? [`an enum value is shown: "${text}"`]
      : []),
  ]);
}
