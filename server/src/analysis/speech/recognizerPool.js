import pLimit from 'p-limit';
import {SAMPLE_RATE} from '../../base/media/audio.js';
import * as vosk from './libvosk.js';
import {loadSpeechModel} from './modelLoading.js';

/** Short calls let other work onto the thread pool, and let an abort take effect. */
const SAMPLES_PER_CALL = SAMPLE_RATE;
/** A recognizer caches the part of the search graph that it has expanded: it gets faster, and larger, with use. */
const MAX_SAMPLES_PER_RECOGNIZER = 10 * 60 * SAMPLE_RATE;

/**
 * Decodes `samples` as one utterance. People pause within sentences while they work, and a restart at each pause would
 * cost the language model its context.
 */
async function decodeSamples(recognizer, samples, signal) {
  for (let offset = 0; offset < samples.length; offset += SAMPLES_PER_CALL) {
    signal?.throwIfAborted();
    const slice = samples.subarray(offset, offset + SAMPLES_PER_CALL);
    const status = await vosk.acceptSamples(recognizer.handle, slice, slice.length);
    if (status < 0) {
      throw new Error(`vosk_recognizer_accept_waveform_s returned ${status} at sample ${offset}`);
    }
  }
  const {result = []} = JSON.parse(await vosk.getFinalResult(recognizer.handle));
  // Vosk counts time from the first sample that the recognizer ever received.
  const originSec = recognizer.sampleCount / SAMPLE_RATE;
  recognizer.sampleCount += samples.length;
  return result.map(({word, start, end, conf}) => ({
    text: word,
    startSec: start - originSec,
    endSec: end - originSec,
    confidence: conf,
  }));
}

/** Loads a Vosk model once, and shares it between at most `threadCount` recognizers. */
export async function createRecognizerPool({modelDirectory, threadCount}) {
  const model = await loadSpeechModel(modelDirectory);
  const limit = pLimit(threadCount);
  const idleRecognizers = [];
  const pendingTasks = new Set();

  async function createRecognizer() {
    const handle = await vosk.createRecognizer(model, SAMPLE_RATE);
    if (!handle) {
      throw new Error(`vosk_recognizer_new failed for the model in ${modelDirectory}`);
    }
    vosk.setWordTimes(handle, 1);
    return {handle, sampleCount: 0};
  }

  async function runRecognizer(samples, signal) {
    signal?.throwIfAborted();
    const recognizer = idleRecognizers.pop() ?? (await createRecognizer());
    let isReusable = false;
    try {
      const words = await decodeSamples(recognizer, samples, signal);
      isReusable = recognizer.sampleCount < MAX_SAMPLES_PER_RECOGNIZER;
      return words;
    } finally {
      if (isReusable) {
        idleRecognizers.push(recognizer);
      } else {
        await vosk.freeRecognizer(recognizer.handle);
      }
    }
  }

  return {
    /** Resolves to the words in `samples`, timed from the first sample. */
    recognizeWords(samples, {signal} = {}) {
      const task = limit(runRecognizer, samples, signal).finally(() => pendingTasks.delete(task));
      pendingTasks.add(task);
      return task;
    },

    async close() {
      await Promise.allSettled(pendingTasks);
      await Promise.all(idleRecognizers.splice(0).map(({handle}) => vosk.freeRecognizer(handle)));
      await vosk.freeModel(model);
    },
  };
}
