import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Honulog',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  save: 'Enregistrer',
  edit: 'Modifier',
  delete: 'Supprimer',
  retry: 'Réessayer',
  yes: 'Oui',
  no: 'Non',
  newObservation: 'Nouvelle observation',
  myObservations: 'Mes observations',
  species: 'Espèces',
  openSettings: 'Ouvrir les réglages du téléphone',
  nightModeOn: 'Activer le mode nuit',
  nightModeOff: 'Désactiver le mode nuit',
  noFlashReminder:
    'Ni flash ni lumière blanche : ils font fuir les tortues venues pondre et égarent les nouveau-nés.',
  tabs: {
    Home: 'Accueil',
    Observations: 'Carnet',
    Species: 'Espèces',
    Settings: 'Réglages',
  },
  screenFailure: {
    title: 'Cet écran n’a pas pu s’afficher',
    message: 'Vos observations sont en sécurité et leur envoi continue.',
  },
};
