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
};
