import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  language: 'Idioma',
  homeRegion: {
    title: 'Región habitual',
    none: 'Ninguna región',
    hint: 'Las especies más comunes allí aparecen primero.',
  },
  sections: {
    account: 'Cuenta',
    app: 'Aplicación',
  },
  roles: {
    citizen: 'Perfil ciudadano',
    scientist_pending: 'Perfil ciudadano',
    scientist: 'Perfil científico validado',
    admin: 'Administración del proyecto',
  },
  scientistRequest: {
    ask: 'Solicitar acceso científico',
    hint: 'Para registrar excavaciones de nidos',
    pending: 'Solicitud de acceso científico pendiente',
    rejected: 'Tu última solicitud fue rechazada. Puedes enviar otra.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message_zero:
      'Tus observaciones se quedan en este teléfono, ocultas hasta que vuelvas a iniciar sesión.',
    message_one:
      'Falta enviar {{count}} observación. Se queda oculta en este teléfono y se enviará cuando vuelvas a iniciar sesión.',
    message_other:
      'Falta enviar {{count}} observaciones. Se quedan ocultas en este teléfono y se enviarán cuando vuelvas a iniciar sesión.',
  },
  deleteAccount: {
    action: 'Eliminar la cuenta y los datos',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tu cuenta, tus observaciones y tus fotos se borrarán del servidor y de este teléfono. No se puede deshacer.',
    confirm: 'Eliminar todo',
    done: 'Se eliminaron tu cuenta y tus datos.',
  },
  eraseHidden: {
    action: 'Borrar las observaciones de cuentas sin sesión',
    count_one: '{{count}} observación oculta en este teléfono',
    count_other: '{{count}} observaciones ocultas en este teléfono',
    title: '¿Borrarlas de este teléfono?',
    message_zero:
      'Todas se enviaron y volverán al iniciar sesión, pero sin su marcador en el mapa.',
    message_one:
      '{{count}} no se ha enviado y se perderá para siempre. Las demás volverán al iniciar sesión, pero sin su marcador en el mapa.',
    message_other:
      '{{count}} no se han enviado y se perderán para siempre. Las demás volverán al iniciar sesión, pero sin su marcador en el mapa.',
    confirm: 'Borrar',
  },
  privacy: {
    title: 'Privacidad',
    topics: {
      position: {
        title: 'Las ubicaciones exactas se cifran',
        text: 'Tu teléfono cifra cada ubicación antes de enviarla. Solo quien guarda la clave del proyecto puede leerla; el servidor ve una zona de unos 100 km. Tu teléfono conserva su propia copia para tu mapa, así que mantenlo bloqueado.',
      },
      content: {
        title: 'Las fotos y las notas no son secretas',
        text: 'Las fotos pierden sus datos GPS antes de enviarse. El equipo del proyecto puede ver fotos y notas, así que evita referencias e indicaciones para llegar a un nido.',
      },
      identity: {
        title: 'Los datos no te identifican',
        text: 'Las observaciones se guardan y comparten sin tu correo. Aun así, el servidor puede encontrar las tuyas, para que puedas editarlas, eliminarlas y recuperarlas en otro teléfono.',
      },
      control: {
        title: 'Sin publicidad ni rastreo',
        text: 'La aplicación solo se comunica con el servidor del proyecto, salvo que pidas el mapa detallado. Puedes eliminar tu cuenta y sus datos en Ajustes; las copias de seguridad y los datos ya compartidos conservan su copia.',
      },
    },
  },
  about: {
    title: 'Acerca de Honulog',
    version: 'Versión {{version}}',
    description:
      'Honu significa tortuga en tahitiano. Honulog es software libre con licencia MIT.',
    fingerprint: 'Huella de la clave de ubicaciones',
    credits: {
      font: {
        title: 'Tipografía',
        text: 'Source Sans 3, de Adobe, con licencia SIL Open Font 1.1.',
      },
      icons: {
        title: 'Iconos',
        text: 'Lucide, de sus colaboradores, con licencia ISC.',
      },
      map: {
        title: 'Líneas de costa',
        text: '© colaboradores de OpenStreetMap, con licencia Open Database (openstreetmap.org/copyright).',
      },
      species: {
        title: 'Estado de conservación',
        text: 'Lista Roja de Especies Amenazadas de la UICN.',
      },
      translations: {
        title: 'Traducciones y orden regional',
        text: 'Redactados por un modelo de IA. Ningún hablante nativo ni especialista los ha comprobado.',
      },
    },
  },
};
