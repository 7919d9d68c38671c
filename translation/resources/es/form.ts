import type {form as english} from '../en/form';

export const form: typeof english = {
  typeTitle: '¿Qué has visto?',
  typeDescriptions: {
    live: 'En el mar o en tierra',
    track: 'Huellas en la arena',
    nest: 'Un lugar de puesta',
    excavation: 'Recuento de huevos',
    emergence: 'Crías que emergen',
    predator: 'Amenaza para un nido',
  },
  fromPhoto: 'de la foto',
  required: 'Obligatorio',
  increase: '{{label}}: sumar uno',
  decrease: '{{label}}: restar uno',
  discard: 'Descartar',
  restored: 'Esto es lo que habías anotado. Aún no está guardado.',
  saveAsNew: 'Guardar como nueva observación',
  saved: {
    online: 'Observación guardada',
    offline: 'Observación guardada. Se enviará cuando tengas señal.',
    guest:
      'Observación guardada en este teléfono. Inicia sesión para enviarla.',
  },
  photos: {
    sources: {camera: 'Cámara', library: 'Galería'},
    importing: 'Añadiendo una foto',
    removeLabel: 'Quitar la foto {{number}}',
    removeTitle: '¿Quitar esta foto?',
    remove: 'Quitar',
    noLocation_one: 'Esta foto no tiene ubicación.',
    noLocation_other: 'Estas fotos no tienen ubicación.',
    unreadable_one:
      'Una foto no se pudo leer y no se añadió. Puede estar dañada o guardada solo en la nube.',
    unreadable_other:
      '{{count}} fotos no se pudieron leer y no se añadieron. Pueden estar dañadas o guardadas solo en la nube.',
    storage_failed_one:
      'No se pudo guardar una foto. Libera espacio en el teléfono y añádela de nuevo.',
    storage_failed_other:
      'No se pudieron guardar {{count}} fotos. Libera espacio en el teléfono y añádelas de nuevo.',
    over_limit_one:
      'No se añadió una foto: una observación admite {{max}} como máximo.',
    over_limit_other:
      'No se añadieron {{count}} fotos: una observación admite {{max}} como máximo.',
    permission_denied: {
      camera:
        'Honulog no tiene acceso a la cámara. Permítelo en los ajustes del teléfono o guarda sin foto.',
      library:
        'Honulog no tiene acceso a tus fotos. Permítelo en los ajustes del teléfono o guarda sin foto.',
    },
    unavailable: {
      camera:
        'No se pudo abrir la cámara. Inténtalo de nuevo o elige una foto de la galería.',
      library:
        'No se pudo abrir la foto. Si solo está en la nube, añádela cuando tengas señal.',
    },
  },
  date: {
    parts: {date: 'Fecha', time: 'Hora'},
    unknown: 'No se sabe',
    other: 'Otro día',
    reject: 'Ignorar',
    old: {
      title: 'Esta foto tiene más de un año',
      message: 'Es del {{date}}. ¿Fue entonces la observación?',
      accept: 'Usar esta fecha',
    },
    future: {
      title: 'La fecha de esta foto es futura',
      message:
        'Es del {{date}}. El reloj de la cámara o del teléfono puede estar mal.',
      accept: 'Corregir la fecha',
    },
  },
  location: {
    privacy: 'Confidencial',
    accuracy: '{{source}} · precisión de {{distance}}',
    inputLabel: 'Latitud y longitud',
    placeholder: 'ej. 10,5432 N 83,5021 O',
    fixPending:
      'El GPS aún no tiene ubicación. Espera un momento, elígela en el mapa o escribe las coordenadas.',
    lateFix:
      'Esta es tu ubicación actual, pero la observación es anterior. Si fue en otro lugar, márcalo en el mapa.',
    actions: {gps: 'GPS', map: 'Mapa', text: 'Escribir'},
    actionLabels: {
      gps: 'Usar mi ubicación GPS',
      map: 'Elegir en el mapa',
      text: 'Escribir coordenadas',
    },
    sources: {
      gps: 'GPS',
      photo: 'GPS de la foto',
      map: 'Marcador del mapa',
      typed: 'Coordenadas escritas',
      nest: 'Del nido',
      track: 'Del rastro',
      saved: 'Guardada',
    },
    missing: {
      searching: {
        title: 'Buscando tu ubicación…',
        hint: 'El GPS funciona sin señal.',
      },
      encrypted: {
        title: 'Registrada en otro teléfono',
        hint: 'Su ubicación cifrada se conserva, salvo que indiques otra.',
      },
      typing: {
        title: 'Aún no hay ubicación',
        hint: 'Escribe la latitud y luego la longitud.',
      },
      none: {
        title: 'Aún no hay ubicación',
        hint: 'Usa el GPS o el mapa, o escríbela.',
      },
    },
  },
  nest: {
    nearby: 'A {{distance}}. ¿Es este nido?',
    link: 'Vincular',
    dismiss: 'No es este nido',
    linked: 'Vinculada al',
    unlink: 'Quitar el vínculo con este nido',
  },
  logNest: {
    title: 'Rastro guardado. ¿Registrar su nido?',
    message:
      'La especie, la ubicación y la fecha de puesta se completan solas, y en Inicio verás cuándo se espera la eclosión.',
    accept: 'Registrar el nido',
    decline: 'Ahora no',
  },
  countConflict: {
    title: 'Más crías que cascarones eclosionados',
    message:
      'Revisa estas tres cifras. Puedes guardarlas así, pero no se calculará el éxito de emergencia.',
  },
  advice: {
    stranded: {
      title: 'Esta tortuga necesita ayuda',
      do: 'Llama ya al centro de rescate o a la red de varamientos local. Quédate cerca, dale sombra y aleja a la gente y a los perros.',
      doNot: 'No la devuelvas al mar, no le des la vuelta ni la alimentes.',
    },
    dead: {
      title: 'Avisa de esta tortuga',
      do: 'Informa a la red de varamientos local. Fotografía el caparazón, la cabeza y las marcas. Una tortuga fría o agotada puede parecer muerta.',
      doNot: 'No la toques, muevas ni entierres, y no te lleves ninguna parte.',
    },
    injured: {
      title: 'Si la tortuga está en apuros',
      do: 'Llama al centro de rescate o a la red de varamientos local. Fotografía la lesión a distancia.',
      doNot:
        'No la persigas ni la levantes, y nunca tires de un sedal o un anzuelo.',
    },
  },
  leave: {
    title: '¿Salir sin guardar?',
    message:
      'Puedes terminar más tarde desde Inicio. No se envía nada hasta que guardes.',
    stay: 'Seguir editando',
    keep: 'Terminar más tarde',
  },
  unfinished: {
    title: 'Observación sin terminar',
    resume: 'Continuar',
    discardTitle: '¿Descartar lo que anotaste?',
    discardMessage:
      'Se perderá todo lo que no hayas guardado, también las fotos.',
  },
  unavailable: {
    title: 'No se puede abrir este formulario',
    missing: 'La observación ya no está en este teléfono.',
    unreadable:
      'Esta versión de la aplicación no puede leer lo anotado. Actualízala o descártalo en Inicio.',
    forbidden:
      'Solo el personal científico validado puede registrar o editar excavaciones.',
  },
  fixes: {
    useValue: 'Usar {{value}}',
    moveCoordinates: 'Usar como ubicación',
    removeCoordinates: 'Quitar del texto',
    coordinatesMoved: 'Nueva ubicación: {{coordinates}}',
  },
  errors: {
    choice_required: 'Elige una opción.',
    number_required: 'Escribe un número, o 0 si no hay.',
    location_required:
      'Falta la ubicación. Usa el GPS, elígela en el mapa o escribe las coordenadas.',
    out_of_range: '{{label}}: el valor debe estar entre {{min}} y {{max}}.',
    not_a_number: 'Esto no es un número. Usa solo cifras.',
    not_an_integer: 'Escribe un número entero.',
    multiple_numbers: 'Escribe un solo número: tu mejor estimación.',
    ambiguous_separator: 'El separador puede indicar decimales o miles.',
    other_unit: 'Escribe este valor en {{unit}}.',
    too_long: 'El texto es demasiado largo. Acórtalo a {{max}} caracteres.',
    too_many_photos:
      'Una observación admite {{max}} fotos como máximo. Quita las demás.',
    future_date:
      'Esta fecha es futura. Elige una fecha u hora anterior, o revisa el reloj del teléfono.',
    unconfirmed_date:
      'Responde primero a la pregunta sobre la fecha de la foto.',
    after_observation: 'Esta fecha no puede ser posterior a la observación.',
    coordinates_in_text:
      'Este texto contiene coordenadas. El texto no se cifra y podría guiar a los saqueadores hasta allí.',
  },
  coordinateErrors: {
    unrecognized: 'Esto no son coordenadas. Ejemplo: 10,5432 N 83,5021 O',
    incomplete: 'Falta un valor. Escribe la latitud y luego la longitud.',
    ambiguous:
      'Se puede leer de varias formas. Añade N o S tras la latitud, y E u O tras la longitud.',
    swapped: 'La latitud y la longitud parecen invertidas.',
    packed_degrees: 'Los grados y los minutos parecen estar juntos.',
    out_of_range:
      'La latitud debe estar entre −90 y 90, y la longitud entre −180 y 180.',
    invalid_minutes: 'Los minutos y los segundos deben ser menores que 60.',
    conflicting_hemispheres:
      'Las direcciones se contradicen. Indica N o S y luego E u O, sin signo menos.',
    unsupported_grid:
      'No se admiten UTM, MGRS ni Plus Codes. Escribe la latitud y la longitud.',
    link_without_position:
      'Este enlace no tiene una ubicación exacta. Ábrelo y copia las coordenadas.',
    zero_position:
      'Un GPS muestra 0, 0 cuando no tiene ubicación. Escribe las coordenadas reales.',
  },
};
