import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {countSamples, planChunks, restoreWordTimes} from '../../../src/analysis/speech/chunks.js';
import {findSkippedRanges, findVoiceRanges, FRAME_SIZE} from '../../../src/analysis/speech/voice/ranges.js';
import {SAMPLE_RATE} from '../../../src/base/media/audio.js';

const FRAMES_PER_SEC = SAMPLE_RATE / FRAME_SIZE;

/** Returns the voice detector's output for audio that has speech at the times for which `hasSpeech` is true. */
function createProbabilities(durationSec, hasSpeech) {
  return Float32Array.from({length: durationSec * FRAMES_PER_SEC}, (_, index) => +hasSpeech(index / FRAMES_PER_SEC));
}

function planVoiceChunks(durationSec, hasSpeech) {
  return planChunks(findVoiceRanges(createProbabilities(durationSec, hasSpeech)));
}

test('plans no recognition for silence', () => {
  assert.deepEqual(
    planVoiceChunks(10, () => false),
    [],
  );
});

test('cuts continuous speech at a pause', () => {
  const [firstChunk] = planVoiceChunks(50, (timeSec) => timeSec < 22 || timeSec > 22.3);

  assert.equal(Math.floor(firstChunk.at(-1).end / SAMPLE_RATE), 22);
});

test('covers every second of speech once, in chunks of at most 30 s', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), {minLength: 1, maxLength: 200, size: 'max'}), (speechBySecond) => {
      const chunks = planVoiceChunks(speechBySecond.length, (timeSec) => speechBySecond[Math.floor(timeSec)]);

      assert.ok(chunks.every((chunk) => countSamples(chunk) <= 30 * SAMPLE_RATE));
      for (const second of [...speechBySecond.keys()].filter((index) => speechBySecond[index])) {
        const sampleIndex = (second + 0.5) * SAMPLE_RATE;
        assert.equal(chunks.flat().filter(({start, end}) => start <= sampleIndex && sampleIndex < end).length, 1);
      }
    }),
    {seed: 1, numRuns: 50},
  );
});

test('finds the speech that has no words', () => {
  const words = [
    {startSec: 0, endSec: 3},
    {startSec: 3.4, endSec: 6},
  ];

  const ranges = findSkippedRanges(
    createProbabilities(10, () => true),
    words,
  );

  assert.deepEqual(
    ranges.map(({start, end}) => [start, end].map((index) => Math.round(index / SAMPLE_RATE))),
    [[6, 10]],
  );
});

test('adds the skipped silence back to the times of a word', () => {
  const chunk = [
    {start: 10 * SAMPLE_RATE, end: 12 * SAMPLE_RATE},
    {start: 60 * SAMPLE_RATE, end: 63 * SAMPLE_RATE},
  ];

  assert.deepEqual(restoreWordTimes({startSec: 2.5, endSec: 3}, chunk), {startSec: 60.5, endSec: 61});
});
