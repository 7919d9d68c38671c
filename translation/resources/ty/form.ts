import type {PartialTranslation} from '../../partial-translation';
import type {form as english} from '../en/form';

export const form: PartialTranslation<typeof english> = {
  typeTitle: '’Ite ’āpī',
  fromPhoto: 'hōho’a',
  discard: 'Fa’a’ore',
  photos: {
    sources: {camera: 'Hōho’a ’āpī', library: 'Ma’iti'},
    remove: 'Fa’a’ore',
  },
  date: {
    parts: {date: 'Tai’o mahana', time: 'Taime'},
  },
};
