import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseText, parseTranscript} from '../../src/analysis/language/index.js';
import {joinWords} from '../../src/analysis/language/tokens.js';

const parseClauses = (text) => parseText(text).flatMap(({clauses}) => clauses);

for (const [text, expected] of Object.entries({
  'Drain the drain.': ['drain', null, 'the drain'],
  "so we're going to go ahead and turn the burner off": ['turn', 'off', 'the burner'],
  'Put on the gloves.': ['put', 'on', 'the gloves'],
  'The cap is then removed from the probe.': ['remove', null, 'the cap'],
  'I started by cutting the nuts and bolts.': ['cut', null, 'the nuts and bolts'],
})) {
  test(`finds the verb, particle and object of "${text}"`, () => {
    const [{action, object}] = parseClauses(text);

    assert.deepEqual([action.lemma, action.particle, joinWords(object)], expected);
  });
}

test('attaches a condition to the clause that it restricts', () => {
  const [clause] = parseClauses('Lock the lid unless the tank is wet.');

  assert.equal(joinWords(clause.condition.tokens), 'unless the tank is wet');
});

test('lists the quantities of a clause', () => {
  const [{quantities}] = parseClauses('wait twenty five to thirty minutes');

  assert.deepEqual([quantities[0].min, quantities[0].max], [25, 30]);
});

test('removes fillers and repeated words', () => {
  assert.equal(parseText('um pull the the plug you know')[0].text, 'pull the plug');
});

test('joins the segments of one punctuated sentence', () => {
  const sentences = parseTranscript([
    {startSec: 0, endSec: 2, text: 'Remove the screws'},
    {startSec: 3, endSec: 5, text: 'with the driver.'},
  ]);

  assert.deepEqual(
    sentences.map(({text}) => text),
    ['Remove the screws with the driver'],
  );
});

for (const [text, kind] of Object.entries({
  'Now slide the bearing onto the shaft.': 'instruction',
  'You will need a chisel and a mallet.': 'tool',
  'Be careful, the edge can cut your fingers.': 'warning',
  'Thanks for watching, see you next time.': 'chatter',
})) {
  test(`classifies "${text}" as ${kind}`, () => {
    assert.ok(parseText(text)[0].kinds[kind] > 0.5);
  });
}

test('puts each token in exactly one clause, for any text', () => {
  const words = 'the cap is to and not if you turn off going by so that it drain , . one and a half'.split(' ');
  const textArbitrary = fc.array(fc.constantFrom(...words), {size: 'medium'}).map((parts) => parts.join(' '));

  fc.assert(
    fc.property(textArbitrary, (text) => {
      for (const {tokens, clauses} of parseText(text)) {
        assert.deepEqual(
          clauses.flatMap((clause) => clause.tokens),
          tokens,
        );
      }
    }),
    {seed: 7, numRuns: 300},
  );
});
