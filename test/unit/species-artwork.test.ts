import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {SPECIES_BY_CODE} from '../../models/species';
import {KNOWN_SPECIES_CODES} from '../../models/species-codes';
import {buildCarapaceGeometry} from '../../scripts/artwork/carapace-geometry';
import {buildHeadGeometry} from '../../scripts/artwork/head-geometry';
import {BODY_BY_SPECIES} from '../../scripts/artwork/species-bodies';
import {CARAPACE_BY_SPECIES} from '../../scripts/artwork/species-carapaces';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

test.each(Object.keys(CARAPACE_BY_SPECIES))(
  'the drawing of %s has the scute counts of the species',
  code => {
    const {costalScutePairs, prefrontalScalePairs} = SPECIES_BY_CODE[code];
    const {vertebrals, costals, marginals} = buildCarapaceGeometry(
      CARAPACE_BY_SPECIES[code],
    );
    const {prefrontals} = buildHeadGeometry(
      BODY_BY_SPECIES[code].head,
      prefrontalScalePairs,
    );
    expect(vertebrals).toHaveLength(5);
    expect(marginals).toHaveLength(1 + 2 * 12);
    // The drawing shows the midpoint of the range on each side.
    expect(costals).toHaveLength(costalScutePairs.min + costalScutePairs.max);
    expect(prefrontals).toHaveLength(2 * prefrontalScalePairs);
  },
);

describe.each(['thumbnail', 'full'])('the %s night variant', detailLevel => {
  test.each(KNOWN_SPECIES_CODES)('of %s renders in red only', async code => {
    const filePath = path.join(
      ASSETS_DIRECTORY,
      'species',
      code,
      `${detailLevel}-night.svg`,
    );
    const image = await sharp(filePath).resize(90).flatten().png().toBuffer();
    const [red, green, blue] = (await sharp(image).stats()).channels;
    expect(red.max).toBeGreaterThan(150);
    expect([green.max, blue.max]).toEqual([0, 0]);
  });
});

test.each(['brand', 'species', 'identification'])(
  'assets/%s contains only paths, without ids',
  name => {
    const directory = path.join(ASSETS_DIRECTORY, name);
    const source = readdirSync(directory, {recursive: true})
      .filter(fileName => fileName.endsWith('.svg'))
      .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
      .join('');
    expect(new Set(source.match(/<\w+| id=/g))).toEqual(
      new Set(['<svg', '<path']),
    );
  },
);
