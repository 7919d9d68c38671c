import type {PartialTranslation} from '../../partial-translation';
import type {account as english} from '../en/account';

export const account: PartialTranslation<typeof english> = {
  email: '’Imere',
  reset: {
    sendCode: 'Hāpono',
  },
  scientist: {
    send: 'Hāpono',
  },
};
