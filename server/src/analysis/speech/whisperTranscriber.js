import pLimit from 'p-limit';
import {joinChunkSamples, planChunks, restoreWordTimes} from './chunks.js';
import {createNarration, getMeanConfidence} from './narration.js';
import {createPrompt} from './prompt.js';
import {findSkippedRanges, findVoiceRanges} from './voice/ranges.js';

/** Where the language is in doubt the sound is often no speech at all, so its words need this mean confidence. */
const MIN_CONFIDENCE_IN_DOUBT = 0.6;

/** Returns the language in which the most was recognized with confidence, or undefined if there are no words. */
function selectLanguage(results) {
  const weights = new Map();
  for (const {language, words} of results) {
    words.forEach((word) => weights.set(language, (weights.get(language) ?? 0) + word.text.length * word.confidence));
  }
  return [...weights.keys()].sort((first, second) => weights.get(second) - weights.get(first))[0];
}

function listSpokenWords(results) {
  return results
    .filter(({isLanguageCertain, words}) => isLanguageCertain || getMeanConfidence(words) >= MIN_CONFIDENCE_IN_DOUBT)
    .flatMap((result) => result.words);
}

/** A transcriber that runs Whisper on the analysis threads. `model` is `{directory, name}`. */
export function createWhisperTranscriber({model, workerPool}) {
  return {
    warmUp: () => workerPool.runTaskOnEachThread('loadSpeechModel', model),

    async transcribeSamples(samples, {speechContext, signal, onProgress} = {}) {
      const prompt = createPrompt(speechContext);
      const voiceProbabilities = await workerPool.runTask('detectVoice', samples, {signal});
      const chunks = planChunks(findVoiceRanges(voiceProbabilities));
      // Each video queues only a few chunks at a time, so a short video does not wait for the end of a long one.
      const limit = pLimit(workerPool.threadCount);
      let finishedCount = 0;

      async function recognizeChunk(chunk, language) {
        const input = {model, samples: joinChunkSamples(samples, chunk), prompt, language};
        const result = await workerPool.runTask('recognizeSpeech', input, {signal});
        return {...result, chunk, words: result.words.map((word) => restoreWordTimes(word, chunk))};
      }

      const firstResults = await limit.map(chunks, async (chunk) => {
        const result = await recognizeChunk(chunk);
        finishedCount += 1;
        onProgress?.(finishedCount / chunks.length);
        return result;
      });
      // One chunk of accented or noisy speech is easily taken for another language.
      const language = selectLanguage(firstResults);
      const results = await limit.map(firstResults, (result) =>
        result.language === language || result.words.length === 0 ? result : recognizeChunk(result.chunk, language),
      );
      const words = listSpokenWords(results);

      // Whisper sometimes skips a sentence, or stops before the end of its window.
      const skippedChunks = language ? planChunks(findSkippedRanges(voiceProbabilities, words)) : [];
      const addedWords = listSpokenWords(await limit.map(skippedChunks, (chunk) => recognizeChunk(chunk, language)));
      const allWords = [...words, ...addedWords].sort((first, second) => first.startSec - second.startSec);
      return createNarration(allWords, language);
    },
  };
}
