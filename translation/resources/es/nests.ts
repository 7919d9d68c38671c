import type {nests as english} from '../en/nests';

export const nests: typeof english = {
  nameWithMarker: 'Nido {{markerCode}}',
  nameWithDate: 'Nido del {{date}}',
  attentionTitle: 'Nidos por vigilar',
  stages: {
    incubating: 'En incubación',
    due: 'Por eclosionar',
    overdue: 'Con retraso',
    emerged: 'Eclosionado',
    ready_to_excavate: 'Listo para excavar',
    finished: 'Excavado',
    lost: 'Perdido',
  },
  schedule: {
    window: 'Eclosión prevista del {{startDate}} al {{endDate}}',
    openWindow:
      'Fecha de puesta desconocida: puede eclosionar hasta el {{endDate}}',
    closedWindow: 'Debía eclosionar a más tardar el {{endDate}}',
    emerged: 'Primeras crías el {{date}}',
  },
  advice: {
    wait: 'No excavar antes del {{date}}.',
    scientistOnly: 'Deja la excavación al personal científico validado.',
    lost: 'Se llevaron los huevos, así que no se espera eclosión.',
  },
  day: 'Día {{dayNumber}}',
  find: 'Encontrar este nido',
  timeline: 'Cronología',
  laid: 'Puesta',
  logged: 'Nido registrado',
  followUp: {
    emergence: 'Registrar un nacimiento',
    predator: 'Registrar un depredador',
    excavation: 'Registrar la excavación',
  },
  nestedTrack: {
    message:
      'Esta tortuga anidó. Registra el nido para seguirlo hasta la eclosión.',
    action: 'Registrar el nido',
  },
  showMore: 'Ver más nidos ({{remainingCount}})',
  linked: 'Vinculado a esta observación',
};
