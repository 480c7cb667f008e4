import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createRecognizedTranscript,
  generateFromRecording,
  generateFromSentences,
  listTitles,
} from './support/recordings.js';

const generateFromSpeech = (sentences, {pauseSec, ...options} = {}) =>
  generateFromRecording({transcript: createRecognizedTranscript(sentences, {pauseSec}), ...options});

test('corrects a doubtful noun to a part that sounds alike', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now wrap the palate/0.8'])), ['Wrap the pallet']);
});

test('flags a step whose title holds a corrected word', () => {
  assert.equal(generateFromSpeech(['now wrap the palate/0.95']).steps[0].needsReview, true);
});

test('keeps a noun that the recognizer is sure of', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now inspect the palate'])), ['Inspect the palate']);
});

test('corrects a word in the position of a verb', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['next wife/0.9 the counter'])), ['Wipe the counter']);
});

test('corrects one word of a tool name', () => {
  assert.deepEqual(generateFromSpeech(['now turn the union with the pipe ranch/0.6']).tools, ['Pipe wrench']);
});

test('prefers a word of the title', () => {
  const sop = generateFromSpeech(['then clean the cattle/0.95'], {title: 'Descale a kettle'});

  assert.equal(sop.steps[0].title, 'Clean the kettle');
});

test('never corrects a number', () => {
  assert.match(generateFromSpeech(['now press the nine/0.4 button']).steps[0].title, /nine/);
});

test('does not correct a transcript that has no confidences', () => {
  assert.deepEqual(listTitles(generateFromSentences(['now wrap the palate'])), ['Wrap the palate']);
});

test('leaves an unclear object out of the title', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now/0.6 remove the/0.6 senators/0.5'])), [
    'Remove as shown at 0:01',
  ]);
});

test('masks an obscenity', () => {
  assert.equal(
    generateFromSpeech(['now knock the fuck into the bin']).steps[0].detail,
    'Knock the [unclear] into the bin.',
  );
});

test('restores a prefix that was heard as "and"', () => {
  assert.deepEqual(listTitles(generateFromSpeech(["i'm and plugging the charger"])), ['Unplug the charger']);
});

test('splits a run-on utterance at cue words', () => {
  const sop = generateFromSpeech([
    'first we open the side door and after that we remove the old filter and finally we wipe the frame',
  ]);

  assert.deepEqual(listTitles(sop), ['Open the side door', 'Remove the old filter', 'Wipe the frame']);
});

test('joins a sentence across a hesitation', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now remove the', 'rear cover'], {pauseSec: 1.5})), [
    'Remove the rear cover',
  ]);
});

test('restores an article that was heard as a preposition', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now remove for/0.7 side panel'])), ['Remove the side panel']);
});

test('reads a contraction after an article as the noun that sounds the same', () => {
  assert.deepEqual(listTitles(generateFromSpeech(["now spin the front we'll"])), ['Spin the front wheel']);
});

test('keeps a contraction that opens a clause', () => {
  const {steps} = generateFromSpeech(["now keep the old one we'll need it"]);

  assert.match(steps[0].detail, /we'll need it/);
});

test('keeps a preposition that starts a purpose', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now remove for/0.8 cleaning'])), ['Remove for cleaning']);
});

test('ends a title before unclear words when the narration is unclear', () => {
  const sop = generateFromSpeech(['now/0.5 pull the plug out for/0.5 the/0.5 senators/0.7']);

  assert.deepEqual(listTitles(sop), ['Pull the plug out']);
});

test('separates a warning from the instruction that runs into it', () => {
  const {steps} = generateFromSpeech(['now press the red button be careful the water may spray']);

  assert.equal(steps[0].caution, 'Be careful, the water may spray.');
});

test('flags a step whose detail holds an unclear word', () => {
  const {steps} = generateFromSpeech(['now close the valve', 'it takes about forty/0.5 seconds to stop']);

  assert.equal(steps[0].needsReview, true);
});

test('makes no title of a vague verb when the narration is unclear', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['now/0.3 get the/0.6 cable'])), ['Follow the video from 0:01']);
});

test('restores "how to" in the introduction', () => {
  const sop = generateFromSpeech([
    'this is how can drain the boiler to keep the pipes from freezing',
    'first open the tap',
  ]);

  assert.equal(sop.purpose, 'How to drain the boiler to keep the pipes from freezing.');
});
