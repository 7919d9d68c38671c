import type {map as english} from '../en/map';

export const map: typeof english = {
  hemispheres: {N: 'Norte', E: 'Este', S: 'Sur', W: 'Oeste'},
  cardinalLetters: {N: 'N', E: 'E', S: 'S', W: 'O'},
  directions: {
    N: 'hacia el norte',
    NE: 'hacia el noreste',
    E: 'hacia el este',
    SE: 'hacia el sureste',
    S: 'hacia el sur',
    SW: 'hacia el suroeste',
    W: 'hacia el oeste',
    NW: 'hacia el noroeste',
  },
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  myPosition: 'Mi ubicación',
  locating: 'Buscando tu ubicación…',
  scale: 'Escala: {{distance}}',
  coastlineCredit: '© Colaboradores de OpenStreetMap',
  tileCredit: 'Mapa: {{provider}}',
  detailedMap: {
    show: 'Mostrar el mapa detallado',
    hide: 'Volver al mapa privado',
    consentTitle: '¿Cargar el mapa detallado?',
    consentMessage:
      'Esto revela a {{providers}} la zona que miras y, por tanto, más o menos dónde hay un nido. El mapa de costas está guardado en tu teléfono y no revela nada.',
    confirm: 'Cargar el mapa',
    cachedOnly: 'Sin conexión: solo se muestran las zonas que ya has visto.',
    offline:
      'El mapa detallado necesita conexión. En su lugar se muestran las costas.',
  },
  gpsErrors: {
    permission_denied:
      'Honulog no tiene acceso a tu ubicación. Permítelo, con ubicación precisa, en los ajustes del teléfono.',
    unavailable:
      'Tu ubicación no está disponible. Comprueba que la ubicación precisa esté activada.',
    timeout: 'No hay señal GPS. Aléjate de árboles y edificios.',
  },
  picker: {
    title: 'Coloca el marcador',
    hint: 'Arrastra el mapa o toca el lugar.',
    accuracy: 'Precisión aproximada de {{distance}}',
    unknownAccuracy: 'Precisión desconocida',
    zoomRequired: 'Acerca el mapa para colocar el marcador',
    confirm: 'Usar esta ubicación',
  },
  preview: 'Mapa con un marcador cerca de {{coordinates}}',
  observations: {
    count_one: '{{formattedCount}} observación en el mapa',
    count_other: '{{formattedCount}} observaciones en el mapa',
    privacy: 'Ningún otro usuario ve estas ubicaciones.',
    withoutPin_one:
      '{{formattedCount}} observación sin marcador: su ubicación se queda en el teléfono que la registró.',
    withoutPin_other:
      '{{formattedCount}} observaciones sin marcador: su ubicación se queda en el teléfono que las registró.',
    cluster: '{{formattedCount}} observaciones',
    showAll: 'Mostrar todas las observaciones',
    emptyTitle: 'Aún no hay nada en el mapa',
    emptyMessage:
      'Las observaciones registradas en este teléfono aparecen aquí.',
  },
  findNest: {
    title: 'Encontrar este nido',
    dialLabel: 'Dial con el norte arriba',
    dialHint: 'El norte está arriba: el dial no gira con el teléfono.',
    course: 'Caminas {{direction}} (línea de puntos).',
    gpsAccuracy: 'Precisión de tu GPS',
    nestAccuracy: 'Precisión de la ubicación del nido',
    unknownAccuracy: 'Desconocida',
    arrivedTitle: 'Has llegado',
    arrivedMessage:
      'El nido está en un radio de unos {{distance}}. Mira dónde pisas.',
    impreciseTitle: 'Estás en la zona',
    impreciseGps:
      'La señal GPS es demasiado débil para guiarte más cerca. Espera un momento a cielo abierto.',
    impreciseNest:
      'La ubicación de este nido es demasiado aproximada para guiarte más cerca. Usa sus fotos y notas.',
    noPinTitle: 'Sin ubicación en este teléfono',
    noPinMessage:
      'Para proteger el nido, solo el teléfono que lo registró puede mostrar su ubicación. Usa ese teléfono para encontrarlo.',
    missingTitle: 'Este nido ya no está en tu cuaderno',
    missingMessage: 'Puede que se haya eliminado en otro teléfono.',
  },
};
