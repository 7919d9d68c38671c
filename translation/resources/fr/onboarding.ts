import type {onboarding as english} from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Bienvenue',
  tagline: 'Notez tortues marines, traces et nids, même sans réseau.',
  privacyTitle: 'Les nids restent secrets',
  privacySummary:
    'Les positions exactes sont chiffrées sur votre téléphone. Notre serveur ne voit qu’une zone d’environ 100 km, et aucun autre utilisateur ne voit où vous étiez.',
  privacyLink: 'En savoir plus sur la confidentialité',
  start: 'Commencer',
  launchFailure: {
    title: 'Honulog n’a pas pu lire ses données',
    message:
      'Rien n’a été effacé. Libérez de l’espace ou redémarrez le téléphone, sans désinstaller l’application.',
  },
};
