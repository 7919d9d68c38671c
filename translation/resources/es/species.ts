import type {species as english} from '../en/species';

export const species: typeof english = {
  names: {
    Cm: 'Tortuga verde',
    Cc: 'Tortuga boba',
    Ei: 'Tortuga carey',
    Lo: 'Tortuga golfina',
    Lk: 'Tortuga de Kemp',
    Dc: 'Tortuga laúd',
    Nd: 'Tortuga plana',
    unknown: 'Desconocida',
  },
  regions: {
    french_polynesia: 'Polinesia Francesa',
    hawaii: 'Hawái',
    southeast_us: 'Florida y sureste de EE. UU.',
    yucatan: 'Yucatán',
    gulf_of_mexico: 'Golfo de México',
    east_pacific_tropical: 'Pacífico oriental tropical',
    caribbean: 'Caribe y Bahamas',
    california_baja: 'California y Baja California',
    southeast_pacific: 'Perú y Chile',
    southwest_atlantic: 'Guayanas, Brasil y Uruguay',
    northwest_atlantic: 'Noreste de EE. UU. y Canadá',
    mediterranean: 'Mediterráneo',
    northeast_atlantic: 'Atlántico nororiental y Macaronesia',
    west_africa: 'África occidental y central',
    northwest_indian: 'Mar Rojo y Arabia',
    southwest_indian: 'Índico suroccidental y Maldivas',
    south_asia: 'India, Sri Lanka y golfo de Bengala',
    north_australia: 'Norte de Australia',
    west_east_australia: 'Oeste y este de Australia',
    west_pacific: 'Sudeste asiático y Pacífico occidental',
  },
  list: {
    regionalOrder: '{{region}}: las más comunes primero',
    alphabeticalOrder:
      'En orden alfabético. Elige una región habitual en los ajustes para ver primero las más comunes.',
    unranked: 'Poco habitual en esta región',
  },
  statuses: {
    LC: 'Preocupación menor',
    NT: 'Casi amenazada',
    VU: 'Vulnerable',
    EN: 'En peligro',
    CR: 'En peligro crítico',
    DD: 'Datos insuficientes',
  },
  regionalStatus: '{{status}} en algunas regiones',
  trends: {
    increasing: 'En aumento',
    stable: 'Estable',
    decreasing: 'En descenso',
    unknown: 'Desconocida',
  },
  labels: {
    identification: 'Cómo reconocerla',
    comparison: 'Especies parecidas',
    conservation: 'Conservación',
    status: 'Mundial (UICN {{year}})',
    trend: 'Tendencia de la población',
    habitats: 'Hábitats',
    diet: 'Alimentación',
    measurements: 'Tamaño y anidación',
    adultLength: 'Caparazón del adulto',
    clutchSize: 'Huevos por nido',
  },
  approximateValue: 'unos {{value}}',
  eitherGait: 'Simétrica o asimétrica',
  measurementsNote:
    'Valores habituales. Las jóvenes son más pequeñas y sus colores varían.',
  profiles: {
    Cm: {
      summary: 'Cabeza pequeña y roma, caparazón ovalado y liso',
      habitats:
        'Praderas marinas, arrecifes y lagunas. Las jóvenes pasan sus primeros años en mar abierto.',
      diet: 'Las adultas comen pastos marinos y algas. Las jóvenes también comen animales pequeños.',
      statusNote:
        'La recuperación es desigual. La población del Pacífico sur central, que incluye la Polinesia Francesa, está en peligro.',
      comparison:
        'La carey comparte sus arrecifes, pero tiene pico puntiagudo, cuatro escamas entre los ojos y el borde del caparazón aserrado.',
      marks: {
        head: 'Cabeza pequeña y roma, con un par de escamas largas entre los ojos',
        flippers: 'Una uña en cada aleta delantera',
        back: 'Cuatro placas grandes (escudos) a cada lado, que no se solapan',
        outline:
          'Caparazón ovalado de borde liso, de oliva a pardo, a menudo con vetas radiales',
      },
    },
    Cc: {
      summary: 'Cabeza muy grande, caparazón pardo rojizo',
      habitats:
        'Bahías y plataformas continentales de mares templados y subtropicales.',
      diet: 'Moluscos de concha dura y crustáceos, que tritura con sus mandíbulas.',
      statusNote:
        'Esta categoría es para toda la especie. Una población local puede estar mejor o mucho peor.',
      comparison:
        'La tortuga de Kemp también tiene cinco placas a cada lado, pero es más pequeña, gris y casi redonda.',
      marks: {
        head: 'Cabeza muy grande, con dos pares de escamas entre los ojos',
        flippers: 'Dos uñas en cada aleta delantera',
        back: 'Cinco placas (escudos) a cada lado, la primera pequeña',
        outline:
          'Caparazón pardo rojizo, más largo que ancho, que se estrecha hacia atrás',
      },
    },
    Ei: {
      summary: 'Pico estrecho, caparazón ámbar y aserrado',
      habitats: 'Arrecifes de coral de todos los mares tropicales.',
      diet: 'Sobre todo esponjas, que saca de las grietas del arrecife.',
      statusNote:
        'Cazada durante siglos por su carey, corre un riesgo extremadamente alto de extinción en estado silvestre.',
      comparison:
        'Una tortuga verde joven puede ser igual de vistosa, pero tiene la cabeza roma y solo dos escamas entre los ojos.',
      marks: {
        head: 'Pico estrecho y puntiagudo, y dos pares de escamas entre los ojos',
        flippers: 'Dos uñas en cada aleta delantera',
        back: 'Cuatro placas (escudos) a cada lado, solapadas como tejas',
        outline:
          'Caparazón ámbar y pardo oscuro, con el borde trasero aserrado',
      },
    },
    Lo: {
      summary: 'Pequeña, de caparazón redondo verde oliva',
      habitats: 'El mar abierto tropical, y también bahías y estuarios.',
      diet: 'Cangrejos, camarones, moluscos, tunicados y peces.',
      statusNote:
        'Anida en masa en unas pocas playas, así que perder una sola afecta a toda la especie.',
      comparison:
        'La tortuga de Kemp es más gris, tiene cinco placas a cada lado y vive en el golfo de México y el Atlántico norte.',
      marks: {
        head: 'Cabeza triangular, con dos pares de escamas entre los ojos',
        flippers: 'Una o dos uñas en cada aleta delantera',
        back: 'De cinco a nueve placas (escudos) estrechas a cada lado, casi siempre seis o más',
        outline: 'Caparazón verde oliva, casi tan ancho como largo',
      },
    },
    Lk: {
      summary: 'Pequeña, de caparazón redondo y gris',
      habitats:
        'Aguas someras con fondo de arena y lodo, en el golfo de México y la costa atlántica de Estados Unidos.',
      diet: 'Sobre todo cangrejos, además de moluscos y camarones.',
      statusNote:
        'Casi todos sus nidos están en un solo tramo de costa, en el oeste del golfo de México.',
      comparison:
        'La golfina suele tener seis o más placas a cada lado. Una tortuga boba joven es pardo rojiza y más alargada.',
      marks: {
        head: 'Cabeza triangular de pico ganchudo, con dos pares de escamas entre los ojos',
        flippers: 'Aletas delanteras cortas y pálidas, con una uña visible',
        back: 'Cinco placas (escudos) a cada lado',
        outline: 'Caparazón gris, casi circular, de borde ancho',
      },
    },
    Dc: {
      summary: 'Enorme, de dorso oscuro, coriáceo y con crestas',
      habitats: 'El mar abierto, desde los trópicos hasta aguas subpolares.',
      diet: 'Medusas, salpas y otros animales blandos a la deriva.',
      statusNote:
        'Está en peligro crítico en el Pacífico oriental y occidental, y en peligro en el Atlántico noroccidental.',
      comparison:
        'Ninguna. Todas las demás tortugas marinas tienen un caparazón duro de placas.',
      marks: {
        head: 'Cabeza sin escamas, con una mancha rosada arriba',
        flippers: 'Aletas delanteras muy largas, sin uñas',
        back: 'Siete crestas a lo largo de un dorso coriáceo, sin placas',
        outline: 'Cuerpo negro azulado con motas claras, acabado en punta',
      },
    },
    Nd: {
      summary: 'Caparazón plano y pálido, de borde levantado',
      habitats:
        'Mares someros de fondo blando de la plataforma continental australiana.',
      diet: 'Pepinos de mar, plumas de mar, corales blandos y medusas.',
      statusNote:
        'Se sabe demasiado poco para evaluarla, lo que no significa que esté a salvo. Solo anida en Australia.',
      comparison:
        'La tortuga verde tiene las mismas placas, pero su caparazón es abombado y veteado, sin el borde levantado.',
      marks: {
        head: 'Un par de escamas entre los ojos',
        flippers: 'Una uña y muchas escamas diminutas en cada aleta delantera',
        back: 'Cuatro placas (escudos) finas y cerosas a cada lado',
        outline: 'Caparazón bajo, gris oliva, con el borde levantado',
      },
    },
  },
};
