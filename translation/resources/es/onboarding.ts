import type {onboarding as english} from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Te damos la bienvenida',
  tagline: 'Registra tortugas marinas, rastros y nidos, incluso sin señal.',
  privacyTitle: 'Los nidos se mantienen en secreto',
  privacySummary:
    'Las ubicaciones exactas se cifran en tu teléfono. Nuestro servidor solo ve una zona de unos 100 km, y ningún otro usuario ve dónde estuviste.',
  privacyLink: 'Más sobre la privacidad',
  start: 'Empezar',
  launchFailure: {
    title: 'Honulog no pudo leer sus datos',
    message:
      'No se ha borrado nada. Libera espacio o reinicia el teléfono, y no desinstales la aplicación.',
  },
};
