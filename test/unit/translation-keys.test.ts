import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getFields, OBSERVATION_TYPES} from '../../models/fields';
import {createI18n} from '../../translation';
import {en} from '../../translation/resources/en';
import {es} from '../../translation/resources/es';
import {fr} from '../../translation/resources/fr';
import {ty} from '../../translation/resources/ty';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenResource(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

/** Every string literal that starts with a section name; `${…}` matches one key segment. */
function listKeyReferences() {
  const sourceText = ['adapters', 'components', 'translation']
    .flatMap(directory =>
      readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true})
        .filter(file => /\.tsx?$/.test(file) && !file.startsWith('resources'))
        .map(file =>
          readFileSync(path.join(PROJECT_DIRECTORY, directory, file), 'utf8'),
        ),
    )
    .join('\n')
    .replace(/\/\*[^]*?\*\/|^\s*\/\/.*/gm, '');
  const literalPattern = new RegExp(
    `(['"\`])((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)\\1`,
    'g',
  );
  return [...sourceText.matchAll(literalPattern)].map(([, , literal]) => ({
    literal,
    pattern: new RegExp(
      `^${literal.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}(\\.|$)`,
    ),
  }));
}

const englishTexts = new Map(flattenResource(en));
const englishKeys = [...englishTexts.keys()].map(key =>
  key.replace(PLURAL_SUFFIX, ''),
);
const keyReferences = listKeyReferences();

test('every English key is referenced by the source', () => {
  expect(
    englishKeys.filter(
      key => !keyReferences.some(({pattern}) => pattern.test(key)),
    ),
  ).toEqual([]);
});

test('every referenced key is defined in English', () => {
  expect(keyReferences.length).toBeGreaterThan(100);
  expect(
    keyReferences
      .filter(({pattern}) => !englishKeys.some(key => pattern.test(key)))
      .map(({literal}) => literal),
  ).toEqual([]);
});

test('every field of FIELDS_BY_TYPE has a label, and exactly its options have labels', () => {
  const fields = OBSERVATION_TYPES.flatMap(getFields);
  const optionKeys = fields.flatMap(
    field =>
      field.options?.map(option => `fields.options.${field.name}.${option}`) ??
      [],
  );
  expect(
    fields.filter(field => !englishTexts.has(`fields.labels.${field.name}`)),
  ).toEqual([]);
  expect(
    englishKeys.filter(key => key.startsWith('fields.options.')).sort(),
  ).toEqual(optionKeys.sort());
});

test.each(Object.entries({fr, es}))(
  '%s has a text for every English key',
  (_language, resource) => {
    const translatedKeys = flattenResource(resource)
      .filter(([, text]) => text !== '')
      .map(([key]) => key);
    expect(translatedKeys.sort()).toEqual([...englishTexts.keys()].sort());
  },
);

test.each(Object.entries({fr, es, ty}))(
  '%s uses the placeholders of the English text',
  (_language, resource) => {
    for (const [key, text] of flattenResource(resource)) {
      expect([key, listPlaceholders(text)]).toEqual([
        key,
        listPlaceholders(englishTexts.get(key)),
      ]);
    }
  },
);

test('Tahitian writes the glottal stop as U+2019', () => {
  expect(flattenResource(ty).filter(([, text]) => /['ʻ‘]/.test(text))).toEqual(
    [],
  );
});

test('a key that Tahitian lacks falls back to English', () => {
  const {t} = createI18n('ty');
  expect(t('fields.types.live')).toBe('Honu ora');
  expect(t('sync.pending', {count: 1})).toBe(
    '1 observation waiting to be sent',
  );
  expect(t('sync.pending', {count: 2})).toBe(
    '2 observations waiting to be sent',
  );
});
