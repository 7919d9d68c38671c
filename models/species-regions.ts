import {computeRegionCenter} from './region';
import {KNOWN_SPECIES_CODES, type KnownSpeciesCode} from './species-codes';
import {
  SPECIES_REGION_DEFINITIONS,
  type SpeciesRegionDefinition,
} from './species-region-data';

export type SpeciesRegion = SpeciesRegionDefinition<
  (typeof SPECIES_REGION_DEFINITIONS)[number]['id']
>;

export const SPECIES_REGIONS: readonly SpeciesRegion[] =
  SPECIES_REGION_DEFINITIONS;

/** Returns the region that contains the cell `regionCode`, or null if none does. */
export function findSpeciesRegion(
  regionCode: string | null,
): SpeciesRegion | null {
  if (regionCode === null) {
    return null;
  }
  const {latitude, longitude} = computeRegionCenter(regionCode);
  return (
    SPECIES_REGIONS.find(region =>
      region.boxes.some(
        box =>
          latitude >= box.south &&
          latitude < box.north &&
          longitude >= box.west &&
          longitude < box.east,
      ),
    ) ?? null
  );
}

/** Orders all species by rank in `region`, then the unranked ones by localised name. */
export function orderSpeciesCodes(
  region: SpeciesRegion | null,
  language: string,
  getName: (speciesCode: KnownSpeciesCode) => string,
): KnownSpeciesCode[] {
  const rankedCodes = region?.speciesRanking ?? [];
  const collator = new Intl.Collator(language);
  const unrankedCodes = KNOWN_SPECIES_CODES.filter(
    code => !rankedCodes.includes(code),
  ).sort((left, right) => collator.compare(getName(left), getName(right)));
  return [...rankedCodes, ...unrankedCodes];
}
