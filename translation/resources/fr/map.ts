import type {map as english} from '../en/map';

export const map: typeof english = {
  hemispheres: {N: 'Nord', E: 'Est', S: 'Sud', W: 'Ouest'},
  cardinalLetters: {N: 'N', E: 'E', S: 'S', W: 'O'},
  directions: {
    N: 'vers le nord',
    NE: 'vers le nord-est',
    E: 'vers l’est',
    SE: 'vers le sud-est',
    S: 'vers le sud',
    SW: 'vers le sud-ouest',
    W: 'vers l’ouest',
    NW: 'vers le nord-ouest',
  },
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  myPosition: 'Ma position',
  locating: 'Recherche de votre position…',
  scale: 'Échelle : {{distance}}',
  coastlineCredit: '© Contributeurs OpenStreetMap',
  tileCredit: 'Carte : {{provider}}',
  detailedMap: {
    show: 'Afficher la carte détaillée',
    hide: 'Revenir à la carte privée',
    consentTitle: 'Charger la carte détaillée ?',
    consentMessage:
      'Vous révélez ainsi à {{providers}} la zone que vous regardez, et donc à peu près où se trouve un nid. La carte des côtes est stockée sur votre téléphone et ne révèle rien.',
    confirm: 'Charger la carte',
    cachedOnly:
      'Pas de connexion : seules les zones déjà consultées sont affichées.',
    offline:
      'La carte détaillée nécessite une connexion. Les côtes sont affichées à la place.',
  },
  gpsErrors: {
    permission_denied:
      'Honulog n’a pas accès à votre position. Autorisez la position exacte dans les réglages du téléphone.',
    unavailable:
      'Votre position est indisponible. Vérifiez que la position exacte est activée.',
    timeout: 'Pas de signal GPS. Éloignez-vous des arbres et des bâtiments.',
  },
  picker: {
    title: 'Placer le repère',
    hint: 'Faites glisser la carte ou touchez l’endroit.',
    accuracy: 'Précision d’environ {{distance}}',
    unknownAccuracy: 'Précision inconnue',
    zoomRequired: 'Zoomez pour placer le repère',
    confirm: 'Utiliser cette position',
  },
  preview: 'Carte avec un repère près de {{coordinates}}',
  observations: {
    count_one: '{{formattedCount}} observation sur la carte',
    count_other: '{{formattedCount}} observations sur la carte',
    privacy: 'Aucun autre utilisateur ne voit ces positions.',
    withoutPin_one:
      '{{formattedCount}} observation sans repère : sa position reste sur le téléphone qui l’a notée.',
    withoutPin_other:
      '{{formattedCount}} observations sans repère : leur position reste sur le téléphone qui les a notées.',
    cluster: '{{formattedCount}} observations',
    showAll: 'Afficher toutes les observations',
    emptyTitle: 'Rien sur la carte pour l’instant',
    emptyMessage: 'Les observations notées sur ce téléphone apparaissent ici.',
  },
  findNest: {
    title: 'Retrouver ce nid',
    dialLabel: 'Cadran avec le nord en haut',
    dialHint:
      'Le nord est en haut : le cadran ne tourne pas avec le téléphone.',
    course: 'Vous marchez {{direction}} (pointillés).',
    gpsAccuracy: 'Précision de votre GPS',
    nestAccuracy: 'Précision de la position du nid',
    unknownAccuracy: 'Inconnue',
    arrivedTitle: 'Vous y êtes',
    arrivedMessage:
      'Le nid est dans un rayon d’environ {{distance}}. Regardez où vous marchez.',
    impreciseTitle: 'Vous êtes dans la zone',
    impreciseGps:
      'Le signal GPS est trop faible pour vous guider plus près. Patientez un instant à ciel ouvert.',
    impreciseNest:
      'La position de ce nid est trop approximative pour vous guider plus près. Aidez-vous de ses photos et de ses notes.',
    noPinTitle: 'Aucune position sur ce téléphone',
    noPinMessage:
      'Pour protéger le nid, seul le téléphone qui l’a noté peut afficher sa position. Utilisez-le pour le retrouver.',
    missingTitle: 'Ce nid n’est plus dans votre carnet',
    missingMessage: 'Il a peut-être été supprimé sur un autre téléphone.',
  },
};
