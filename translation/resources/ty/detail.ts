import type {PartialTranslation} from '../../partial-translation';
import type {detail as english} from '../en/detail';

export const detail: PartialTranslation<typeof english> = {
  location: {
    title: 'Vāhi',
  },
  excavation: {
    clutch: 'Huero',
  },
};
