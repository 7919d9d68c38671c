import type {identification as english} from '../en/identification';

export const identification: typeof english = {
  title: 'Ayúdame a identificar',
  subjects: {
    turtle: 'Una tortuga',
    track: 'Un rastro',
  },
  progress: 'Pregunta {{number}} ({{total}} como máximo)',
  showSpecies: 'Ver especies probables',
  notSure: 'No lo sé',
  restart: 'Reiniciar',
  questions: {
    shell: {
      title: '¿Cómo es su dorso?',
      description:
        'Mantén la distancia y no toques a la tortuga. Ampliar una foto suele bastar.',
    },
    costals: {
      title: '¿Cuántas placas grandes hay en un lado?',
      description:
        'No cuentes la fila central ni las placas pequeñas del borde.',
    },
    prefrontals: {
      title: '¿Cuántas escamas hay entre los ojos?',
      description:
        'Mira la parte superior de la cabeza, justo detrás de las fosas nasales.',
    },
    shape: {
      title: '¿Qué forma se parece más?',
      description:
        'Fíjate más en la forma que en el color, que cambia con la edad, las algas y la luz.',
    },
  },
  traits: {
    hardShell: {
      title: 'Placas duras',
      description: 'Un caparazón en mosaico',
    },
    leatheryShell: {
      title: 'Piel como cuero',
      description: 'Crestas largas, sin placas',
    },
    fourCostals: {
      title: 'Cuatro',
      description: 'Todas grandes',
    },
    fiveCostals: {
      title: 'Cinco',
      description: 'La primera, junto al cuello, es pequeña',
    },
    sixOrMoreCostals: {
      title: 'Seis o más',
      description: 'Estrechas; los dos lados pueden diferir',
    },
    onePrefrontalPair: {
      title: 'Un par',
      description: 'Dos escamas largas',
    },
    twoPrefrontalPairs: {
      title: 'Dos pares',
      description: 'Cuatro escamas cortas, a veces cinco',
    },
    smallHead: {
      title: 'Cabeza pequeña y roma',
      description: 'Caparazón ovalado, liso y abombado',
    },
    largeHead: {
      title: 'Cabeza muy grande',
      description: 'El caparazón se estrecha hacia atrás',
    },
    narrowBeak: {
      title: 'Pico estrecho y puntiagudo',
      description: 'Borde trasero aserrado',
    },
    roundShell: {
      title: 'Caparazón redondo',
      description: 'Casi tan ancho como largo',
    },
    upturnedRim: {
      title: 'Caparazón plano',
      description: 'El borde se levanta a los lados',
    },
  },
  results: {
    exact: {
      title: 'Especies probables',
      description: 'Compara con lo que viste y toca una especie.',
    },
    nearest: {
      title: 'Especies más parecidas',
      description:
        'Ninguna especie encaja con todas las respuestas. Revísalas o toca la más parecida.',
    },
    undetermined: {
      title: 'Podría ser cualquiera',
      description:
        'Si tienes dudas, registra la especie como desconocida y añade una foto.',
    },
  },
};
