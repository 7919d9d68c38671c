import {
  getTagIndex,
  computeGrowth,
  countTaggedTurtles,
  findEarlierSightings,
} from '../../models/tagged-turtles';
import {parseTags} from '../../models/tags';
import {createObservation} from '../support/logged-observations';

describe('parseTags', () => {
  test.each([
    'PF2041, PF2042',
    ' pf 2041 ;Pf-2042 ',
    'PF2041 PF2042',
    'pf 2041  pf 2042',
    'PF2041/PF2042',
    'PF2041\nPF2042',
    'PF2041 and PF2042',
    'PF 2041 et PF 2042',
    'PF2041 y PF2042',
    'left: PF2041 (worn) right: PF2042',
    'ＰＦ２０４１，PF\u00A02042',
    'PF2041, pf2041, PF2042,',
  ])('reads two tags from %j', text => {
    expect(parseTags(text)).toEqual(['PF2041', 'PF2042']);
  });

  test.each([
    ['985 121 012 345 678', ['985121012345678']],
    ['985 121012345678', ['985121012345678']],
    ['TW01 G0047', ['TW01G0047']],
    ['K12 K13', ['K12', 'K13']],
    ['20411 20412', ['20411', '20412']],
    ['2041 2042', ['2041', '2042']],
    ['PF 2041 WA 77', ['PF2041', 'WA77']],
    ['Y 123 Y 124', ['Y123', 'Y124']],
    ['2024-A17', ['2024A17']],
    ['PF-2024-00017', ['PF202400017']],
    ['none', []],
    [' ', []],
  ])('reads %j as %j', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });
});

describe('a turtle whose tags were replaced', () => {
  const sightings = [
    ['2024-01-10', 'PF100'],
    ['2025-01-10', 'pf 100, PF200'],
    ['2026-01-10', 'PF200 PF300'],
    ['2026-06-10', 'PF300'],
    ['2025-05-01', 'PF1000'],
    ['2025-05-02', 'none'],
  ].map(([date, tagId]) => createObservation('live', date, {tagId}));
  const index = getTagIndex(sightings);

  test('has its earlier sightings under every tag, without the record itself', () => {
    const {id, observedAt} = sightings[2];
    expect(
      findEarlierSightings(index, {
        observationId: id,
        observedAt,
        tagId: 'pf-300',
      }),
    ).toEqual([sightings[1], sightings[0]]);
  });

  test('counts once', () => {
    expect(countTaggedTurtles(index)).toBe(2);
  });
});

test.each([
  [
    [
      ['2026-01-01', 70.3],
      ['2024-01-01', null],
      ['2022-01-01', 62.1],
    ],
    {startedAt: '2022-01-01', changeCm: 8.2, cmPerYear: expect.closeTo(2.05)},
  ],
  [
    [
      ['2026-01-15', 61],
      ['2026-01-01', 60],
    ],
    {startedAt: '2026-01-01', changeCm: 1, cmPerYear: null},
  ],
  [
    [
      ['2026-01-01', 59],
      ['2024-01-01', 60],
    ],
    {startedAt: '2024-01-01', changeCm: -1, cmPerYear: null},
  ],
  [
    [
      ['2026-01-01', null],
      ['2024-01-01', 60],
    ],
    null,
  ],
])('computeGrowth of %j', (rows, expectedGrowth) => {
  expect(
    computeGrowth(rows.map(([observedAt, cclCm]) => ({observedAt, cclCm}))),
  ).toEqual(expectedGrowth);
});
