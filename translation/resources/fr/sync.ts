import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  action: 'Synchroniser',
  actionWithCount: 'Synchroniser, {{count}} en attente',
  now: 'Synchroniser maintenant',
  pending_one: '{{count}} observation en attente d’envoi',
  pending_other: '{{count}} observations en attente d’envoi',
  lastSynced: 'Dernière synchronisation : {{time}}',
  running: {
    title: 'Synchronisation',
    step: 'Étape {{stepNumber}} sur {{stepCount}}',
    count: '{{completedCount}} sur {{totalCount}}',
    leave: 'Continuer à utiliser l’application',
  },
  steps: {
    account: 'Vérification de votre compte',
    records: 'Envoi des observations',
    download: 'Réception des modifications',
    photos: 'Envoi des photos',
  },
  complete: {
    title: 'Tout est synchronisé',
    message: 'Vos observations sont en sécurité auprès du projet.',
  },
  offline: {
    title: 'Pas de connexion',
    message:
      'Vos observations sont en sécurité sur ce téléphone. Elles partent dès que l’application est ouverte avec du réseau.',
  },
  guest: {
    title: 'Connectez-vous pour synchroniser',
    message:
      'Sans compte, vos observations restent sur ce téléphone comme brouillons.',
  },
  failed: {
    title: 'La synchronisation n’a pas abouti',
    refused:
      'Certaines observations demandent votre attention. Ouvrez celles marquées « Erreur » pour savoir pourquoi.',
  },
};
