import {createSeason} from '../../dev/seed/season';
import {getFields, OBSERVATION_TYPES} from '../../models/fields';
import {buildNestHistories} from '../../models/nest-history';
import {computeNestProgress} from '../../models/nest-stage';

const NOW_MS = Date.parse('2026-01-15T00:05:00-10:00');
const SCIENTIST = {email: 'scientist@example.org', role: 'scientist'} as const;
const season = createSeason(SCIENTIST, NOW_MS);

const getIds = observations => observations.map(({id}) => id);

test.each(OBSERVATION_TYPES)('the season fills every field of %s', type => {
  const detailsList = season
    .filter(item => item.type === type)
    .map(item => item.details);

  const unusedFields = getFields(type).filter(
    ({name}) => !detailsList.flatMap(details => details[name]).some(Boolean),
  );

  expect(unusedFields).toEqual([]);
});

test('the season has a nest in each stage that Home lists', () => {
  const stages = [...buildNestHistories(season).values()].map(
    history => computeNestProgress(history, '2026-01-15').stage,
  );

  expect(new Set(stages)).toEqual(
    new Set(['incubating', 'due', 'overdue', 'ready_to_excavate', 'finished']),
  );
});

test('the season has no date in the future', () => {
  expect(
    season.filter(({observedAt}) => Date.parse(observedAt) > NOW_MS),
  ).toEqual([]);
});

test('ids are stable over time and unique across accounts', () => {
  const otherSeason = createSeason(
    {...SCIENTIST, email: 'other@example.org'},
    NOW_MS,
  );

  expect(getIds(createSeason(SCIENTIST, Date.parse('2026-06-01')))).toEqual(
    getIds(season),
  );
  expect(new Set(getIds([...season, ...otherSeason])).size).toBe(
    2 * season.length,
  );
});
