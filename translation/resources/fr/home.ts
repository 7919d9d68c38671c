import type {home as english} from '../en/home';

export const home: typeof english = {
  title: 'Vous avez vu une tortue ?',
  subtitle:
    'Notez tortues, traces et nids pour aider à les protéger, même sans réseau.',
  observationCount_zero: 'Votre carnet commence ici',
  observationCount_one: '{{formattedCount}} observation dans votre carnet',
  observationCount_other: '{{formattedCount}} observations dans votre carnet',
  speciesSubtitle: 'Apprenez à distinguer les sept tortues marines',
  guestPrompt:
    'Vous pouvez commencer sans compte. Connectez-vous pour envoyer vos observations au projet de conservation.',
  expiredPrompt:
    'Votre session est terminée. Connectez-vous avec {{email}} pour voir et envoyer vos observations : aucune n’est perdue.',
  unreadable_one:
    '{{count}} observation de ce téléphone est illisible. Elle est conservée telle quelle : mettez l’application à jour, sans la désinstaller.',
  unreadable_other:
    '{{count}} observations de ce téléphone sont illisibles. Elles sont conservées telles quelles : mettez l’application à jour, sans la désinstaller.',
};
