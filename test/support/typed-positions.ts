import fc from 'fast-check';

/** Text, latitude and longitude. */
export const TYPED_POSITIONS: [string, number, number][] = [
  ['-17.5388, -149.8295', -17.5388, -149.8295],
  ['-17.5388 -149.8295', -17.5388, -149.8295],
  ['(-17.5388,-149.8295)', -17.5388, -149.8295],
  ['-17,5388; -149,8295', -17.5388, -149.8295],
  ['-17,5388 -149,8295', -17.5388, -149.8295],
  ['−17.5388, −149.8295', -17.5388, -149.8295],
  ['\u200e-17.5388,\u00a0-149.8295', -17.5388, -149.8295],
  ['17.5388° S, 149.8295° W', -17.5388, -149.8295],
  ['S17.5388 W149.8295', -17.5388, -149.8295],
  ['17,5388° S, 149,8295° O', -17.5388, -149.8295],
  ['10.5432 N, 83.5021 O', 10.5432, -83.5021],
  ['17.5388 sud 149.8295 ouest', -17.5388, -149.8295],
  ['17°32\'19.7"S 149°49\'46.2"W', -17.5388056, -149.8295],
  ['17°32’19.7”S 149°49’46.2”W', -17.5388056, -149.8295],
  ['17 32 19.7 S 149 49 46.2 W', -17.5388056, -149.8295],
  ["S 17°32.328' W 149°49.770'", -17.5388, -149.8295],
  ['S17 32.328 W149 49.770', -17.5388, -149.8295],
  ['17-32.328S 149-49.770W', -17.5388, -149.8295],
  ['-0°22\'16.7", -90°18\'00"', -0.3713056, -90.3],
  ['Lat: -17.5388 Long: -149.8295', -17.5388, -149.8295],
  ['lon -61.5331 lat 16.2411', 16.2411, -61.5331],
  ['https://www.google.com/maps?q=-17.5388,-149.8295', -17.5388, -149.8295],
  ['https://www.google.com/maps/@-17.5388,-149.8295,15z', -17.5388, -149.8295],
  [
    'https://www.google.com/maps/place/Plage/@-17.52,-149.85,14z/data=!3d-17.5388!4d-149.8295',
    -17.5388,
    -149.8295,
  ],
  [
    'https://www.openstreetmap.org/#map=15/-17.5388/-149.8295',
    -17.5388,
    -149.8295,
  ],
  ['geo:-17.5388,-149.8295;u=10', -17.5388, -149.8295],
  ['17.32 S, 149.49 W', -17.32, -149.49],
  ['-17.53, -149.82', -17.53, -149.82],
  ['-17,5388,-149,8295', -17.5388, -149.8295],
  ['-17,5388, -149,8295', -17.5388, -149.8295],
  ['22,3561,120,3809', 22.3561, 120.3809],
  ['22.35613,120.38092', 22.35613, 120.38092],
  [`17°32'19.7"S et 149°49'46.2"O`, -17.5388056, -149.8295],
  ["17°30' de latitude sud et 149°45' de longitude ouest", -17.5, -149.75],
  ['-17.539 and -149.830', -17.539, -149.83],
  ['22°21.6 120°22.8', 22.36, 120.38],
  ['-17.5388, -149.8295 ±5 m', -17.5388, -149.8295],
  ['22.356 120.381', 22.356, 120.381],
  ['22.35, 120.38', 22.35, 120.38],
  ['0.336, 6.731', 0.336, 6.731],
  ['-.3713, -90.3012', -0.3713, -90.3012],
  ['-17.5, -149.8', -17.5, -149.8],
  ['２２．３５６１，１２０．３８０９', 22.3561, 120.3809],
  ['+16.2411 / -61.5331', 16.2411, -61.5331],
  ['- 17.5388, - 149.8295', -17.5388, -149.8295],
  ['-17.5388\t-149.8295\n', -17.5388, -149.8295],
  ['"-17.5388, -149.8295"', -17.5388, -149.8295],
  ['GPS: 36.75, 28.62.', 36.75, 28.62],
  ['{"lat": -17.5388, "lng": -149.8295}', -17.5388, -149.8295],
  ['-61.5331 long, 16.2411 lat', 16.2411, -61.5331],
  ['latitud 10,5432 norte, longitud 83,5021 oeste', 10.5432, -83.5021],
  ['149.8295W 17.5388S', -17.5388, -149.8295],
  ['17.5388s149.8295w', -17.5388, -149.8295],
  ['17.5388 S - 149.8295 E', -17.5388, 149.8295],
  ['17.5388S-149.8295E', -17.5388, 149.8295],
  ['-17.5388 S, -149.8295 W', -17.5388, -149.8295],
  ['17.54° South, 149.83° West', -17.54, -149.83],
  ["17º32'19,7'' S 149º49'46,2'' O", -17.5388056, -149.8295],
  ['17d32m19.7s S 149d49m46.2s W', -17.5388056, -149.8295],
  ['17d32m19.7S 149d49m46.2W', -17.5388056, -149.8295],
  [`17 deg 32' 19.70" S, 149 deg 49' 46.20" W`, -17.5388056, -149.8295],
  [`17o32'19.7"S 149o49'46.2"W`, -17.5388056, -149.8295],
  ['17:32:19.7S 149:49:46.2W', -17.5388056, -149.8295],
  ['-17 32.328 -149 49.770', -17.5388, -149.8295],
  ["17°30'S 149°W", -17.5, -149],
  ['https://maps.apple.com/?ll=-17.5388,-149.8295&q=Pin', -17.5388, -149.8295],
  [
    'https://www.google.com/maps/search/?api=1&query=-17.5388%2C-149.8295',
    -17.5388,
    -149.8295,
  ],
  [
    'https://www.google.com/maps/search/-17.5388,+-149.8295',
    -17.5388,
    -149.8295,
  ],
  [
    "https://www.google.com/maps/place/17%C2%B032'19.7%22S+149%C2%B049'46.2%22W/@-17.5,-149.9,12z",
    -17.5388056,
    -149.8295,
  ],
  [
    'https://www.openstreetmap.org/?mlon=-149.8295&mlat=-17.5388#map=9/-17.1/-149.2',
    -17.5388,
    -149.8295,
  ],
  [
    'https://www.bing.com/maps?cp=-17.5388~-149.8295&lvl=15',
    -17.5388,
    -149.8295,
  ],
  ['geo:0,0?q=-17.5388,-149.8295(Nest)', -17.5388, -149.8295],
];

function formatMagnitude(tenthsOfSecond: number, notation: string) {
  const degrees = Math.floor(tenthsOfSecond / 36_000);
  const minutes = (tenthsOfSecond % 36_000) / 600;
  const seconds = ((tenthsOfSecond % 600) / 10).toFixed(1);
  return notation
    .replace('D.D', (tenthsOfSecond / 36_000).toFixed(5))
    .replace('M.M', minutes.toFixed(3))
    .replace('D', String(degrees))
    .replace('M', String(Math.floor(minutes)))
    .replace('S', seconds);
}

/** A position and one of the ways to type it. */
export const typedPositionArbitrary = fc
  .record({
    latitude: fc.integer({min: -70 * 36_000, max: 70 * 36_000}).filter(Boolean),
    longitude: fc.integer({min: -180 * 36_000, max: 180 * 36_000}),
    notation: fc.constantFrom(
      'D.D',
      'D.D°',
      "D°M.M'",
      'D M.M',
      `D°M'S"`,
      'D° M’ S”',
      'D M S',
    ),
    signStyle: fc.constantFrom('sign', 'prefix', 'suffix'),
    hemispheres: fc.constantFrom(
      ['N', 'S', 'E', 'W'],
      ['n', 's', 'e', 'o'],
      ['Nord', 'Sud', 'Est', 'Ouest'],
      ['NORTE', 'SUR', 'ESTE', 'OESTE'],
    ),
    space: fc.constantFrom('', ' ', '\u00a0'),
    decimalSeparator: fc.constantFrom('.', ','),
    separator: fc.constantFrom(' ', ', ', ' ; ', ' / ', '  '),
  })
  .map(options => {
    const formatAngle = (value: number, hemisphereIndex: number) => {
      const magnitude = formatMagnitude(
        Math.abs(value),
        options.notation,
      ).replace('.', options.decimalSeparator);
      const hemisphere =
        options.hemispheres[hemisphereIndex + Number(value < 0)];
      return {
        sign: `${value < 0 ? '-' : ''}${magnitude}`,
        prefix: `${hemisphere}${options.space}${magnitude}`,
        suffix: `${magnitude}${options.space}${hemisphere}`,
      }[options.signStyle];
    };
    return {
      text: `${formatAngle(options.latitude, 0)}${options.separator}${formatAngle(options.longitude, 2)}`,
      latitude: options.latitude / 36_000,
      longitude: options.longitude / 36_000,
    };
  });

export function createCoordinatesMatcher(latitude: number, longitude: number) {
  return {
    latitude: expect.closeTo(latitude, 4),
    longitude: expect.closeTo(longitude, 4),
  };
}
