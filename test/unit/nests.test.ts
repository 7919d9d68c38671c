import {addDays} from '../../models/calendar-date';
import {
  buildNestHistories,
  computeIncubationDays,
} from '../../models/nest-history';
import {
  findNearestNest,
  listNestsNeedingAttention,
} from '../../models/nest-selection';
import {computeNestProgress} from '../../models/nest-stage';
import {createObservation} from '../support/logged-observations';

const LAID_ON = '2026-11-01';

function getDate(ageDays) {
  return addDays(LAID_ON, ageDays);
}

/** `links` lists the type and date of each linked record. */
function createHistory({details = {}, links = [], ...commonFields} = {}) {
  const nest = createObservation(
    'nest',
    LAID_ON,
    {laidOn: LAID_ON, ...details},
    commonFields,
  );
  const linkedObservations = links.map(([type, date]) =>
    createObservation(type, date, {}, {nestId: nest.id}),
  );
  return {nest, linkedObservations};
}

test('buildNestHistories links records in any order and ignores a deleted nest', () => {
  const history = createHistory({links: [['predator', getDate(5)]]});
  const orphans = createHistory({
    links: [['emergence', getDate(50)]],
  }).linkedObservations;
  const histories = buildNestHistories([
    ...history.linkedObservations,
    ...orphans,
    history.nest,
  ]);
  expect([...histories]).toEqual([[history.nest.id, history]]);
});

describe('computeIncubationDays', () => {
  test('counts 55 days from 1 November to a first emergence on 26 December', () => {
    const links = [
      ['emergence', '2026-12-28'],
      ['emergence', '2026-12-26'],
      ['predator', '2026-11-20'],
    ];
    expect(computeIncubationDays(createHistory({links}))).toBe(55);
  });

  test('uses the local date of an emergence that is on the next day in UTC', () => {
    const history = createHistory({links: [['emergence', '2026-12-26']]});
    history.linkedObservations[0].observedAt = '2026-12-26T23:30:00-10:00';
    expect(computeIncubationDays(history)).toBe(55);
  });

  test.each([
    ['there is no emergence', {}],
    [
      'laidOn is unknown',
      {details: {laidOn: null}, links: [['emergence', getDate(55)]]},
    ],
    ['the emergence precedes laidOn', {links: [['emergence', getDate(-2)]]}],
  ])('returns null when %s', (_title, options) => {
    expect(computeIncubationDays(createHistory(options))).toBeNull();
  });
});

describe('computeNestProgress', () => {
  test.each([
    ['Lo', -1, 'incubating'],
    ['Lo', 44, 'incubating'],
    ['Lo', 45, 'due'],
    ['Lo', 65, 'due'],
    ['Lo', 66, 'overdue'],
    ['Lo', 69, 'overdue'],
    ['Lo', 70, 'ready_to_excavate'],
    ['Cm', 75, 'due'],
    ['Cm', 76, 'ready_to_excavate'],
    ['Dc', 54, 'incubating'],
    ['Dc', 80, 'due'],
    ['Dc', 81, 'ready_to_excavate'],
    ['unknown', 45, 'due'],
    ['unknown', 80, 'due'],
    ['unknown', 81, 'ready_to_excavate'],
  ])(
    'a nest of species %s on day %i is %s',
    (speciesCode, ageDays, expectedStage) => {
      expect(
        computeNestProgress(createHistory({speciesCode}), getDate(ageDays))
          .stage,
      ).toBe(expectedStage);
    },
  );

  test.each([
    ['intact', ['emergence'], 57, 'emerged'],
    ['intact', ['emergence'], 58, 'ready_to_excavate'],
    ['intact', ['excavation'], 58, 'finished'],
    ['predated', ['predator'], 58, 'due'],
    ['washed', [], 58, 'due'],
    ['poached', [], 58, 'lost'],
    ['poached', ['emergence'], 58, 'ready_to_excavate'],
  ])(
    'status %s with %j on day 55 is, on day %i, %s',
    (status, types, ageDays, expectedStage) => {
      const history = createHistory({
        details: {status},
        links: types.map(type => [type, getDate(55)]),
      });
      expect(computeNestProgress(history, getDate(ageDays)).stage).toBe(
        expectedStage,
      );
    },
  );

  test.each([
    [LAID_ON, '2026-12-16'],
    [null, null],
  ])('laidOn %p opens the hatch window on %p', (laidOn, startDate) => {
    expect(
      computeNestProgress(createHistory({details: {laidOn}}), LAID_ON),
    ).toMatchObject({
      hatchWindow: {startDate, endDate: '2027-01-15'},
      excavationDate: '2027-01-16',
    });
  });
});

describe('listNestsNeedingAttention', () => {
  test('orders by stage, then by date, and omits closed nests', () => {
    const histories = [
      ...[10, 50, 60, 71, 67].map(ageDays =>
        createHistory({
          speciesCode: 'Lo',
          details: {laidOn: getDate(-ageDays), markerCode: `day ${ageDays}`},
        }),
      ),
      createHistory({details: {status: 'poached'}}),
      createHistory({links: [['excavation', LAID_ON]]}),
    ];
    const nests = listNestsNeedingAttention(histories, {
      today: LAID_ON,
      canExcavate: true,
    });
    expect(nests.map(({history}) => history.nest.details.markerCode)).toEqual([
      'day 67',
      'day 71',
      'day 60',
      'day 50',
      'day 10',
    ]);
  });

  test.each([
    [false, 72, 1],
    [false, 73, 0],
    [true, 180, 1],
    [true, 181, 0],
  ])(
    'with canExcavate %p on day %i, lists %i nest that emerged on day 55',
    (canExcavate, ageDays, expectedCount) => {
      const history = createHistory({links: [['emergence', getDate(55)]]});
      expect(
        listNestsNeedingAttention([history], {
          today: getDate(ageDays),
          canExcavate,
        }),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('findNearestNest', () => {
  const coordinates = {latitude: -17.5, longitude: -149.76};
  const createNestAt = (distanceM, options = {}) =>
    createHistory({
      location: {
        ...coordinates,
        latitude: coordinates.latitude + distanceM / 111_250,
      },
      locAccuracyM: 5,
      ...options,
    });

  test('returns the closest open nest', () => {
    const expectedHistory = createNestAt(8);
    const histories = [
      createNestAt(15),
      expectedHistory,
      createNestAt(12),
      createNestAt(1, {links: [['excavation', getDate(40)]]}),
      createNestAt(1, {details: {laidOn: getDate(-365)}}),
      createNestAt(1, {details: {laidOn: getDate(51)}}),
      createNestAt(1, {location: null}),
    ];
    expect(
      findNearestNest(histories, {coordinates, accuracyM: 5}, getDate(50)),
    ).toEqual({history: expectedHistory, distanceM: 8});
  });

  test.each([
    [19, null, true],
    [25, 5, false],
    [40, 50, true],
    [120, 5000, false],
  ])(
    'a nest %i m away with accuracyM %p is in range: %p',
    (distanceM, accuracyM, isExpected) => {
      expect(
        findNearestNest(
          [createNestAt(distanceM)],
          {coordinates, accuracyM},
          getDate(50),
        ) !== null,
      ).toBe(isExpected);
    },
  );
});
