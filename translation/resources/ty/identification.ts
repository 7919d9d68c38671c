import type {PartialTranslation} from '../../partial-translation';
import type {identification as english} from '../en/identification';

export const identification: PartialTranslation<typeof english> = {
  title: 'Tauturu',
  subjects: {
    turtle: 'Honu',
    track: 'Tapua’e',
  },
};
