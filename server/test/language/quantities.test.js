import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {compareQuantities, listQuantities, normalizeNumbers} from '../../src/analysis/language/quantities.js';

const NORMALIZED_TEXTS = {
  'Pump it to a hundred and twenty PSI.': 'Pump it to 120 PSI.',
  'keep it between one hundred and two hundred': 'keep it between 100 and 200',
  'between twenty and thirty seconds': 'between 20 and 30 seconds',
  'a three quarter inch socket': 'a 3/4 inch socket',
  'three eighths of an inch': '3/8 inch',
  'set it to two point five bar': 'set it to 2.5 bar',
  'bake at three fifty degrees': 'bake at 350 degrees',
  'two fifty millimeter bolts': 'two 50 millimeter bolts',
  'Forty-five minutes': '45 minutes',
  'one and a half turns': '1 1/2 turns',
  'take the two bolts out of the other half': 'take the two bolts out of the other half',
  'someone is often tense at this point': 'someone is often tense at this point',
};

for (const [text, expected] of Object.entries(NORMALIZED_TEXTS)) {
  test(`"${text}" is written as "${expected}"`, () => {
    assert.equal(normalizeNumbers(text), expected);
  });
}

const COMPARISONS = [
  ['forty newton metres', '40 Nm', 'equal'],
  ['fourteen newton meters', '40 newton-meters', 'conflict'],
  ['3/8"', 'three eighths inch', 'equal'],
  ['half an hour', '30 minutes', 'equal'],
  ['30 foot pounds', '40 newton meters', 'equal'],
  ['ten seconds', 'ten minutes', 'conflict'],
  ['150', 'between one hundred and two hundred psi', 'equal'],
  ['250 psi', '100-200 psi', 'conflict'],
  ['thirty seconds', 'at least 20 seconds', 'equal'],
  ['five seconds', 'at least 20 seconds', 'conflict'],
  ['minus eighteen degrees', '18°C', 'conflict'],
  ['1,200 rpm', 'twelve hundred rpm', 'equal'],
  ['ten minutes', '10 mm', 'unrelated'],
];

for (const [first, second, expected] of COMPARISONS) {
  test(`"${first}" and "${second}" compare as ${expected}`, () => {
    assert.equal(compareQuantities(listQuantities(first)[0], listQuantities(second)[0]), expected);
  });
}

test('part numbers and times of day are not quantities', () => {
  assert.deepEqual(listQuantities('the M8 bolt, WD-40, a 2nd one-way valve at 1:10'), []);
});

test('writing numbers as digits keeps their values', () => {
  const word = fc.constantFrom(...'one five twelve forty hundred and a half point psi to between the'.split(' '));
  const listValues = (text) => listQuantities(text).map(({min, max}) => [min, max]);
  const property = fc.property(fc.array(word, {maxLength: 4}), (words) => {
    assert.deepEqual(listValues(normalizeNumbers(words.join(' '))), listValues(words.join(' ')));
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});
