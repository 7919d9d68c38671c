import type {species as english} from '../en/species';

export const species: typeof english = {
  names: {
    Cm: 'Tortue verte',
    Cc: 'Tortue caouanne',
    Ei: 'Tortue imbriquée',
    Lo: 'Tortue olivâtre',
    Lk: 'Tortue de Kemp',
    Dc: 'Tortue luth',
    Nd: 'Tortue à dos plat',
    unknown: 'Inconnue',
  },
  regions: {
    french_polynesia: 'Polynésie française',
    hawaii: 'Hawaï',
    southeast_us: 'Floride et sud-est des États-Unis',
    yucatan: 'Yucatán',
    gulf_of_mexico: 'Golfe du Mexique',
    east_pacific_tropical: 'Pacifique tropical oriental',
    caribbean: 'Caraïbes et Bahamas',
    california_baja: 'Californie et Basse-Californie',
    southeast_pacific: 'Pérou et Chili',
    southwest_atlantic: 'Guyanes, Brésil et Uruguay',
    northwest_atlantic: 'Nord-est des États-Unis et Canada',
    mediterranean: 'Méditerranée',
    northeast_atlantic: 'Atlantique nord-est et Macaronésie',
    west_africa: 'Afrique de l’Ouest et centrale',
    northwest_indian: 'Mer Rouge et Arabie',
    southwest_indian: 'Sud-ouest de l’océan Indien et Maldives',
    south_asia: 'Inde, Sri Lanka et golfe du Bengale',
    north_australia: 'Nord de l’Australie',
    west_east_australia: 'Ouest et est de l’Australie',
    west_pacific: 'Asie du Sud-Est et Pacifique ouest',
  },
  list: {
    regionalOrder: '{{region}} : les plus communes d’abord',
    alphabeticalOrder:
      'Par ordre alphabétique. Choisissez une région habituelle dans les réglages pour voir les plus communes d’abord.',
    unranked: 'Inhabituelle dans cette région',
  },
  statuses: {
    LC: 'Préoccupation mineure',
    NT: 'Quasi menacée',
    VU: 'Vulnérable',
    EN: 'En danger',
    CR: 'En danger critique',
    DD: 'Données insuffisantes',
  },
  regionalStatus: '{{status}} dans certaines régions',
  trends: {
    increasing: 'En hausse',
    stable: 'Stable',
    decreasing: 'En déclin',
    unknown: 'Inconnue',
  },
  labels: {
    identification: 'Comment la reconnaître',
    comparison: 'Confusions possibles',
    conservation: 'Conservation',
    status: 'Monde (UICN {{year}})',
    trend: 'Tendance de la population',
    habitats: 'Habitats',
    diet: 'Alimentation',
    measurements: 'Taille et ponte',
    adultLength: 'Carapace de l’adulte',
    clutchSize: 'Œufs par nid',
  },
  approximateValue: 'environ {{value}}',
  eitherGait: 'Symétrique ou asymétrique',
  measurementsNote:
    'Valeurs habituelles. Les jeunes sont plus petites et leurs couleurs varient.',
  profiles: {
    Cm: {
      summary: 'Petite tête arrondie, carapace ovale et lisse',
      habitats:
        'Herbiers marins, récifs et lagons. Les jeunes passent leurs premières années en haute mer.',
      diet: 'Les adultes broutent herbes marines et algues. Les jeunes mangent aussi de petits animaux.',
      statusNote:
        'Le rétablissement est inégal. La population du Pacifique sud central, dont celle de Polynésie française, est en danger.',
      comparison:
        'La tortue imbriquée fréquente les mêmes récifs, mais a un bec pointu, quatre écailles entre les yeux et une carapace dentelée.',
      marks: {
        head: 'Petite tête arrondie, avec une paire de longues écailles entre les yeux',
        flippers: 'Une griffe à chaque nageoire avant',
        back: 'Quatre grandes plaques de chaque côté, qui ne se chevauchent pas',
        outline:
          'Carapace ovale à bord lisse, olive à brune, souvent striée de rayons',
      },
    },
    Cc: {
      summary: 'Très grosse tête, carapace brun-roux',
      habitats:
        'Baies et plateaux continentaux des mers tempérées et subtropicales.',
      diet: 'Mollusques à coquille dure et crustacés, qu’elle broie entre ses mâchoires.',
      statusNote:
        'Ce statut vaut pour l’espèce entière. Une population locale peut se porter mieux ou bien plus mal.',
      comparison:
        'La tortue de Kemp a aussi cinq plaques de chaque côté, mais elle est plus petite, grise et presque ronde.',
      marks: {
        head: 'Très grosse tête, avec deux paires d’écailles entre les yeux',
        flippers: 'Deux griffes à chaque nageoire avant',
        back: 'Cinq plaques de chaque côté, dont la première est petite',
        outline:
          'Carapace brun-roux, plus longue que large, rétrécie vers l’arrière',
      },
    },
    Ei: {
      summary: 'Bec étroit, carapace ambrée et dentelée',
      habitats: 'Récifs coralliens de toutes les mers tropicales.',
      diet: 'Surtout des éponges, qu’elle déloge des fissures du récif.',
      statusNote:
        'Longtemps chassée pour son écaille, elle court un risque extrêmement élevé d’extinction à l’état sauvage.',
      comparison:
        'Une jeune tortue verte peut être aussi colorée, mais sa tête est arrondie, avec seulement deux écailles entre les yeux.',
      marks: {
        head: 'Bec étroit et pointu, et deux paires d’écailles entre les yeux',
        flippers: 'Deux griffes à chaque nageoire avant',
        back: 'Quatre plaques de chaque côté, qui se chevauchent comme des tuiles',
        outline:
          'Carapace ambre et brun foncé, au bord arrière en dents de scie',
      },
    },
    Lo: {
      summary: 'Petite, à carapace ronde vert olive',
      habitats:
        'La haute mer tropicale, mais aussi les baies et les estuaires.',
      diet: 'Crabes, crevettes, mollusques, tuniciers et poissons.',
      statusNote:
        'Elle pond en masse sur quelques plages : la perte d’une seule pèse sur toute l’espèce.',
      comparison:
        'La tortue de Kemp est plus grise, a cinq plaques de chaque côté et vit dans le golfe du Mexique et l’Atlantique nord.',
      marks: {
        head: 'Tête triangulaire, avec deux paires d’écailles entre les yeux',
        flippers: 'Une ou deux griffes à chaque nageoire avant',
        back: 'Cinq à neuf plaques étroites de chaque côté, en général six ou plus',
        outline: 'Carapace vert olive, presque aussi large que longue',
      },
    },
    Lk: {
      summary: 'Petite, à carapace ronde et grise',
      habitats:
        'Petits fonds de sable et de vase, dans le golfe du Mexique et sur la côte atlantique des États-Unis.',
      diet: 'Surtout des crabes, ainsi que des mollusques et des crevettes.',
      statusNote:
        'Presque tous ses nids se trouvent sur une même côte, dans l’ouest du golfe du Mexique.',
      comparison:
        'La tortue olivâtre a en général six plaques ou plus de chaque côté. Une jeune caouanne est brun-roux et plus allongée.',
      marks: {
        head: 'Tête triangulaire au bec crochu, avec deux paires d’écailles entre les yeux',
        flippers: 'Nageoires avant courtes et pâles, à une griffe visible',
        back: 'Cinq plaques de chaque côté',
        outline: 'Carapace grise, presque circulaire, à large bordure',
      },
    },
    Dc: {
      summary: 'Immense, au dos de cuir sombre et caréné',
      habitats: 'La haute mer, des tropiques aux eaux subpolaires.',
      diet: 'Méduses, salpes et autres animaux mous qui dérivent.',
      statusNote:
        'Elle est en danger critique dans le Pacifique est et ouest, et en danger dans l’Atlantique nord-ouest.',
      comparison:
        'Aucune. Toutes les autres tortues marines ont une carapace dure faite de plaques.',
      marks: {
        head: 'Tête sans écailles, avec une tache rose sur le dessus',
        flippers: 'Très longues nageoires avant, sans griffes',
        back: 'Sept crêtes le long d’un dos de cuir, sans plaques',
        outline: 'Corps bleu-noir tacheté de clair, terminé en pointe',
      },
    },
    Nd: {
      summary: 'Carapace plate et pâle, au bord relevé',
      habitats:
        'Eaux peu profondes à fond meuble du plateau continental australien.',
      diet: 'Holothuries, plumes de mer, coraux mous et méduses.',
      statusNote:
        'On la connaît trop mal pour l’évaluer, ce qui ne veut pas dire qu’elle est hors de danger. Elle ne pond qu’en Australie.',
      comparison:
        'La tortue verte a autant de plaques, mais sa carapace est bombée et striée, sans bord relevé.',
      marks: {
        head: 'Une paire d’écailles entre les yeux',
        flippers:
          'Une griffe et de nombreuses petites écailles à chaque nageoire avant',
        back: 'Quatre plaques fines et cireuses de chaque côté',
        outline: 'Carapace basse, gris olive, au bord relevé',
      },
    },
  },
};
