import type {nests as english} from '../en/nests';

export const nests: typeof english = {
  nameWithMarker: 'Nid {{markerCode}}',
  nameWithDate: 'Nid du {{date}}',
  attentionTitle: 'Nids à surveiller',
  stages: {
    incubating: 'En incubation',
    due: 'À terme',
    overdue: 'En retard',
    emerged: 'Éclos',
    ready_to_excavate: 'Prêt à excaver',
    finished: 'Excavé',
    lost: 'Perdu',
  },
  schedule: {
    window: 'Éclosion prévue du {{startDate}} au {{endDate}}',
    openWindow:
      'Date de ponte inconnue : éclosion possible jusqu’au {{endDate}}',
    closedWindow: 'Devait éclore au plus tard le {{endDate}}',
    emerged: 'Première émergence le {{date}}',
  },
  advice: {
    wait: 'Ne pas excaver avant le {{date}}.',
    scientistOnly: 'Laissez l’excavation à un scientifique validé.',
    lost: 'Les œufs ont été pris : aucune éclosion n’est attendue.',
  },
  day: 'Jour {{dayNumber}}',
  find: 'Retrouver ce nid',
  timeline: 'Chronologie',
  laid: 'Ponte',
  logged: 'Nid noté',
  followUp: {
    emergence: 'Noter une émergence',
    predator: 'Noter un prédateur',
    excavation: 'Noter l’excavation',
  },
  nestedTrack: {
    message:
      'Cette tortue a pondu. Notez le nid pour le suivre jusqu’à l’éclosion.',
    action: 'Noter le nid',
  },
  showMore: 'Voir plus de nids ({{remainingCount}})',
  linked: 'Lié à cette observation',
};
