import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  action: 'Sincronizar',
  actionWithCount: 'Sincronizar, {{count}} por enviar',
  now: 'Sincronizar ahora',
  pending_one: '{{count}} observación por enviar',
  pending_other: '{{count}} observaciones por enviar',
  lastSynced: 'Última sincronización: {{time}}',
  running: {
    title: 'Sincronizando',
    step: 'Paso {{stepNumber}} de {{stepCount}}',
    count: '{{completedCount}} de {{totalCount}}',
    leave: 'Seguir usando la aplicación',
  },
  steps: {
    account: 'Comprobando tu cuenta',
    records: 'Enviando observaciones',
    download: 'Recibiendo cambios',
    photos: 'Enviando fotos',
  },
  complete: {
    title: 'Todo está sincronizado',
    message: 'Tus observaciones están a salvo en el proyecto.',
  },
  offline: {
    title: 'Sin conexión',
    message:
      'Tus observaciones están a salvo en este teléfono. Se envían en cuanto la aplicación esté abierta con señal.',
  },
  guest: {
    title: 'Inicia sesión para sincronizar',
    message:
      'Sin una cuenta, tus observaciones se quedan en este teléfono como borradores.',
  },
  failed: {
    title: 'La sincronización no terminó',
    refused:
      'Algunas observaciones necesitan tu atención. Abre las marcadas con «Error» para ver por qué.',
  },
};
