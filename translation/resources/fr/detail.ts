import type {detail as english} from '../en/detail';

export const detail: typeof english = {
  previous: 'Observation précédente',
  next: 'Observation suivante',
  position: '{{position}} sur {{total}}',
  missing: {
    title: 'Cette observation n’est plus disponible',
    message: 'Elle a été supprimée, ou appartient à un compte déconnecté.',
  },
  deletion: {
    title: 'Supprimer cette observation ?',
    message:
      'Elle sera retirée de ce téléphone et du projet, avec ses photos. Cette action est définitive.',
    draftMessage:
      'Elle sera retirée de ce téléphone, avec ses photos. Cette action est définitive.',
    linked_one: 'L’observation liée à ce nid est conservée.',
    linked_other: 'Les {{count}} observations liées à ce nid sont conservées.',
    done: 'Observation supprimée',
  },
  sync: {
    draft:
      'Ce brouillon n’est que sur votre téléphone. Connectez-vous pour l’envoyer au projet.',
    recordFailed: 'Cette observation n’a pas été envoyée',
    photoFailed: 'La photo {{position}} n’a pas été envoyée',
    automaticRetry:
      'Elle reste sur ce téléphone, et l’application réessaiera d’elle-même.',
    correct: 'Corriger',
    omitPhoto: 'Envoyer sans la photo',
    omitPhotoMessage:
      'La photo {{position}} sera retirée de cette observation. Cette action est définitive.',
    omitPhotoConfirm: 'Retirer et envoyer',
  },
  photos: {
    label: 'Photo {{position}} sur {{total}}',
    previous: 'Photo précédente',
    next: 'Photo suivante',
  },
  location: {
    title: 'Position approximative',
    accuracy: 'Précision',
    privacy:
      'Seul ce téléphone affiche le repère. Le projet reçoit la position chiffrée.',
    noPin:
      'Il n’y a pas de repère, car la position a été saisie sur un autre téléphone. Elle est conservée chiffrée, et seule la clé du projet peut la lire.',
  },
  excavation: {
    clutch: 'Ponte',
    conflict:
      'Il y a plus de nouveau-nés dans le nid ({{hatchlingCount}}) que de coquilles écloses ({{shellCount}}) : le succès d’émergence ne peut pas être calculé. Vérifiez les comptages.',
  },
  drawing: {
    emerged: 'Sortis du nid',
    hatched: 'Éclos',
    unhatched: 'Non éclos',
    remaining: 'Restés au nid',
    toSea: 'Arrivés à la mer',
    disoriented: 'Désorientés',
  },
};
