import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createNarration} from '../../../src/analysis/speech/narration.js';
import {searchBeams} from '../../../src/analysis/speech/whisper/beamSearch.js';
import {TOKENS} from '../../../src/analysis/speech/whisper/tokenizer.js';

const {endOfText} = TOKENS;

/** Searches a model in which `getProbabilities(tokens)` gives the probability of each next token. */
async function searchTokens(getProbabilities) {
  function predict(tokens) {
    const logProbabilities = new Float32Array(endOfText + 1).fill(-20);
    for (const [token, probability] of Object.entries(getProbabilities(tokens))) {
      logProbabilities[token] = Math.log(probability);
    }
    return {entries: tokens, logProbabilities};
  }
  const decoder = {
    startSequence: predict,
    extendSequences: (extensions) => extensions.map(({entries, token}) => predict([...entries, token])),
  };
  return (await searchBeams(decoder, [], {maxTokenCount: 200, isAllowed: () => true})).map(({token}) => token);
}

function createWords(text, {startSec = 0, wordSec = 0.3, confidence = 0.9} = {}) {
  return text.split(' ').map((word, index) => {
    return {text: word, startSec: startSec + index * wordSec, endSec: startSec + (index + 1) * wordSec, confidence};
  });
}

const listTexts = (words) => createNarration(words, 'en').transcript.map((segment) => segment.text);

test('prefers the best sequence to the best first token', async () => {
  const probabilities = {'': {1: 0.6, 2: 0.4}, 1: {3: 0.3, 4: 0.3}, 2: {3: 1}};

  assert.deepEqual(await searchTokens((tokens) => probabilities[tokens] ?? {[endOfText]: 1}), [2, 3, endOfText]);
});

test('ends a loop', async () => {
  const tokens = await searchTokens((previous) => ({[previous.length % 2]: 0.999, [endOfText]: 0.001}));

  assert.equal(tokens.length, 12);
});

test('starts a segment after a sentence, but not after an abbreviation', () => {
  assert.deepEqual(listTexts(createWords('Ask Mr. Lee. Open the valve.')), ['Ask Mr. Lee.', 'Open the valve.']);
});

test('starts a segment after a pause', () => {
  const words = [...createWords('Open the valve'), ...createWords('and wait.', {startSec: 3})];

  assert.deepEqual(listTexts(words), ['Open the valve', 'and wait.']);
});

test('drops a sentence that nobody could say in its time', () => {
  const words = [
    ...createWords('Open the valve.'),
    ...createWords('Thanks for watching!', {startSec: 1, wordSec: 0.02}),
  ];

  assert.deepEqual(listTexts(words), ['Open the valve.']);
});

test('reports words of low confidence as unintelligible', () => {
  const narration = createNarration(createWords('Five to the domino trucks.', {confidence: 0.3}), 'en');

  assert.deepEqual(narration, {narrationStatus: 'unintelligible', language: null, transcript: []});
});
