import type {statistics as english} from '../en/statistics';

export const statistics: typeof english = {
  title: 'Estadísticas',
  sections: {
    turtles: 'Tortugas',
    nesting: 'Anidación',
  },
  labels: {
    observations: 'Observaciones',
    fieldDays: 'Días de campo',
    firstDate: 'Primera observación',
    species: 'Especies identificadas',
    sightings: 'Tortugas vistas',
    taggedTurtles: 'Tortugas marcadas distintas',
    injured: 'Avistamientos con lesiones',
    longestShell: 'Caparazón más largo',
    tracks: 'Rastros',
    falseCrawls: 'Salidas sin puesta',
    nests: 'Nidos',
    excavatedNests: 'Nidos excavados',
    hatchlings: 'Crías al mar',
    hatchingSuccess: 'Éxito medio de eclosión',
    emergenceSuccess: 'Éxito medio de emergencia',
  },
  charts: {
    month: 'Por mes',
    year: 'Por año',
    species: 'Por especie',
    type: 'Por tipo',
    predators: 'Depredadores',
  },
  partialMean_one: '{{percentage}} ({{count}} nido)',
  partialMean_other: '{{percentage}} ({{count}} nidos)',
};
