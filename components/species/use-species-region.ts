import {
  findSpeciesRegion,
  type SpeciesRegion,
} from '../../models/species-regions';
import {useSettings} from '../app-context';

/** Returns the region of `regionCode`, or the home region when it is null. */
export function useSpeciesRegion(
  regionCode: string | null,
): SpeciesRegion | null {
  return findSpeciesRegion(
    useSettings(state => regionCode ?? state.homeRegion),
  );
}
