import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';
import {STRING_TABLE} from '../stringTable';

const SOURCE_DIRECTORY = path.join(__dirname, '../../..');
// Matches 'section.key', and the constant start of a template such as `errors.${code}`, which ends with a period.
const KEY_PATTERN = new RegExp(`['"\`]((?:${Object.keys(STRING_TABLE.en).join('|')})\\.(?!v\\d)[\\w.]*)['"$]`, 'g');

/** Returns `[key, text]` pairs. The forms of a plural are joined under one key. */
function listEntries(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) => {
    if (typeof value === 'string') {
      return [[prefix + name, value]];
    }
    return 'other' in value
      ? [[prefix + name, `${value.one} ${value.other}`]]
      : listEntries(value, `${prefix}${name}.`);
  });
}

function listPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(STRING_TABLE[language]).map(([key, text]) => [key, [...new Set(text.match(/{\w+}/g))].sort()]),
  );
}

function listUsedKeys() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter((name) => name.endsWith('.js') && !name.includes('__test__'))
    .flatMap((name) => [...readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8').matchAll(KEY_PATTERN)])
    .map(([, key]) => key);
}

const englishKeys = listEntries(STRING_TABLE.en).map(([key]) => key);
const usedKeys = listUsedKeys();
const isUseOf = (usedKey, key) => (usedKey.endsWith('.') ? key.startsWith(usedKey) : key === usedKey);

test.each(['fr', 'es'])('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
});

test('every key in the source is in the table', () => {
  expect(usedKeys.filter((usedKey) => !englishKeys.some((key) => isUseOf(usedKey, key)))).toEqual([]);
});

test('every key in the table is in the source', () => {
  expect(englishKeys.filter((key) => !usedKeys.some((usedKey) => isUseOf(usedKey, key)))).toEqual([]);
});

test('every failure code of the API has a text', () => {
  const specification = parse(readFileSync(path.join(SOURCE_DIRECTORY, '../server/openapi.yaml'), 'utf8'));
  const failureCodes = specification.components.schemas.FailureCode.enum.filter(Boolean);

  expect(failureCodes.filter((code) => !STRING_TABLE.en.errors[code])).toEqual([]);
});
