import {CARAPACE_EXTENT_BY_SPECIES} from '../../components/detail/drawings/carapace-extents';
import {SPECIES_CODES} from '../../models/species-codes';
import {parsePath} from '../../scripts/artwork/geometry';
import {LEATHERY_OUTLINE} from '../../scripts/artwork/leathery-carapace';
import {CARAPACE_BY_SPECIES} from '../../scripts/artwork/species-carapaces';

const ARTWORK_SIZE = 1000;

test.each(SPECIES_CODES)(
  'the dimension line of %s spans the carapace of its illustration',
  speciesCode => {
    const outline =
      speciesCode === 'Dc'
        ? LEATHERY_OUTLINE
        : parsePath(
            CARAPACE_BY_SPECIES[speciesCode === 'unknown' ? 'Cm' : speciesCode]
              .outlinePath,
          );
    const fractions = outline
      .flat()
      .filter(([x]) => Math.abs(x) < 1)
      .map(([, y]) => y / ARTWORK_SIZE);
    expect(CARAPACE_EXTENT_BY_SPECIES[speciesCode]).toEqual({
      min: expect.closeTo(Math.min(...fractions)),
      max: expect.closeTo(Math.max(...fractions)),
    });
  },
);
