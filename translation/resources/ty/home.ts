import type {PartialTranslation} from '../../partial-translation';
import type {home as english} from '../en/home';

export const home: PartialTranslation<typeof english> = {
  title: 'Maeva',
};
