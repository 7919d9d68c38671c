import {computeRegionCode, regionCodeSchema} from '../../models/region';
import {
  findSpeciesRegion,
  orderSpeciesCodes,
  SPECIES_REGIONS,
} from '../../models/species-regions';
import {species as en} from '../../translation/resources/en/species';
import {species as fr} from '../../translation/resources/fr/species';

function orderByRegionCode(regionCode, language) {
  const {names} = {en, fr}[language];
  return orderSpeciesCodes(
    findSpeciesRegion(regionCode),
    language,
    code => names[code],
  ).join(' ');
}

describe('findSpeciesRegion', () => {
  test.each(SPECIES_REGIONS)(
    'resolves the fixed cell of $id to that region',
    region => {
      expect(findSpeciesRegion(regionCodeSchema.parse(region.regionCode))).toBe(
        region,
      );
    },
  );

  test.each([
    ['Moorea', -17.5388, -149.8295, 'french_polynesia'],
    ['Tortuguero', 10.54, -83.5, 'caribbean'],
    ['Ostional, where two boxes overlap', 9.99, -85.7, 'east_pacific_tropical'],
    ['Zakynthos', 37.72, 20.9, 'mediterranean'],
    ['the antimeridian', -17, 180, 'west_pacific'],
    ['the south-west corner of a box', -28, -155, 'french_polynesia'],
    ['the north edge of a box', -7, -150, undefined],
    ['the east edge of a box', -20, -134, undefined],
    ['Svalbard', 78, 15, undefined],
  ])('resolves %s', (_name, latitude, longitude, expectedId) => {
    expect(
      findSpeciesRegion(computeRegionCode({latitude, longitude}))?.id,
    ).toBe(expectedId);
  });
});

describe('orderSpeciesCodes', () => {
  test('sorts by rank, then unranked species by localised name', () => {
    expect(orderByRegionCode('N37E020', 'en')).toBe('Cc Cm Dc Nd Ei Lk Lo');
    expect(orderByRegionCode('N37E020', 'fr')).toBe('Cc Cm Dc Nd Lk Ei Lo');
  });

  test.each([null, 'N78E015'])(
    'sorts alphabetically for regionCode %s',
    regionCode => {
      expect(orderByRegionCode(regionCode, 'en')).toBe('Nd Cm Ei Lk Dc Cc Lo');
      expect(orderByRegionCode(regionCode, 'fr')).toBe('Nd Cc Lk Ei Dc Lo Cm');
    },
  );
});
