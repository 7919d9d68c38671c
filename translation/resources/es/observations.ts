import type {observations as english} from '../en/observations';

export const observations: typeof english = {
  unknownSpecies: 'Especie desconocida',
  countToSea: '{{formattedCount}} al mar',
  eggCount_one: '{{count}} huevo',
  eggCount_other: '{{count}} huevos',
  count_one: '{{formattedCount}} observación',
  count_other: '{{formattedCount}} observaciones',
  loading: 'Cargando tus observaciones…',
  map: 'Mapa',
  syncStates: {
    draft: 'Borrador',
    queued: 'En cola',
    uploading: 'Enviando',
    synced: 'Enviada',
    error: 'Error',
  },
  photoNotSent: 'Foto sin enviar',
  search: {
    label: 'Buscar',
    clear: 'Borrar la búsqueda',
  },
  sort: {
    title: 'Ordenar',
    orders: {
      newest: 'Más recientes primero',
      oldest: 'Más antiguas primero',
      added: 'Últimas añadidas primero',
    },
  },
  filter: {
    label: 'Filtrar por tipo',
    all: 'Todo',
    remove: 'Quitar el filtro: {{name}}',
  },
  grouping: {
    title: 'Agrupar por',
    dimensions: {
      year: 'Año',
      month: 'Mes',
      species: 'Especie',
      type: 'Tipo',
    },
    all: 'Todo',
  },
  empty: {
    title: 'Aún no hay observaciones',
    message:
      'Las tortugas, los rastros y los nidos que registres aparecen aquí, incluso sin señal.',
  },
  hidden: {
    title: 'Tus observaciones están ocultas',
    message:
      'Están a salvo en este teléfono. Inicia sesión para volver a verlas.',
  },
  noMatch: {
    title: 'Ninguna observación coincide',
    message:
      'Prueba con una especie, un mes, una marca, un código de estaca o una palabra de tus notas.',
    action: 'Mostrar todas',
  },
  tagHistory: {
    title_one: 'Tortuga ya vista {{count}} vez',
    title_other: 'Tortuga ya vista {{count}} veces',
    growth: 'Su caparazón ha crecido {{change}} cm desde el {{date}}.',
    growthWithRate:
      'Su caparazón ha crecido {{change}} cm desde el {{date}}, unos {{rate}} cm al año.',
    noGrowth: 'No se ha medido crecimiento desde el {{date}}.',
  },
  totals: {
    sightingCount_one: 'tortuga vista',
    sightingCount_other: 'tortugas vistas',
    trackCount_one: 'rastro',
    trackCount_other: 'rastros',
    nestCount_one: 'nido',
    nestCount_other: 'nidos',
    hatchlingCount_one: 'cría al mar',
    hatchlingCount_other: 'crías al mar',
  },
};
