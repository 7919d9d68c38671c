import type {PartialTranslation} from '../../partial-translation';
import type {map as english} from '../en/map';

export const map: PartialTranslation<typeof english> = {
  picker: {title: 'Vāhi', confirm: 'Ma’iti'},
};
