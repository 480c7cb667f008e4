import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {splitWords} from '../../src/analysis/language/words.js';
import {
  createFrames,
  createRecognizedTranscript,
  createTranscript,
  generateFromRecording,
} from './support/recordings.js';

const SETTINGS = {seed: 20, numRuns: 60};
const WORDS =
  "first next now then and so the a your it is are to of with on off never don't careful hot remove removed cutting give take make sure wrench cap nut need you we i'm gonna today thanks after kind um twenty point constructor __proto__ , . ? 3/4 é 扳手".split(
    ' ',
  );

const wordArbitrary = fc.oneof(
  {weight: 30, arbitrary: fc.constantFrom(...WORDS)},
  fc.string({unit: 'grapheme'}),
  fc.constant('x'.repeat(300)),
);
const sentenceArbitrary = fc
  .array(wordArbitrary, {minLength: 1, maxLength: 30, size: 'max'})
  .map((words) => words.join(' '));
const sentencesArbitrary = fc.array(sentenceArbitrary, {maxLength: 30, size: 'max'});

const recordingArbitrary = fc
  .record({
    sentences: sentencesArbitrary,
    pauseSec: fc.constantFrom(0, 0.7, 3, 70),
    isRecognized: fc.boolean(),
    markerSecs: fc.oneof(fc.constant([]), fc.array(fc.double({min: 0, max: 400, noNaN: true}))),
    sceneSecs: fc.array(fc.integer({min: 3, max: 90}), {maxLength: 6}),
    title: fc.string({unit: 'grapheme', minLength: 3}),
  })
  .map(({sentences, pauseSec, isRecognized, sceneSecs, ...rest}) => {
    const doubtfulSentences = sentences.map((text) => text.replaceAll('/', '').replace(/(\w{3}) /g, '$1/0.7 '));
    const transcript = isRecognized
      ? createRecognizedTranscript(doubtfulSentences, {pauseSec})
      : createTranscript(sentences, {pauseSec});
    return {
      ...rest,
      transcript,
      frames: createFrames(sceneSecs),
      durationSec: Math.max(5, transcript.at(-1)?.endSec ?? 0),
    };
  });

test('gives 1 to 60 steps in order within the video, for any recording', () => {
  fc.assert(
    fc.property(recordingArbitrary, (recording) => {
      const {steps} = generateFromRecording(recording);

      assert.ok(steps.length >= 1 && steps.length <= 60);
      steps.forEach(({startSec, endSec, imageSec}, index) => {
        assert.ok(startSec >= (steps[index - 1]?.endSec ?? 0));
        assert.ok(startSec <= imageSec && imageSec < endSec && endSec <= recording.durationSec);
      });
    }),
    SETTINGS,
  );
});

test('keeps every text within its limit, for any recording', () => {
  fc.assert(
    fc.property(recordingArbitrary, (recording) => {
      const {purpose, tools, steps} = generateFromRecording(recording);

      assert.ok(purpose.length <= 1000 && tools.every((tool) => tool.length <= 80));
      for (const {title, detail, caution} of steps) {
        assert.ok(title.length > 0 && title.length <= 120 && detail.length <= 2000 && (caution ?? '').length <= 500);
      }
    }),
    SETTINGS,
  );
});

test('names only tools whose words were said', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.constantFrom(...WORDS), {minLength: 1})), (wordLists) => {
      const sentences = wordLists.map((words) => words.join(' '));
      const transcriptWords = new Set(sentences.flatMap(splitWords));

      const {tools} = generateFromRecording({transcript: createTranscript(sentences), durationSec: 600});

      assert.deepEqual(
        tools.flatMap(splitWords).filter((word) => !transcriptWords.has(word)),
        [],
      );
    }),
    SETTINGS,
  );
});
