import type {form as english} from '../en/form';

export const form: typeof english = {
  typeTitle: 'Qu’avez-vous vu ?',
  typeDescriptions: {
    live: 'En mer ou à terre',
    track: 'Marques sur le sable',
    nest: 'Un lieu de ponte',
    excavation: 'Comptage des œufs',
    emergence: 'Sortie des nouveau-nés',
    predator: 'Menace pour un nid',
  },
  fromPhoto: 'd’après la photo',
  required: 'Obligatoire',
  increase: '{{label}} : ajouter un',
  decrease: '{{label}} : retirer un',
  discard: 'Abandonner',
  restored: 'Voici votre saisie. Elle n’est pas encore enregistrée.',
  saveAsNew: 'Enregistrer comme nouvelle observation',
  saved: {
    online: 'Observation enregistrée',
    offline: 'Observation enregistrée. Elle partira au retour du réseau.',
    guest:
      'Observation enregistrée sur ce téléphone. Connectez-vous pour l’envoyer.',
  },
  photos: {
    sources: {camera: 'Caméra', library: 'Galerie'},
    importing: 'Ajout d’une photo',
    removeLabel: 'Retirer la photo {{number}}',
    removeTitle: 'Retirer cette photo ?',
    remove: 'Retirer',
    noLocation_one: 'Cette photo n’a pas de position.',
    noLocation_other: 'Ces photos n’ont pas de position.',
    unreadable_one:
      'Une photo illisible n’a pas été ajoutée. Elle est peut-être endommagée ou stockée uniquement dans le cloud.',
    unreadable_other:
      '{{count}} photos illisibles n’ont pas été ajoutées. Elles sont peut-être endommagées ou stockées uniquement dans le cloud.',
    storage_failed_one:
      'Une photo n’a pas pu être stockée. Libérez de l’espace, puis ajoutez-la de nouveau.',
    storage_failed_other:
      '{{count}} photos n’ont pas pu être stockées. Libérez de l’espace, puis ajoutez-les de nouveau.',
    over_limit_one:
      'Une photo n’a pas été ajoutée : une observation en contient {{max}} au plus.',
    over_limit_other:
      '{{count}} photos n’ont pas été ajoutées : une observation en contient {{max}} au plus.',
    permission_denied: {
      camera:
        'Honulog n’a pas accès à l’appareil photo. Autorisez-le dans les réglages du téléphone, ou enregistrez sans photo.',
      library:
        'Honulog n’a pas accès à vos photos. Autorisez-le dans les réglages du téléphone, ou enregistrez sans photo.',
    },
    unavailable: {
      camera:
        'L’appareil photo n’a pas pu s’ouvrir. Réessayez, ou choisissez une photo dans la galerie.',
      library:
        'La photo n’a pas pu s’ouvrir. Si elle est uniquement dans le cloud, ajoutez-la au retour du réseau.',
    },
  },
  date: {
    parts: {date: 'Date', time: 'Heure'},
    unknown: 'Date inconnue',
    other: 'Autre jour',
    reject: 'Ignorer',
    old: {
      title: 'Cette photo a plus d’un an',
      message:
        'Elle est datée du {{date}}. Est-ce bien la date de l’observation ?',
      accept: 'Utiliser cette date',
    },
    future: {
      title: 'La date de cette photo est dans le futur',
      message:
        'Elle est datée du {{date}}. L’horloge de l’appareil photo ou du téléphone est peut-être déréglée.',
      accept: 'Corriger la date',
    },
  },
  location: {
    privacy: 'Confidentielle',
    accuracy: '{{source}} · à {{distance}} près',
    inputLabel: 'Latitude et longitude',
    placeholder: 'ex. 17,5388 S 149,8295 O',
    fixPending:
      'Le GPS n’a pas encore de position. Patientez, choisissez sur la carte ou saisissez des coordonnées.',
    lateFix:
      'C’est votre position actuelle, mais l’observation est plus ancienne. Si elle a eu lieu ailleurs, placez-la sur la carte.',
    actions: {gps: 'GPS', map: 'Carte', text: 'Saisir'},
    actionLabels: {
      gps: 'Utiliser ma position GPS',
      map: 'Choisir sur la carte',
      text: 'Saisir des coordonnées',
    },
    sources: {
      gps: 'GPS',
      photo: 'GPS de la photo',
      map: 'Repère sur la carte',
      typed: 'Coordonnées saisies',
      nest: 'Position du nid',
      track: 'Position de la trace',
      saved: 'Position enregistrée',
    },
    missing: {
      searching: {
        title: 'Recherche de votre position…',
        hint: 'Le GPS fonctionne sans réseau.',
      },
      encrypted: {
        title: 'Saisie sur un autre téléphone',
        hint: 'Sa position chiffrée est conservée, sauf si vous en indiquez une autre.',
      },
      typing: {
        title: 'Pas encore de position',
        hint: 'Saisissez la latitude, puis la longitude.',
      },
      none: {
        title: 'Pas encore de position',
        hint: 'Utilisez le GPS, la carte ou le clavier.',
      },
    },
  },
  nest: {
    nearby: 'À {{distance}}. Est-ce ce nid ?',
    link: 'Lier',
    dismiss: 'Ce n’est pas ce nid',
    linked: 'Observation liée au',
    unlink: 'Retirer le lien avec ce nid',
  },
  logNest: {
    title: 'Trace enregistrée. Noter aussi le nid ?',
    message:
      'L’espèce, la position et la date de ponte sont préremplies, et l’accueil indiquera quand l’éclosion est attendue.',
    accept: 'Noter le nid',
    decline: 'Pas maintenant',
  },
  countConflict: {
    title: 'Plus de nouveau-nés que de coquilles écloses',
    message:
      'Vérifiez ces trois nombres. Vous pouvez les enregistrer tels quels, mais le succès d’émergence ne sera pas calculé.',
  },
  advice: {
    stranded: {
      title: 'Cette tortue a besoin d’aide',
      do: 'Appelez tout de suite le centre de soins ou le réseau d’échouage local. Restez à proximité, faites-lui de l’ombre, éloignez les curieux et les chiens.',
      doNot:
        'Ne la remettez pas à l’eau, ne la retournez pas et ne la nourrissez pas.',
    },
    dead: {
      title: 'Signalez cette tortue',
      do: 'Prévenez le réseau d’échouage local. Photographiez la carapace, la tête et les bagues. Une tortue épuisée ou en hypothermie peut sembler morte.',
      doNot:
        'Ne la touchez pas, ne la déplacez pas, ne l’enterrez pas et ne prélevez rien.',
    },
    injured: {
      title: 'Si la tortue est en difficulté',
      do: 'Appelez le centre de soins ou le réseau d’échouage local. Photographiez la blessure à distance.',
      doNot:
        'Ne la poursuivez pas, ne la soulevez pas et ne tirez jamais sur un fil ou un hameçon.',
    },
  },
  leave: {
    title: 'Quitter sans enregistrer ?',
    message:
      'Vous pourrez terminer plus tard depuis l’accueil. Rien n’est envoyé avant l’enregistrement.',
    stay: 'Continuer la saisie',
    keep: 'Terminer plus tard',
  },
  unfinished: {
    title: 'Observation à terminer',
    resume: 'Reprendre',
    discardTitle: 'Abandonner votre saisie ?',
    discardMessage:
      'Tout ce qui n’est pas enregistré sera perdu, photos comprises.',
  },
  unavailable: {
    title: 'Impossible d’ouvrir ce formulaire',
    missing: 'L’observation n’est plus sur ce téléphone.',
    unreadable:
      'Cette version ne peut pas lire votre saisie. Mettez l’application à jour, ou abandonnez la saisie depuis l’accueil.',
    forbidden:
      'Seuls les scientifiques validés peuvent saisir ou modifier une excavation.',
  },
  fixes: {
    useValue: 'Utiliser {{value}}',
    moveCoordinates: 'Utiliser comme position',
    removeCoordinates: 'Retirer du texte',
    coordinatesMoved: 'Nouvelle position : {{coordinates}}',
  },
  errors: {
    choice_required: 'Choisissez une réponse.',
    number_required: 'Saisissez un nombre, ou 0 s’il n’y en a pas.',
    location_required:
      'Il faut une position. Utilisez le GPS, choisissez sur la carte ou saisissez des coordonnées.',
    out_of_range:
      '{{label}} : la valeur doit être comprise entre {{min}} et {{max}}.',
    not_a_number: 'Ce n’est pas un nombre. N’utilisez que des chiffres.',
    not_an_integer: 'Saisissez un nombre entier.',
    multiple_numbers: 'Saisissez un seul nombre : votre meilleure estimation.',
    ambiguous_separator:
      'Le séparateur peut indiquer des décimales ou des milliers.',
    other_unit: 'Saisissez cette valeur en {{unit}}.',
    too_long: 'Ce texte est trop long. Limitez-le à {{max}} caractères.',
    too_many_photos:
      'Une observation contient {{max}} photos au plus. Retirez les autres.',
    future_date:
      'Cette date est dans le futur. Choisissez une date ou une heure antérieure, ou vérifiez l’horloge du téléphone.',
    unconfirmed_date: 'Répondez d’abord à la question sur la date de la photo.',
    after_observation:
      'Cette date ne peut pas être postérieure à l’observation.',
    coordinates_in_text:
      'Ce texte contient des coordonnées. Il n’est pas chiffré et pourrait y conduire des braconniers.',
  },
  coordinateErrors: {
    unrecognized:
      'Ce ne sont pas des coordonnées. Exemple : 17,5388 S 149,8295 O',
    incomplete:
      'Il manque une valeur. Saisissez la latitude, puis la longitude.',
    ambiguous:
      'Plusieurs lectures sont possibles. Ajoutez N ou S après la latitude, et E ou O après la longitude.',
    swapped: 'La latitude et la longitude semblent inversées.',
    packed_degrees: 'Les degrés et les minutes semblent collés.',
    out_of_range:
      'La latitude doit être comprise entre −90 et 90, et la longitude entre −180 et 180.',
    invalid_minutes:
      'Les minutes et les secondes doivent être inférieures à 60.',
    conflicting_hemispheres:
      'Les directions se contredisent. Indiquez N ou S, puis E ou O, sans signe moins.',
    unsupported_grid:
      'Les formats UTM, MGRS et Plus Code ne sont pas acceptés. Saisissez la latitude et la longitude.',
    link_without_position:
      'Ce lien ne contient pas de position exacte. Ouvrez-le, puis copiez les coordonnées.',
    zero_position:
      'Un GPS affiche 0, 0 quand il n’a pas de position. Saisissez les vraies coordonnées.',
  },
};
