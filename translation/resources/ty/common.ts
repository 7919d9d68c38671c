import type {PartialTranslation} from '../../partial-translation';
import type {common as english} from '../en/common';

export const common: PartialTranslation<typeof english> = {
  edit: 'Fa’ahuru ’ē',
  delete: 'Fa’a’ore',
  yes: '’Ē',
  no: '’Aita',
  newObservation: '’Ite ’āpī',
  myObservations: '’Ite ato’a',
  species: 'Huru honu',
  tabs: {
    Home: 'Fa’ari’ira’a',
    Observations: '’Ite',
    Species: 'Huru honu',
    Settings: 'Ma’iti',
  },
};
