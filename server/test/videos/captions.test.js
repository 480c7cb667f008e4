import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createCaptions, formatWebVtt} from '../../src/features/videos/captions.js';

function createSegment(wordCount) {
  const words = Array.from({length: wordCount}, (_, index) => ({
    text: `w${index}`,
    startSec: index,
    endSec: index + 1,
  }));
  return {startSec: 0, endSec: wordCount, text: words.map(({text}) => text).join(' '), words};
}

test('keeps every word, in captions of at most 12 words', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 200}), (wordCount) => {
      const segment = createSegment(wordCount);

      const texts = createCaptions([segment]).map(({text}) => text);

      assert.equal(texts.join(' '), segment.text);
      assert.ok(texts.every((text) => text.split(' ').length <= 12));
    }),
    {seed: 1},
  );
});

test('times each caption by its words', () => {
  const times = createCaptions([createSegment(14)]).map(({startSec, endSec}) => [startSec, endSec]);

  assert.deepEqual(times, [
    [0, 7],
    [7, 14],
  ]);
});

test('keeps markup and blank lines in a cue from being interpreted', () => {
  const text = formatWebVtt([{startSec: 61.25, endSec: 62, text: '<b> a --> b\n\n& c'}]);

  assert.equal(text, 'WEBVTT\n\n00:01:01.250 --> 00:01:02.000\n&lt;b&gt; a --&gt; b &amp; c\n');
});
