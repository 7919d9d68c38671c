import type {Details} from './fields';

type ExcavationDetails = Details<'excavation'>;

export type ExcavationCounts = Pick<
  ExcavationDetails,
  | 'hatchedShells'
  | 'liveInNest'
  | 'deadInNest'
  | 'unhatchedNoEmbryo'
  | 'unhatchedEmbryo'
  | 'pippedLive'
  | 'pippedDead'
> &
  Partial<Pick<ExcavationDetails, 'depredatedEggs'>>;

export interface ExcavationSuccess {
  hatchingSuccessPct: number | null;
  emergenceSuccessPct: number | null;
}

export const SUCCESS_FIELD_NAMES = [
  'hatchingSuccessPct',
  'emergenceSuccessPct',
] as const satisfies readonly (keyof ExcavationSuccess)[];

/** The counts whose sum is the clutch size. */
export const CLUTCH_FIELD_NAMES = [
  'hatchedShells',
  'pippedLive',
  'pippedDead',
  'unhatchedEmbryo',
  'unhatchedNoEmbryo',
  'depredatedEggs',
] as const satisfies readonly (keyof ExcavationCounts)[];

export function computeClutchSize(counts: ExcavationCounts): number {
  return CLUTCH_FIELD_NAMES.reduce((sum, name) => sum + (counts[name] ?? 0), 0);
}

/** Negative when the counts conflict: more hatchlings than hatched shells. */
export function computeEmergedCount(counts: ExcavationCounts): number {
  return counts.hatchedShells - counts.liveInNest - counts.deadInNest;
}

/** Rounds half up to 1 decimal in integer arithmetic: 23 of 80 is 28.8. */
function computePercentage(
  numerator: number,
  denominator: number,
): number | null {
  if (denominator === 0 || numerator < 0) {
    return null;
  }
  return Math.floor((numerator * 2000 + denominator) / (denominator * 2)) / 10;
}

/**
 * Both values are null when the clutch size is 0. `emergenceSuccessPct` is also
 * null when `liveInNest + deadInNest` exceeds `hatchedShells`.
 */
export function computeExcavationSuccess(
  counts: ExcavationCounts,
): ExcavationSuccess {
  const clutchSize = computeClutchSize(counts);
  return {
    hatchingSuccessPct: computePercentage(counts.hatchedShells, clutchSize),
    emergenceSuccessPct: computePercentage(
      computeEmergedCount(counts),
      clutchSize,
    ),
  };
}
