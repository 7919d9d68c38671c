import type {NumericRange} from './numeric-range';
import {SPECIES_BY_CODE, type Species, type TrackPattern} from './species';
import {KNOWN_SPECIES_CODES, type KnownSpeciesCode} from './species-codes';

export const QUESTIONS = [
  {id: 'shell', traits: ['hardShell', 'leatheryShell']},
  {id: 'costals', traits: ['fourCostals', 'fiveCostals', 'sixOrMoreCostals']},
  {id: 'prefrontals', traits: ['onePrefrontalPair', 'twoPrefrontalPairs']},
  {
    id: 'shape',
    traits: [
      'smallHead',
      'largeHead',
      'narrowBeak',
      'roundShell',
      'upturnedRim',
    ],
  },
] as const;

type QuestionId = (typeof QUESTIONS)[number]['id'];
export type Trait = (typeof QUESTIONS)[number]['traits'][number];

export interface Question {
  id: QuestionId;
  traits: readonly Trait[];
}

export interface Answer {
  questionId: QuestionId;
  /** Null for "Not sure". */
  trait: Trait | null;
}

/** A null value is unknown. */
export interface TrackMeasurement {
  widthCm: number | null;
  pattern: TrackPattern | null;
}

export interface IdentificationResult {
  /** The best-matching species, in the order of the candidates. */
  speciesCodes: KnownSpeciesCode[];
  /** `nearest`: no species fits all the evidence. `undetermined`: there is no evidence. */
  match: 'exact' | 'nearest' | 'undetermined';
}

/** The measurement error allowed beyond a species' typical track width. */
const TRACK_WIDTH_TOLERANCE_CM = 5;
/** The width error that weighs as much as a mismatched gait. */
const GAIT_MISMATCH_PENALTY_CM = 40;

function filterSpeciesCodes(
  predicate: (species: Species) => boolean,
): KnownSpeciesCode[] {
  return KNOWN_SPECIES_CODES.filter(code => predicate(SPECIES_BY_CODE[code]));
}

function computeDistanceToRange(
  value: number,
  {min, max}: NumericRange,
): number {
  return Math.max(min - value, value - max, 0);
}

function filterByCostalCount(pairCount: number): KnownSpeciesCode[] {
  return filterSpeciesCodes(
    ({costalScutePairs}) =>
      costalScutePairs !== null &&
      computeDistanceToRange(pairCount, costalScutePairs) === 0,
  );
}

const SPECIES_CODES_BY_TRAIT: Record<Trait, readonly KnownSpeciesCode[]> = {
  hardShell: filterSpeciesCodes(species => species.costalScutePairs !== null),
  leatheryShell: filterSpeciesCodes(
    species => species.costalScutePairs === null,
  ),
  fourCostals: filterByCostalCount(4),
  fiveCostals: filterByCostalCount(5),
  sixOrMoreCostals: filterByCostalCount(6),
  onePrefrontalPair: filterSpeciesCodes(
    species => species.prefrontalScalePairs === 1,
  ),
  twoPrefrontalPairs: filterSpeciesCodes(
    species => species.prefrontalScalePairs === 2,
  ),
  smallHead: ['Cm'],
  largeHead: ['Cc'],
  narrowBeak: ['Ei'],
  roundShell: ['Lo', 'Lk'],
  upturnedRim: ['Nd'],
};

function hasTrait(speciesCode: KnownSpeciesCode, trait: Trait): boolean {
  return SPECIES_CODES_BY_TRAIT[trait].includes(speciesCode);
}

function selectBestMatches(
  candidates: readonly KnownSpeciesCode[],
  hasEvidence: boolean,
  computeError: (speciesCode: KnownSpeciesCode) => number,
): IdentificationResult {
  if (!hasEvidence) {
    return {speciesCodes: [...candidates], match: 'undetermined'};
  }
  const minError = Math.min(...candidates.map(computeError));
  return {
    speciesCodes: candidates.filter(code => computeError(code) === minError),
    match: minError === 0 ? 'exact' : 'nearest',
  };
}

/** Returns the `candidates` that contradict the fewest `answers`. */
export function identifyTurtle(
  answers: readonly Answer[],
  candidates: readonly KnownSpeciesCode[],
): IdentificationResult {
  const traits = answers.flatMap(answer => answer.trait ?? []);
  return selectBestMatches(
    candidates,
    traits.length > 0,
    code => traits.filter(trait => !hasTrait(code, trait)).length,
  );
}

/**
 * Returns the first unanswered question that can narrow the result, or null.
 * Traits that agree with `answers` come first. The others remain available,
 * because an earlier answer may be a miscount.
 */
export function findNextQuestion(answers: readonly Answer[]): Question | null {
  const {speciesCodes} = identifyTurtle(answers, KNOWN_SPECIES_CODES);
  const isPossible = (trait: Trait): boolean =>
    speciesCodes.some(code => hasTrait(code, trait));
  const isDistinctive = (trait: Trait): boolean =>
    isPossible(trait) && !speciesCodes.every(code => hasTrait(code, trait));
  const question = QUESTIONS.find(
    ({id, traits}) =>
      answers.every(answer => answer.questionId !== id) &&
      traits.some(isDistinctive),
  );
  if (!question) {
    return null;
  }
  return {
    id: question.id,
    traits: [
      ...question.traits.filter(isPossible),
      ...question.traits.filter(trait => !isPossible(trait)),
    ],
  };
}

/** Returns the `candidates` whose typical track is closest in width and gait. */
export function identifyTrack(
  {widthCm, pattern}: TrackMeasurement,
  candidates: readonly KnownSpeciesCode[],
): IdentificationResult {
  return selectBestMatches(
    candidates,
    widthCm !== null || pattern !== null,
    code => {
      const {trackWidthCm, trackPatterns} = SPECIES_BY_CODE[code];
      const widthErrorCm =
        widthCm === null ? 0 : computeDistanceToRange(widthCm, trackWidthCm);
      const isGaitMatch = pattern === null || trackPatterns.includes(pattern);
      return (
        Math.max(widthErrorCm - TRACK_WIDTH_TOLERANCE_CM, 0) +
        (isGaitMatch ? 0 : GAIT_MISMATCH_PENALTY_CM)
      );
    },
  );
}
