import type {PartialTranslation} from '../../partial-translation';
import type {observations as english} from '../en/observations';

export const observations: PartialTranslation<typeof english> = {
  eggCount_one: '{{count}} huero',
  eggCount_other: '{{count}} huero',
  search: {
    label: 'Roromā’imi',
  },
  filter: {
    all: 'Ato’a',
  },
  grouping: {
    dimensions: {
      year: 'Matahiti',
      month: '’Āva’e',
      species: 'Huru honu',
      type: 'Huru',
    },
    all: 'Ato’a',
  },
  totals: {
    sightingCount_one: 'honu',
    sightingCount_other: 'honu',
    trackCount_one: 'tapua’e',
    trackCount_other: 'tapua’e',
    nestCount_one: '’ōfa’ara’a',
    nestCount_other: '’ōfa’ara’a',
    hatchlingCount_one: 'fanau’a honu',
    hatchlingCount_other: 'fanau’a honu',
  },
};
