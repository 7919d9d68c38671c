import type {NumericRange} from '../../../models/numeric-range';
import type {SpeciesCode} from '../../../models/species-codes';

/** Where the carapace starts and ends on each illustration's midline, as fractions of its height. */
export const CARAPACE_EXTENT_BY_SPECIES: Record<SpeciesCode, NumericRange> = {
  Cm: {min: 0.23, max: 0.892},
  Cc: {min: 0.29, max: 0.918},
  Ei: {min: 0.25, max: 0.906},
  Lo: {min: 0.266, max: 0.872},
  Lk: {min: 0.278, max: 0.872},
  Dc: {min: 0.222, max: 0.964},
  Nd: {min: 0.244, max: 0.892},
  unknown: {min: 0.23, max: 0.892},
};
