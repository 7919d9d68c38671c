import type {PartialTranslation} from '../../partial-translation';
import type {species as english} from '../en/species';

export const species: PartialTranslation<typeof english> = {
  names: {
    Cm: 'Honu',
    Cc: 'Honu taraha',
    Ei: 'Honu kea',
    Dc: 'Honu pa’atore',
  },
  labels: {
    conservation: 'Pāruru',
    habitats: 'Vāhi',
    diet: '’Amu',
    adultLength: 'Roa pa’a honu',
    clutchSize: 'Huero',
  },
};
