import {listGroups} from '../../models/observation-groups';
import {
  adjustQueryAfterSave,
  applyQuery,
  DEFAULT_QUERY,
} from '../../models/observation-query';
import {getFormatters} from '../../translation/formatters';
import {fields} from '../../translation/resources/fr/fields';
import {species} from '../../translation/resources/fr/species';
import {createObservation} from '../support/logged-observations';

const labels = {
  getTypeLabel: type => fields.types[type],
  getSpeciesLabel: speciesCode => species.names[speciesCode],
  getOptionLabel: (fieldName, option) => fields.options[fieldName][option],
  getMonthLabel: month => getFormatters('fr').formatMonth(`2000-${month}`),
};

const observations = [
  createObservation(
    'emergence',
    '2027-01-03',
    {},
    {notes: 'Œufs près de l’hôtel, ʻŌpūnohu'},
  ),
  createObservation(
    'nest',
    '2026-12-31',
    {markerCode: 'TEM-01'},
    {observedAt: '2026-12-31T23:00:00-10:00'},
  ),
  createObservation(
    'live',
    '2026-12-14',
    {tagId: 'PF 2041', injuries: ['fishing_line']},
    {speciesCode: 'Ei'},
  ),
  createObservation('track', '2026-02-01', {pattern: 'asymmetric'}),
];

function listTypes(changes) {
  return applyQuery(observations, {...DEFAULT_QUERY, ...changes}, labels).map(
    ({type}) => type,
  );
}

test.each([
  ['EMERGENCE', ['emergence']],
  ["l'hotel", ['emergence']],
  ['l´HÔTEL', ['emergence']],
  ["'opunohu", ['emergence']],
  ['oeufs', ['emergence']],
  ['pre\u0300s', ['emergence']],
  ['  imbriquee   tortue ', ['live']],
  ['peche', ['live']],
  ['pf2041', ['live']],
  ['Pf 2041', ['live']],
  ['tem01', ['nest']],
  ['tem 01', ['nest']],
  ['decembre 2026', ['nest', 'live']],
  ['14 déc. 2026', ['live']],
  ['octobre', []],
  ['symetrique', []],
  ['imbriquee trace', []],
  ['a*[', []],
  ['17.49', []],
  [' ', ['emergence', 'nest', 'live', 'track']],
])('searchText %j matches %j', (searchText, expectedTypes) => {
  expect(listTypes({searchText})).toEqual(expectedTypes);
});

test('a search reads each label once, whatever the record count', () => {
  const getMonthLabel = jest.fn(labels.getMonthLabel);
  applyQuery(
    Array(100).fill(observations).flat(),
    {...DEFAULT_QUERY, searchText: 'mars'},
    {...labels, getMonthLabel},
  );
  expect(getMonthLabel).toHaveBeenCalledTimes(12);
});

test.each([
  [{type: 'nest'}, ['nest']],
  [
    {
      group: {dimension: 'year', key: '2026'},
      searchText: 'verte',
      sortOrder: 'oldest',
    },
    ['track', 'nest'],
  ],
  [{sortOrder: 'added'}, ['track', 'live', 'nest', 'emergence']],
])('query %j lists %j', (changes, expectedTypes) => {
  expect(listTypes(changes)).toEqual(expectedTypes);
});

test.each([
  ['year', ['2027: 1', '2026: 3']],
  ['month', ['2027-01: 1', '2026-12: 2', '2026-02: 1']],
  ['species', ['Cm: 3', 'Ei: 1']],
  ['type', ['emergence: 1', 'nest: 1', 'live: 1', 'track: 1']],
])(
  'each %s group lists as many records as it counts',
  (dimension, expectedGroups) => {
    const groups = listGroups(observations, dimension);
    expect(groups.map(({key, count}) => `${key}: ${count}`)).toEqual(
      expectedGroups,
    );
    groups.forEach(group =>
      expect(listTypes({group})).toHaveLength(group.count),
    );
  },
);

test.each([
  [
    'keeps a filter that lists the record',
    {type: 'track'},
    3,
    true,
    {type: 'track'},
  ],
  [
    'clears a filter that hides an edited record',
    {searchText: 'nid', sortOrder: 'oldest'},
    0,
    false,
    {sortOrder: 'oldest'},
  ],
  [
    'resets an order that lists a new record last',
    {sortOrder: 'oldest'},
    0,
    true,
    {},
  ],
  [
    'sorts a new record with an old date first',
    {type: 'nest'},
    3,
    true,
    {sortOrder: 'added'},
  ],
])(
  'adjustQueryAfterSave %s',
  (_title, changes, index, isNew, expectedChanges) => {
    const lastSave = {observationId: observations[index].id, isNew};
    expect(
      adjustQueryAfterSave(
        observations,
        {...DEFAULT_QUERY, ...changes},
        labels,
        lastSave,
      ),
    ).toEqual({...DEFAULT_QUERY, ...expectedChanges});
  },
);
