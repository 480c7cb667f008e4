import {toFile} from 'openai';
import {encodeWav, SAMPLE_RATE} from '../../base/media/audio.js';
import {createEmptyNarration} from '../speech/narration.js';
import {createPrompt} from '../speech/prompt.js';
import {findVoiceRanges, groupRanges} from '../speech/voice/ranges.js';
import {LANGUAGES} from '../speech/whisper/tokenizer.js';
import {createModelServerClient} from './client.js';

/** 5 minutes of WAV are 9.6 MB; vLLM refuses more than 25 MB by default. */
const MAX_REQUEST_SEC = 5 * 60;
const LANGUAGE_NAMES = new Intl.DisplayNames('en', {type: 'language'});
/** Whisper describes sounds as "[MUSIC]", "(drilling)" or "♪". */
const SOUND_DESCRIPTION_PATTERN = /\[[^\]]*\]|^\s*\([^)]*\)\s*$|♪/gu;

/** The thresholds are those that Whisper's own decoder uses to detect silence. */
function isProbablySilence(segment) {
  return segment.no_speech_prob > 0.6 && segment.avg_logprob < -1;
}

/** Some servers give a language's code, and others its English name. */
function readLanguage(response) {
  const value = response.language?.toLowerCase();
  return LANGUAGES.find((code) => value === code || value === LANGUAGE_NAMES.of(code).toLowerCase()) ?? null;
}

/** Returns a response's segments in video time, without those that a model made up for silence or noise. */
function readSegments(response, ranges) {
  const startSec = ranges[0].start / SAMPLE_RATE;
  const endSec = ranges.at(-1).end / SAMPLE_RATE;
  if (!Array.isArray(response?.segments) && typeof response?.text !== 'string') {
    throw new Error('the transcription response has neither "segments" nor "text"');
  }
  const segments = response.segments?.length ? response.segments : [{start: 0, text: response.text ?? ''}];
  const overlapsSound = (segment) =>
    ranges.some(({start, end}) => segment.startSec < end / SAMPLE_RATE && segment.endSec > start / SAMPLE_RATE);
  return segments
    .filter((segment) => !isProbablySilence(segment))
    .map((segment) => ({
      startSec: startSec + Math.max(0, segment.start),
      endSec: Math.min(endSec, startSec + (segment.end ?? Infinity)),
      text: segment.text.replace(SOUND_DESCRIPTION_PATTERN, '').replaceAll('\0', '').trim(),
    }))
    .filter((segment) => /[\p{L}\p{N}]/u.test(segment.text) && overlapsSound(segment));
}

/** A transcriber for an OpenAI-compatible `/audio/transcriptions` endpoint. */
export function createServerTranscriber({model, language, ...connection}, {workerPool}) {
  const client = createModelServerClient(connection);

  async function transcribeRanges(samples, ranges, {prompt, signal}) {
    const wav = await encodeWav(samples.subarray(ranges[0].start, ranges.at(-1).end), {signal});
    const body = {
      file: await toFile(wav, 'audio.wav', {type: 'audio/wav'}),
      model,
      ...(language && {language}),
      ...(prompt && {prompt}),
      response_format: 'verbose_json',
      temperature: 0,
      // Without this field whisper.cpp breaks segments in the middle of words.
      split_on_word: true,
      // Without this field speaches returns one segment for every 30 s.
      without_timestamps: false,
    };
    const response = await client.request((openai) => openai.audio.transcriptions.create(body, {signal}));
    return {segments: readSegments(response, ranges), language: readLanguage(response)};
  }

  return {
    async transcribeSamples(samples, {speechContext, signal, onProgress} = {}) {
      const isTooLong = (ranges) => ranges.at(-1).end - ranges[0].start > MAX_REQUEST_SEC * SAMPLE_RATE;
      const voiceProbabilities = await workerPool.runTask('detectVoice', samples, {signal});
      const groups = groupRanges(findVoiceRanges(voiceProbabilities), isTooLong);
      const results = [];
      // whisper.cpp answers one request at a time.
      for (const ranges of groups) {
        results.push(await transcribeRanges(samples, ranges, {prompt: createPrompt(speechContext), signal}));
        onProgress?.(results.length / groups.length);
      }
      const transcript = results.flatMap((result) => result.segments);
      if (transcript.length === 0) {
        return createEmptyNarration('absent');
      }
      const [longestResult] = results.toSorted((first, second) => second.segments.length - first.segments.length);
      return {narrationStatus: 'understood', language: longestResult.language, transcript};
    },

    close: client.close,
  };
}
