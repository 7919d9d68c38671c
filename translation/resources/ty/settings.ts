import type {PartialTranslation} from '../../partial-translation';
import type {settings as english} from '../en/settings';

export const settings: PartialTranslation<typeof english> = {
  language: 'Reo',
  homeRegion: {
    title: 'Vāhi',
  },
  sections: {
    account: 'Ta’ata fa’a’ohipa',
  },
  deleteAccount: {
    confirm: 'Fa’a’ore ato’a',
  },
  eraseHidden: {
    confirm: 'Fa’a’ore',
  },
  privacy: {
    title: 'Pāruru',
  },
  about: {
    credits: {
      map: {
        title: 'Tahatai',
      },
    },
  },
};
