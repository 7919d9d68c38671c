import type {admin as english} from '../en/admin';

export const admin: typeof english = {
  title: 'Demandes d’accès scientifique',
  loading: 'Chargement des demandes…',
  approve: 'Accepter',
  reject: 'Refuser',
  approved: 'Demande acceptée. {{email}} recevra un e-mail.',
  rejected: 'Demande refusée. {{email}} recevra un e-mail.',
  empty: {
    title: 'Aucune demande en attente',
    message:
      'Les personnes qui demandent l’accès scientifique apparaissent ici.',
  },
  refresh: 'Actualiser',
};
