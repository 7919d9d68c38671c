import type {statistics as english} from '../en/statistics';

export const statistics: typeof english = {
  title: 'Statistiques',
  sections: {
    turtles: 'Tortues',
    nesting: 'Ponte',
  },
  labels: {
    observations: 'Observations',
    fieldDays: 'Jours de terrain',
    firstDate: 'Première observation',
    species: 'Espèces identifiées',
    sightings: 'Tortues observées',
    taggedTurtles: 'Tortues baguées distinctes',
    injured: 'Observations avec blessure',
    longestShell: 'Plus longue carapace',
    tracks: 'Traces',
    falseCrawls: 'Montées sans ponte',
    nests: 'Nids',
    excavatedNests: 'Nids excavés',
    hatchlings: 'Nouveau-nés à la mer',
    hatchingSuccess: 'Succès d’éclosion moyen',
    emergenceSuccess: 'Succès d’émergence moyen',
  },
  charts: {
    month: 'Par mois',
    year: 'Par année',
    species: 'Par espèce',
    type: 'Par type',
    predators: 'Prédateurs',
  },
  partialMean_one: '{{percentage}} ({{count}} nid)',
  partialMean_other: '{{percentage}} ({{count}} nids)',
};
