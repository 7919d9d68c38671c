import type {detail as english} from '../en/detail';

export const detail: typeof english = {
  previous: 'Observación anterior',
  next: 'Observación siguiente',
  position: '{{position}} de {{total}}',
  missing: {
    title: 'Esta observación ya no está',
    message: 'Se eliminó o pertenece a una cuenta con la sesión cerrada.',
  },
  deletion: {
    title: '¿Eliminar esta observación?',
    message:
      'Se quitará de este teléfono y del proyecto, con sus fotos. No se puede deshacer.',
    draftMessage:
      'Se quitará de este teléfono, con sus fotos. No se puede deshacer.',
    linked_one: 'La observación vinculada a este nido se conserva.',
    linked_other:
      'Las {{count}} observaciones vinculadas a este nido se conservan.',
    done: 'Observación eliminada',
  },
  sync: {
    draft:
      'Este borrador solo está en tu teléfono. Inicia sesión para enviarlo al proyecto.',
    recordFailed: 'Esta observación no se envió',
    photoFailed: 'La foto {{position}} no se envió',
    automaticRetry:
      'Está a salvo en este teléfono y la aplicación lo reintentará sola.',
    correct: 'Corregir',
    omitPhoto: 'Enviar sin la foto',
    omitPhotoMessage:
      'La foto {{position}} se quitará de esta observación. No se puede deshacer.',
    omitPhotoConfirm: 'Quitar y enviar',
  },
  photos: {
    label: 'Foto {{position}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
  },
  location: {
    title: 'Ubicación aproximada',
    accuracy: 'Precisión',
    privacy:
      'Solo este teléfono muestra el marcador. El proyecto recibe la ubicación cifrada.',
    noPin:
      'No hay marcador porque la ubicación se registró en otro teléfono. Se guarda cifrada y solo la clave del proyecto puede leerla.',
  },
  excavation: {
    clutch: 'Nidada',
    conflict:
      'Hay más crías en el nido ({{hatchlingCount}}) que cascarones eclosionados ({{shellCount}}), así que no se puede calcular el éxito de emergencia. Revisa los recuentos.',
  },
  drawing: {
    emerged: 'Emergieron',
    hatched: 'Eclosionados',
    unhatched: 'Sin eclosionar',
    remaining: 'Aún en el nido',
    toSea: 'Llegaron al mar',
    disoriented: 'Desorientadas',
  },
};
