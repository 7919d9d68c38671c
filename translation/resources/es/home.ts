import type {home as english} from '../en/home';

export const home: typeof english = {
  title: '¿Has visto una tortuga?',
  subtitle:
    'Cada tortuga, rastro y nido que registras ayuda a protegerlas. Incluso sin señal.',
  observationCount_zero: 'Tu cuaderno empieza aquí',
  observationCount_one: '{{formattedCount}} observación en tu cuaderno',
  observationCount_other: '{{formattedCount}} observaciones en tu cuaderno',
  speciesSubtitle: 'Aprende a distinguir las siete tortugas marinas',
  guestPrompt:
    'Puedes empezar sin cuenta. Inicia sesión para enviar tus observaciones al proyecto de conservación.',
  expiredPrompt:
    'Se cerró tu sesión. Inicia sesión como {{email}} para ver y enviar tus observaciones: no se ha perdido ninguna.',
  unreadable_one:
    'No se puede leer {{count}} observación de este teléfono. Se conserva intacta: actualiza la aplicación y no la desinstales.',
  unreadable_other:
    'No se pueden leer {{count}} observaciones de este teléfono. Se conservan intactas: actualiza la aplicación y no la desinstales.',
};
