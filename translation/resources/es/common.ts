import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Honulog',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  yes: 'Sí',
  no: 'No',
  newObservation: 'Nueva observación',
  myObservations: 'Mis observaciones',
  species: 'Especies',
  openSettings: 'Abrir los ajustes del teléfono',
  nightModeOn: 'Activar el modo nocturno',
  nightModeOff: 'Desactivar el modo nocturno',
  noFlashReminder:
    'Sin flash ni luz blanca: ahuyentan a las tortugas que anidan y desorientan a las crías.',
  tabs: {
    Home: 'Inicio',
    Observations: 'Cuaderno',
    Species: 'Especies',
    Settings: 'Ajustes',
  },
  screenFailure: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Tus observaciones están a salvo y se siguen sincronizando.',
  },
};
