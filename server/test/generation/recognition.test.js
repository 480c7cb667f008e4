import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createRecognizedTranscript, generateFromRecording, listTitles} from './support/recordings.js';

const generateFromSpeech = (sentences, {pauseSec, ...options} = {}) =>
  generateFromRecording({transcript: createRecognizedTranscript(sentences, {pauseSec}), ...options});

test('flags a step whose title holds a word of low confidence', () => {
  assert.equal(generateFromSpeech(['Now wrap the palate./0.1']).steps[0].needsReview, true);
});

test('flags a step whose detail holds a number of low confidence', () => {
  const {steps} = generateFromSpeech(['Now close the valve.', 'It takes about forty/0.5 seconds to stop.']);

  assert.equal(steps[0].needsReview, true);
});

test('flags even a confident step when most of the narration is unclear', () => {
  const {steps} = generateFromSpeech([
    'First, close the valve.',
    'Next,/0.4 drain/0.4 the/0.4 water/0.4 into/0.4 the/0.4 tray./0.4',
  ]);

  assert.equal(steps[0].needsReview, true);
});

test('masks an obscenity', () => {
  assert.deepEqual(listTitles(generateFromSpeech(['Now knock the fuck into the bin.'])), [
    'Knock the [unclear] into the bin',
  ]);
});

test('splits a run-on utterance at sequence words', () => {
  const sop = generateFromSpeech([
    'first we open the side door and after that we remove the old filter and finally we wipe the frame',
  ]);

  assert.deepEqual(listTitles(sop), ['Open the side door', 'Remove the old filter', 'Wipe the frame']);
});

test('joins a sentence across a hesitation', () => {
  const sop = generateFromSpeech(['now remove the', 'rear cover'], {pauseSec: 1.5});

  assert.deepEqual(listTitles(sop), ['Remove the rear cover']);
});

test('separates a warning from the instruction that runs into it', () => {
  const {steps} = generateFromSpeech(['now press the red button be careful the water may spray']);

  assert.equal(steps[0].caution, 'Be careful the water may spray.');
});

const FRENCH_NARRATION = ["D'abord, fermez l'arrivée d'eau.", 'Ensuite, dévissez le boîtier du filtre.'];

test("titles steps in another language with the speaker's own sentences", () => {
  assert.deepEqual(listTitles(generateFromSpeech(FRENCH_NARRATION, {language: 'fr'})), [
    "D'abord, fermez l'arrivée d'eau",
    'Ensuite, dévissez le boîtier du filtre',
  ]);
});

test('flags every step in another language', () => {
  const {steps} = generateFromSpeech(FRENCH_NARRATION, {language: 'fr'});

  assert.ok(steps.every(({needsReview}) => needsReview));
});

test('cuts narration in another language at a marker', () => {
  const {steps} = generateFromSpeech(FRENCH_NARRATION, {language: 'fr', pauseSec: 0.2, markerSecs: [2.7]});

  assert.equal(steps[1].title, 'Ensuite, dévissez le boîtier du filtre');
});
