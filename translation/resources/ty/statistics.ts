import type {PartialTranslation} from '../../partial-translation';
import type {statistics as english} from '../en/statistics';

export const statistics: PartialTranslation<typeof english> = {
  sections: {
    turtles: 'Honu',
    nesting: '’Ōfa’a',
  },
  labels: {
    observations: '’Ite',
    tracks: 'Tapua’e',
    nests: '’Ōfa’ara’a',
  },
  charts: {
    month: '’Āva’e',
    year: 'Matahiti',
    species: 'Huru honu',
    type: 'Huru',
  },
};
