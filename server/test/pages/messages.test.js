import assert from 'node:assert/strict';
import {readFileSync, readdirSync} from 'node:fs';
import test from 'node:test';
import {IntlMessageFormat} from 'intl-messageformat';
import {parse} from 'yaml';
import {LANGUAGES, MESSAGES, createTranslator} from '../../src/base/strings/translator.js';

const TEMPLATE_DIRECTORY = new URL('../../src/pages/templates/', import.meta.url);
const {schemas} = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8')).components;

function listArgumentNames(message, language) {
  const elements = new IntlMessageFormat(message, language).getAst();
  const literalType = 0;
  return elements
    .filter(({type}) => type !== literalType)
    .map(({value}) => value)
    .sort();
}

function listMissingKeys(keys) {
  return keys.filter((key) => !(key in MESSAGES.en));
}

for (const language of LANGUAGES.filter((candidate) => candidate !== 'en')) {
  test(`${language} has exactly the English keys`, () => {
    assert.deepEqual(Object.keys(MESSAGES[language]), Object.keys(MESSAGES.en));
  });

  test(`${language} messages take the same arguments as the English ones`, () => {
    for (const [key, message] of Object.entries(MESSAGES[language])) {
      assert.deepEqual(listArgumentNames(message, language), listArgumentNames(MESSAGES.en[key], 'en'), key);
    }
  });
}

test('every key that a template names exists', () => {
  const source = readdirSync(TEMPLATE_DIRECTORY, {recursive: true})
    .filter((fileName) => fileName.endsWith('.eta'))
    .map((fileName) => readFileSync(new URL(fileName, TEMPLATE_DIRECTORY), 'utf8'))
    .join('');
  const keys = [...source.matchAll(/'([a-z][A-Za-z]+\.[A-Za-z]+)'/g)].map(([, key]) => key);

  assert.ok(keys.includes('unavailable.title'));
  assert.deepEqual(listMissingKeys(keys), []);
});

test('every verdict, phase and attempt failure of the API has a message', () => {
  const listKeys = (prefix, values) => values.filter(Boolean).map((value) => `${prefix}.${value}`);
  const attemptFailureCodes = schemas.FailureCode.enum.filter((code) => code !== 'generation_failed');

  const keys = [
    ...listKeys('verdict', schemas.Verdict.enum),
    ...listKeys('phase', schemas.ProcessingPhase.enum),
    ...listKeys('failure', attemptFailureCodes),
  ];

  assert.deepEqual(listMissingKeys(keys), []);
});

test('plurals follow the rules of the language', () => {
  assert.equal(createTranslator('en')('sop.stepCount', {count: 1}), '1 step');
  assert.equal(createTranslator('en')('sop.stepCount', {count: 0}), '0 steps');
  assert.equal(createTranslator('fr')('sop.stepCount', {count: 0}), '0 étape');
  assert.equal(createTranslator('es')('sop.stepCount', {count: 2}), '2 pasos');
});

test('an unknown key throws', () => {
  assert.throws(() => createTranslator('fr')('sop.unknown'), /sop\.unknown is missing for language fr/);
});
