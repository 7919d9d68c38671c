import type {onboarding as english} from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Te damos la bienvenida',
  tagline: 'Registra tortugas marinas, rastros y nidos, incluso sin señal.',
  privacyTitle: 'Los nidos quedan en secreto',
  privacySummary:
    'Las posiciones exactas se cifran en tu teléfono. Nuestro servidor solo ve una zona de unos 100 km, y ningún otro usuario ve dónde estuviste.',
  privacyLink: 'Más sobre la privacidad',
  start: 'Empezar',
  launchFailure: {
    title: 'Honulog no pudo abrir su almacenamiento',
    message:
      'No se ha borrado nada. Libera espacio o reinicia el teléfono, y no desinstales la aplicación.',
  },
};
