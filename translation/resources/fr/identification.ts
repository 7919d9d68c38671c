import type {identification as english} from '../en/identification';

export const identification: typeof english = {
  title: 'Aidez-moi à identifier',
  subjects: {
    turtle: 'Une tortue',
    track: 'Une trace',
  },
  progress: 'Question {{number}} ({{total}} au maximum)',
  showSpecies: 'Voir les espèces probables',
  notSure: 'Je ne sais pas',
  restart: 'Recommencer',
  questions: {
    shell: {
      title: 'Comment est son dos ?',
      description:
        'Gardez vos distances et ne touchez pas la tortue. Zoomer sur une photo suffit souvent.',
    },
    costals: {
      title: 'Combien de grandes plaques d’un côté ?',
      description:
        'Ne comptez ni la rangée du milieu ni les petites plaques du bord.',
    },
    prefrontals: {
      title: 'Combien d’écailles entre les yeux ?',
      description: 'Regardez le dessus de la tête, juste derrière les narines.',
    },
    shape: {
      title: 'Quelle forme est la plus proche ?',
      description:
        'Fiez-vous à la forme plus qu’à la couleur, qui change avec l’âge, les algues et la lumière.',
    },
  },
  traits: {
    hardShell: {
      title: 'Des plaques dures',
      description: 'Une carapace en mosaïque',
    },
    leatheryShell: {
      title: 'Une peau de cuir',
      description: 'De longues crêtes, sans plaques',
    },
    fourCostals: {
      title: 'Quatre',
      description: 'Toutes grandes',
    },
    fiveCostals: {
      title: 'Cinq',
      description: 'La première, près du cou, est petite',
    },
    sixOrMoreCostals: {
      title: 'Six ou plus',
      description: 'Étroites ; les deux côtés peuvent différer',
    },
    onePrefrontalPair: {
      title: 'Une paire',
      description: 'Deux longues écailles',
    },
    twoPrefrontalPairs: {
      title: 'Deux paires',
      description: 'Quatre écailles courtes, parfois cinq',
    },
    smallHead: {
      title: 'Petite tête arrondie',
      description: 'Carapace ovale, lisse et bombée',
    },
    largeHead: {
      title: 'Très grosse tête',
      description: 'Carapace rétrécie vers l’arrière',
    },
    narrowBeak: {
      title: 'Bec étroit et pointu',
      description: 'Bord arrière en dents de scie',
    },
    roundShell: {
      title: 'Carapace ronde',
      description: 'À peu près aussi large que longue',
    },
    upturnedRim: {
      title: 'Carapace plate',
      description: 'Le bord se relève sur les côtés',
    },
  },
  results: {
    exact: {
      title: 'Espèces probables',
      description:
        'Comparez avec ce que vous avez vu, puis touchez une espèce.',
    },
    nearest: {
      title: 'Espèces les plus proches',
      description:
        'Aucune espèce ne correspond à toutes les réponses. Vérifiez-les, ou touchez la plus proche.',
    },
    undetermined: {
      title: 'Toutes restent possibles',
      description:
        'Dans le doute, notez l’espèce comme inconnue et ajoutez une photo.',
    },
  },
};
