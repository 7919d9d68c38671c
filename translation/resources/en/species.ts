import {ENGLISH_SPECIES_NAMES} from '../../../models/species-codes';

export const species = {
  names: {
    ...ENGLISH_SPECIES_NAMES,
    unknown: 'Unknown',
  },
  regions: {
    french_polynesia: 'French Polynesia',
    hawaii: 'Hawaii',
    southeast_us: 'Florida and the south-eastern US',
    yucatan: 'Yucatán',
    gulf_of_mexico: 'Gulf of Mexico',
    east_pacific_tropical: 'Tropical eastern Pacific',
    caribbean: 'Caribbean and Bahamas',
    california_baja: 'California and Baja California',
    southeast_pacific: 'Peru and Chile',
    southwest_atlantic: 'Guianas, Brazil and Uruguay',
    northwest_atlantic: 'North-eastern US and Canada',
    mediterranean: 'Mediterranean',
    northeast_atlantic: 'North-east Atlantic and Macaronesia',
    west_africa: 'West and Central Africa',
    northwest_indian: 'Red Sea and Arabia',
    southwest_indian: 'South-west Indian Ocean and Maldives',
    south_asia: 'India, Sri Lanka and Bay of Bengal',
    north_australia: 'Northern Australia',
    west_east_australia: 'Western and eastern Australia',
    west_pacific: 'South-east Asia and western Pacific',
  },
  list: {
    regionalOrder: '{{region}}: most common first',
    alphabeticalOrder:
      'In alphabetical order. Choose a home region in Settings to see the most common first.',
    unranked: 'Not usually found in this region',
  },
  statuses: {
    LC: 'Least Concern',
    NT: 'Near Threatened',
    VU: 'Vulnerable',
    EN: 'Endangered',
    CR: 'Critically Endangered',
    DD: 'Data Deficient',
  },
  regionalStatus: '{{status}} in some regions',
  trends: {
    increasing: 'Increasing',
    stable: 'Stable',
    decreasing: 'Decreasing',
    unknown: 'Unknown',
  },
  labels: {
    identification: 'How to recognise it',
    comparison: 'Look-alikes',
    conservation: 'Conservation',
    status: 'Worldwide (IUCN {{year}})',
    trend: 'Population trend',
    habitats: 'Habitats',
    diet: 'Diet',
    measurements: 'Size and nesting',
    adultLength: 'Adult shell length',
    clutchSize: 'Eggs per nest',
  },
  approximateValue: 'about {{value}}',
  eitherGait: 'Symmetric or asymmetric',
  measurementsNote:
    'Typical figures. Young turtles are smaller, and their colours vary.',
  profiles: {
    Cm: {
      summary: 'Small blunt head, smooth oval shell',
      habitats:
        'Seagrass beds, reefs and lagoons. The young spend their first years in the open ocean.',
      diet: 'Adults graze on seagrass and algae. The young also eat small animals.',
      statusNote:
        'The recovery is uneven. The Central South Pacific population, which includes French Polynesia, is Endangered.',
      comparison:
        'The hawksbill shares its reefs, but has a pointed beak, four scales between the eyes and a jagged shell edge.',
      marks: {
        head: 'Small, blunt head with one pair of long scales between the eyes',
        flippers: 'One claw on each front flipper',
        back: 'Four large plates (scutes) on each side, which do not overlap',
        outline:
          'Smooth-edged oval shell, olive to brown, often with sunburst streaks',
      },
    },
    Cc: {
      summary: 'Very large head, red-brown shell',
      habitats:
        'Bays and continental shelves in temperate and subtropical seas.',
      diet: 'Hard-shelled molluscs and crustaceans, which it crushes with its jaws.',
      statusNote:
        'This rating is for the species as a whole. A local population may be doing better or much worse.',
      comparison:
        'Kemp’s ridley also has five plates on each side, but is smaller, grey and almost round.',
      marks: {
        head: 'Very large head with two pairs of scales between the eyes',
        flippers: 'Two claws on each front flipper',
        back: 'Five plates (scutes) on each side, the first one small',
        outline:
          'Red-brown shell, longer than it is wide, narrowing to the rear',
      },
    },
    Ei: {
      summary: 'Narrow beak, jagged amber shell',
      habitats: 'Coral reefs throughout the tropics.',
      diet: 'Mainly sponges, picked out of cracks in the reef.',
      statusNote:
        'Long hunted for tortoiseshell, it faces an extremely high risk of extinction in the wild.',
      comparison:
        'A young green turtle can be just as colourful, but has a blunt head and only two scales between the eyes.',
      marks: {
        head: 'Narrow, pointed beak and two pairs of scales between the eyes',
        flippers: 'Two claws on each front flipper',
        back: 'Four plates (scutes) on each side, overlapping like roof tiles',
        outline: 'Amber and dark brown shell with a saw-toothed rear edge',
      },
    },
    Lo: {
      summary: 'Small, with a round olive shell',
      habitats: 'The tropical open ocean, and also bays and estuaries.',
      diet: 'Crabs, shrimp, molluscs, tunicates and fish.',
      statusNote:
        'Great numbers nest together on a few beaches, so the loss of one beach matters to the whole species.',
      comparison:
        'Kemp’s ridley is greyer, has five plates on each side, and lives in the Gulf of Mexico and the North Atlantic.',
      marks: {
        head: 'Triangular head with two pairs of scales between the eyes',
        flippers: 'One or two claws on each front flipper',
        back: 'Five to nine narrow plates (scutes) on each side, usually six or more',
        outline: 'Olive shell, almost as wide as it is long',
      },
    },
    Lk: {
      summary: 'Small, with a round grey shell',
      habitats:
        'Shallow water over sand and mud, in the Gulf of Mexico and along the Atlantic coast of the United States.',
      diet: 'Mostly crabs, with some molluscs and shrimp.',
      statusNote:
        'Nearly all of its nests are on one stretch of coast, in the western Gulf of Mexico.',
      comparison:
        'The olive ridley usually has six or more plates on each side. A young loggerhead is red-brown and longer.',
      marks: {
        head: 'Triangular head with a hooked beak and two pairs of scales between the eyes',
        flippers: 'Short, pale front flippers with one visible claw',
        back: 'Five plates (scutes) on each side',
        outline: 'Grey, nearly circular shell with a wide rim',
      },
    },
    Dc: {
      summary: 'Huge, with a dark, ridged, leathery back',
      habitats: 'The open ocean, from the tropics to subpolar waters.',
      diet: 'Jellyfish, salps and other soft, drifting animals.',
      statusNote:
        'It is Critically Endangered in the East and West Pacific, and Endangered in the Northwest Atlantic.',
      comparison:
        'None. Every other sea turtle has a hard shell made of plates.',
      marks: {
        head: 'Head without scales, with a pink spot on top',
        flippers: 'Very long front flippers without claws',
        back: 'Seven ridges along a leathery back, and no plates',
        outline: 'Blue-black body with pale spots, tapering to a point',
      },
    },
    Nd: {
      summary: 'Flat, pale shell with an upturned rim',
      habitats:
        'Shallow, soft-bottomed seas of the Australian continental shelf.',
      diet: 'Sea cucumbers, sea pens, soft corals and jellyfish.',
      statusNote:
        'Too little is known to rate it, which does not mean that it is safe. It nests only in Australia.',
      comparison:
        'The green turtle has the same number of plates, but its shell is domed and streaked, and its rim does not turn up.',
      marks: {
        head: 'One pair of scales between the eyes',
        flippers: 'One claw and many tiny scales on each front flipper',
        back: 'Four thin, waxy plates (scutes) on each side',
        outline: 'Low, olive-grey shell with a rim that turns up',
      },
    },
  },
};
