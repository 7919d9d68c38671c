import {MONTHS} from './calendar-date';
import {
  getDetailValue,
  getFields,
  OBSERVATION_TYPES,
  type ObservationType,
} from './fields';
import {memoizeByIdentity} from './memoize';
import type {ObservationContent} from './observation';
import {SPECIES_CODES, type SpeciesCode} from './species-codes';

/** The user-facing text of coded values. A search reads each label once, not once per record. */
export interface SearchLabels {
  getTypeLabel(type: ObservationType): string;
  getSpeciesLabel(speciesCode: SpeciesCode): string;
  getOptionLabel(fieldName: string, option: string): string;
  /** `month` is from `01` to `12`. */
  getMonthLabel(month: string): string;
}

type Predicate = (observation: ObservationContent) => boolean;

/** Combining marks, every form of apostrophe and dash, and full stops. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f'`\u2018\u2019\u02bb\u02bc\u2032\ua78c.\u2010-\u2015-]/g;
const WORD_SEPARATOR = /[\s,;()]+/;

function normalizeText(text: string): string {
  return (
    text
      // NFKD would turn an acute accent typed as an apostrophe into a space.
      .replace(/´/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_CHARACTERS, '')
      .replace(/œ/g, 'oe')
  );
}

/** Text fields lose their spaces, so that `pf2041` finds the tag `PF 2041`. */
export const getFreeText = memoizeByIdentity(
  ({type, notes, details}: ObservationContent) => {
    let text = notes;
    for (const field of getFields(type)) {
      const value = field.kind === 'text' && getDetailValue(details, field);
      if (typeof value === 'string') {
        text += ` ${value.replace(/\s/g, '')}`;
      }
    }
    return text && normalizeText(text);
  },
);

function createTermPredicate(term: string, labels: SearchLabels): Predicate {
  const matchesLabel = (label: string): boolean =>
    normalizeText(label)
      .split(WORD_SEPARATOR)
      .some(word => word.startsWith(term));
  const speciesCodes = SPECIES_CODES.filter(speciesCode =>
    matchesLabel(labels.getSpeciesLabel(speciesCode)),
  );
  const types = OBSERVATION_TYPES.filter(type =>
    matchesLabel(labels.getTypeLabel(type)),
  );
  const optionsByType = new Map(
    OBSERVATION_TYPES.map(type => [
      type,
      getFields(type).flatMap(field =>
        ('options' in field ? field.options : [])
          .filter(option =>
            matchesLabel(labels.getOptionLabel(field.name, option)),
          )
          .map(option => ({field, option})),
      ),
    ]),
  );
  // In an ISO 8601 timestamp only the year, month and day have these delimiters.
  const dateFragments = [
    ...(/^\d{4}$/.test(term) ? [`${term}-`] : []),
    ...MONTHS.filter(month => matchesLabel(labels.getMonthLabel(month))).map(
      month => `-${month}-`,
    ),
    ...(/^[1-9]\d?$/.test(term) ? [`-${term.padStart(2, '0')}T`] : []),
  ];

  // Loops, because on Hermes a callback for each candidate doubles the time of a scan.
  return observation => {
    const {speciesCode, type, details, observedAt} = observation;
    if (speciesCodes.includes(speciesCode) || types.includes(type)) {
      return true;
    }
    for (const {field, option} of optionsByType.get(type) ?? []) {
      const value = getDetailValue(details, field);
      if (Array.isArray(value) ? value.includes(option) : value === option) {
        return true;
      }
    }
    for (const fragment of dateFragments) {
      if (observedAt.includes(fragment)) {
        return true;
      }
    }
    return getFreeText(observation).includes(term);
  };
}

/**
 * Matches a record when every term of `searchText` starts a word of its labels,
 * is part of its date, or occurs in its free text. Ignores accents, apostrophes
 * and letter case.
 */
export function createSearchPredicate(
  searchText: string,
  labels: SearchLabels,
): Predicate {
  const predicates = normalizeText(searchText)
    .split(WORD_SEPARATOR)
    .filter(term => term !== '')
    .map(term => createTermPredicate(term, labels));
  return observation => predicates.every(predicate => predicate(observation));
}
