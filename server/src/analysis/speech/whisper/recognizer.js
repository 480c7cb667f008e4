import {SAMPLE_RATE} from '../../../base/media/audio.js';
import {BEAM_SIZE, searchBeams} from './beamSearch.js';
import {parseCheckpoint} from './checkpoint.js';
import {loadDecoder} from './decoder.js';
import {loadEncoder} from './encoder.js';
import {parseMelFilters} from './features.js';
import {createTokenizer, LANGUAGES, TOKENS} from './tokenizer.js';
import {createWords} from './wordTimes.js';

const MAX_PROMPT_TOKEN_COUNT = 96;
/** The decoder's context has 448 tokens. Scripts that take several tokens for a letter need about 10 a second. */
const MAX_TOKENS_PER_SEC = 11;
const MIN_TOKEN_LIMIT = 16;
/** Subtitles describe sounds and name speakers with these characters, and Whisper was trained on subtitles. */
const NON_SPEECH_PATTERN = /[()[\]{}<>*_|~^\\♩♪♫♬\p{Cc}]|^ ?-+$(?<=[ -]-)/u;
/** The threshold of Whisper's own decoder. */
const MAX_NO_SPEECH_PROBABILITY = 0.6;
const MIN_CERTAIN_LANGUAGE_PROBABILITY = 0.5;

function getLanguageToken(language) {
  return TOKENS.firstLanguage + LANGUAGES.indexOf(language);
}

function detectLanguage(logProbabilities) {
  const getScore = (language) => logProbabilities[getLanguageToken(language)];
  return LANGUAGES.reduce((best, language) => (getScore(language) > getScore(best) ? language : best));
}

/**
 * Builds Whisper from the bytes of its files. Resolves to `recognizeSpeech({samples, prompt, language})`, which takes
 * at most 30 s of 16-bit samples, and detects the language if none is given. It blocks its thread.
 */
export async function loadRecognizer(files, alignmentHeads) {
  const checkpoint = parseCheckpoint(files.checkpoint);
  const tokenizer = createTokenizer(files.vocabulary);
  const encodeAudio = await loadEncoder(checkpoint, parseMelFilters(files.melFilters, checkpoint.dimensions.n_mels));
  const createDecoder = await loadDecoder(checkpoint, alignmentHeads);
  const isAllowed = (token) => !NON_SPEECH_PATTERN.test(tokenizer.decodeTokens([token]));

  function listInitialTokens(prompt, language) {
    const promptTokens = tokenizer.encodeText(` ${prompt}`).slice(0, MAX_PROMPT_TOKEN_COUNT);
    return [
      ...(prompt ? [TOKENS.startOfPrompt, ...promptTokens] : []),
      TOKENS.startOfTranscript,
      getLanguageToken(language),
      TOKENS.transcribe,
      TOKENS.noTimestamps,
    ];
  }

  return async function recognizeSpeech({samples, prompt = '', language: givenLanguage}) {
    const maxTokenCount = Math.max(MIN_TOKEN_LIMIT, Math.ceil((MAX_TOKENS_PER_SEC * samples.length) / SAMPLE_RATE));
    const maxEntryCount = 1 + listInitialTokens(prompt, 'en').length + BEAM_SIZE * maxTokenCount;
    const decoder = createDecoder(await encodeAudio(samples), maxEntryCount);

    // The prompt would bias both predictions, so they are made without it.
    const {logProbabilities} = await decoder.startSequence([TOKENS.startOfTranscript]);
    const language = givenLanguage ?? detectLanguage(logProbabilities);
    const getProbability = (token) => Math.exp(logProbabilities[token]);
    if (getProbability(TOKENS.noSpeech) > MAX_NO_SPEECH_PROBABILITY) {
      return {words: [], language, isLanguageCertain: false};
    }

    // Given noise and a prompt, Whisper repeats the prompt with confidence.
    const isLanguageCertain = getProbability(getLanguageToken(language)) >= MIN_CERTAIN_LANGUAGE_PROBABILITY;
    const initialTokens = listInitialTokens(isLanguageCertain ? prompt : '', language);
    const decodedTokens = await searchBeams(decoder, initialTokens, {maxTokenCount, isAllowed});
    return {words: createWords(decodedTokens, {sampleCount: samples.length, tokenizer}), language, isLanguageCertain};
  };
}
