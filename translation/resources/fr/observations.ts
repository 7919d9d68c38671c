import type {observations as english} from '../en/observations';

export const observations: typeof english = {
  unknownSpecies: 'Espèce inconnue',
  countToSea: '{{formattedCount}} à la mer',
  eggCount_one: '{{count}} œuf',
  eggCount_other: '{{count}} œufs',
  count_one: '{{formattedCount}} observation',
  count_other: '{{formattedCount}} observations',
  loading: 'Chargement de vos observations…',
  map: 'Carte',
  syncStates: {
    draft: 'Brouillon',
    queued: 'En attente',
    uploading: 'Envoi…',
    synced: 'Envoyée',
    error: 'Erreur',
  },
  photoNotSent: 'Photo non envoyée',
  search: {
    label: 'Rechercher',
    clear: 'Effacer la recherche',
  },
  sort: {
    title: 'Trier',
    orders: {
      newest: 'Plus récentes d’abord',
      oldest: 'Plus anciennes d’abord',
      added: 'Derniers ajouts d’abord',
    },
  },
  filter: {
    label: 'Filtrer par type',
    all: 'Tout',
    remove: 'Retirer le filtre : {{name}}',
  },
  grouping: {
    title: 'Regrouper par',
    dimensions: {
      year: 'Année',
      month: 'Mois',
      species: 'Espèce',
      type: 'Type',
    },
    all: 'Tout',
  },
  empty: {
    title: 'Pas encore d’observation',
    message:
      'Les tortues, traces et nids que vous notez apparaissent ici, même sans réseau.',
  },
  hidden: {
    title: 'Vos observations sont masquées',
    message:
      'Elles sont en sécurité sur ce téléphone. Connectez-vous pour les retrouver.',
  },
  noMatch: {
    title: 'Aucune observation ne correspond',
    message:
      'Essayez une espèce, un mois, une bague, un code de piquet ou un mot de vos notes.',
    action: 'Tout afficher',
  },
  tagHistory: {
    title_one: 'Tortue déjà vue {{count}} fois',
    title_other: 'Tortue déjà vue {{count}} fois',
    growth: 'Sa carapace a grandi de {{change}} cm depuis le {{date}}.',
    growthWithRate:
      'Sa carapace a grandi de {{change}} cm depuis le {{date}}, soit environ {{rate}} cm par an.',
    noGrowth: 'Aucune croissance mesurée depuis le {{date}}.',
  },
  totals: {
    sightingCount_one: 'tortue observée',
    sightingCount_other: 'tortues observées',
    trackCount_one: 'trace',
    trackCount_other: 'traces',
    nestCount_one: 'nid',
    nestCount_other: 'nids',
    hatchlingCount_one: 'nouveau-né à la mer',
    hatchlingCount_other: 'nouveau-nés à la mer',
  },
};
