import {computeStatistics} from '../../models/statistics';
import {createObservation} from '../support/logged-observations';

test('counts a nest once, with its latest excavation that has eggs', () => {
  const nest = createObservation('nest', '2026-11-01');
  const link = {nestId: nest.id};
  const observations = [
    nest,
    createObservation('track', '2026-11-01', {outcome: 'nested'}, link),
    createObservation('emergence', '2026-12-26', {countToSea: 60}, link),
    createObservation('emergence', '2026-12-27', {countToSea: 12}, link),
    createObservation('excavation', '2026-12-29', {hatchedShells: 10}, link),
    createObservation(
      'excavation',
      '2026-12-30',
      {hatchedShells: 80, unhatchedEmbryo: 20, deadInNest: 8},
      link,
    ),
    createObservation('excavation', '2026-12-31', {}, link),
  ];
  for (const list of [observations, [...observations].reverse()]) {
    expect(computeStatistics(list)).toMatchObject({
      nestCount: 1,
      excavatedNestCount: 1,
      hatchlingCount: 72,
      hatchingSuccess: {meanPct: 80, nestCount: 1},
      emergenceSuccess: {meanPct: 72, nestCount: 1},
    });
  }
});

test('averages per nest, and omits undefined percentages', () => {
  const excavations = [
    {hatchedShells: 10, liveInNest: 11},
    {hatchedShells: 100, unhatchedEmbryo: 200},
    {},
  ].map(counts => createObservation('excavation', '2026-12-30', counts));
  expect(computeStatistics(excavations)).toMatchObject({
    excavatedNestCount: 3,
    hatchingSuccess: {meanPct: 66.7, nestCount: 2},
    emergenceSuccess: {meanPct: 33.3, nestCount: 1},
  });
});

test('counts sightings, tracks and predators on their local dates', () => {
  const statistics = computeStatistics([
    createObservation(
      'live',
      '2026-12-31',
      {ccl_cm: 85.5, tagId: 'A100', injuries: ['other', 'boat_strike']},
      {observedAt: '2026-12-31T23:00:00-10:00'},
    ),
    createObservation('live', '2025-12-02', {ccl_cm: 80, tagId: 'a 100'}),
    createObservation(
      'track',
      '2026-12-31',
      {outcome: 'false_crawl'},
      {speciesCode: 'unknown'},
    ),
    createObservation(
      'predator',
      '2026-03-05',
      {predator: 'pig'},
      {speciesCode: 'Ei'},
    ),
  ]);
  expect(statistics).toMatchObject({
    dayCount: 3,
    firstDate: '2025-12-02',
    speciesCount: 2,
    sightingCount: 2,
    injuredSightingCount: 1,
    taggedTurtleCount: 1,
    maxCclCm: 85.5,
    trackCount: 1,
    falseCrawlCount: 1,
    predatorCounts: [{key: 'pig', count: 1}],
  });
  expect(statistics.monthCounts.map(({count}) => count)).toEqual([
    0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 3,
  ]);
});

test('has no mean, maximum or first date without records', () => {
  expect(computeStatistics([])).toMatchObject({
    firstDate: null,
    maxCclCm: null,
    hatchingSuccess: {meanPct: null, nestCount: 0},
  });
});
