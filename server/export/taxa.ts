import {type Species, SPECIES_BY_CODE} from '../../models/species';
import type {SpeciesCode} from '../../models/species-codes';

type Taxon = Pick<Species, 'scientificName' | 'aphiaId'>;

/** The superfamily: the family Cheloniidae excludes the leatherback. */
const SEA_TURTLE_TAXON: Taxon = {
  scientificName: 'Chelonioidea',
  aphiaId: 987094,
};

export function getTaxon(speciesCode: SpeciesCode): Taxon {
  return speciesCode === 'unknown'
    ? SEA_TURTLE_TAXON
    : SPECIES_BY_CODE[speciesCode];
}
