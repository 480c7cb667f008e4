import pLimit from 'p-limit';
import {joinChunkSamples, planChunks, restoreWordTimes} from './chunks.js';
import {normalizeGain} from './gain.js';
import {createNarration} from './narration.js';

const DEFAULT_THREAD_POOL_SIZE = 4;

/** Recognizers run on libuv's thread pool. One of its threads stays free for file access and password hashing. */
function getRecognizerCount(threadCount) {
  const threadPoolSize = Number(process.env.UV_THREADPOOL_SIZE) || DEFAULT_THREAD_POOL_SIZE;
  return Math.max(1, Math.min(threadCount, threadPoolSize - 1));
}

export function createVoskTranscriber({modelDirectory, threadCount}) {
  const recognizerCount = getRecognizerCount(threadCount);
  let poolPromise;

  function getPool() {
    poolPromise ??= import('./recognizerPool.js').then(({createRecognizerPool}) =>
      createRecognizerPool({modelDirectory, threadCount: recognizerCount}),
    );
    return poolPromise;
  }

  return {
    warmUp: getPool,

    async transcribeSamples(samples, {signal, onProgress} = {}) {
      const pool = await getPool();
      const chunks = planChunks(samples);
      let finishedCount = 0;
      // Each video queues only a few chunks at a time, so a short video does not wait for the end of a long one.
      const wordsByChunk = await pLimit(recognizerCount).map(chunks, async (chunk) => {
        const words = await pool.recognizeWords(normalizeGain(joinChunkSamples(samples, chunk)), {signal});
        finishedCount += 1;
        onProgress?.(finishedCount / chunks.length);
        return words.map((word) => restoreWordTimes(word, chunk));
      });
      return createNarration(wordsByChunk.flat());
    },

    async close() {
      const pool = await poolPromise?.catch(() => undefined);
      await pool?.close();
    },
  };
}
