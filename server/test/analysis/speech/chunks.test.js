import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {countSamples, planChunks, restoreWordTimes} from '../../../src/analysis/speech/chunks.js';
import {SAMPLE_RATE} from '../../../src/base/media/audio.js';

/** Returns samples with a tone that pulses like syllables during the seconds for which `hasSound` is true. */
function createSamples(durationSec, hasSound) {
  return new Int16Array(durationSec * SAMPLE_RATE).map((_, index) => {
    const timeSec = index / SAMPLE_RATE;
    return hasSound(Math.floor(timeSec)) ? (timeSec % 0.4 < 0.2 ? 8000 : 500) * Math.sin(index) : 0;
  });
}

test('plans no recognition for silence', () => {
  assert.deepEqual(planChunks(createSamples(10, () => false)), []);
});

test('cuts continuous speech at a pause', () => {
  const samples = createSamples(50, () => true).fill(0, 22 * SAMPLE_RATE, 22.4 * SAMPLE_RATE);

  const [firstChunk] = planChunks(samples);

  assert.equal(Math.floor(firstChunk.at(-1).end / SAMPLE_RATE), 22);
});

test('covers every second of sound once, in chunks of at most 30 s', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), {minLength: 1, maxLength: 80, size: 'max'}), (soundBySecond) => {
      const chunks = planChunks(createSamples(soundBySecond.length, (second) => soundBySecond[second]));

      assert.ok(chunks.every((chunk) => countSamples(chunk) <= 30 * SAMPLE_RATE));
      for (const second of [...soundBySecond.keys()].filter((index) => soundBySecond[index])) {
        const sampleIndex = (second + 0.5) * SAMPLE_RATE;
        assert.equal(chunks.flat().filter(({start, end}) => start <= sampleIndex && sampleIndex < end).length, 1);
      }
    }),
    {seed: 1, numRuns: 15},
  );
});

test('adds the skipped silence back to the times of a word', () => {
  const chunk = [
    {start: 10 * SAMPLE_RATE, end: 12 * SAMPLE_RATE},
    {start: 60 * SAMPLE_RATE, end: 63 * SAMPLE_RATE},
  ];

  assert.deepEqual(restoreWordTimes({startSec: 2.5, endSec: 3}, chunk), {startSec: 60.5, endSec: 61});
});
