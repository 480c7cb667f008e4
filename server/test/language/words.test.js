import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getContentStems, getStem, splitWords} from '../../src/analysis/language/words.js';
import {findActionVerb} from '../../src/analysis/language/verbs.js';

test('expands contractions into words', () => {
  assert.deepEqual(splitWords('I’m gonna, don’t'), ['i', 'am', 'going', 'to', 'do', 'not']);
});

test('keeps decimals, fractions and hyphenated words whole', () => {
  assert.deepEqual(splitWords('A 2.5 mm T-handle, 3/4 in.'), ['a', '2.5', 'mm', 't-handle', '3/4', 'in']);
});

test('gives an irregular verb the stem of its base form', () => {
  assert.equal(getStem('took'), getStem('taking'));
});

test('leaves stop words out of the content stems', () => {
  assert.deepEqual(getContentStems('Now we just wipe the lids'), ['wipe', 'lid']);
});

for (const [word, base] of [
  ['taping', 'tape'],
  ['tapping', 'tap'],
  ['dries', 'dry'],
  ['wrung', 'wring'],
]) {
  test(`reads "${word}" as a form of "${base}"`, () => {
    assert.equal(findActionVerb(word).base, base);
  });
}
