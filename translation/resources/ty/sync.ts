import type {PartialTranslation} from '../../partial-translation';
import type {sync as english} from '../en/sync';

export const sync: PartialTranslation<typeof english> = {
  action: 'Hāpono',
  now: 'Hāpono',
  complete: {
    title: 'Māuruuru',
  },
};
