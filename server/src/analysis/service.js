import os from 'node:os';
import {probeMedia} from '../base/media/probe.js';
import {ingestVideo, transcribeMedia} from './ingestion.js';
import {createServerAnalyzer} from './modelServers/analyzer.js';
import {createServerTranscriber} from './modelServers/transcriber.js';
import {generateValidSop, scoreAttempt} from './operations.js';
import {createVoskTranscriber} from './speech/voskTranscriber.js';
import {createWorkerPool} from './workerPool.js';

/** Each analysis thread holds its own copy of the image and language models. */
const MAX_WORKER_THREAD_COUNT = 2;

function createTranscriber({transcriptionServer, speechModelDirectory}, threadCount) {
  if (transcriptionServer) {
    return createServerTranscriber(transcriptionServer);
  }
  return speechModelDirectory ? createVoskTranscriber({modelDirectory: speechModelDirectory, threadCount}) : null;
}

function createAnalyzer({analyzerServer}, {workerPool, logger}) {
  if (analyzerServer) {
    return createServerAnalyzer(analyzerServer, {workerPool, logger});
  }
  return {
    generateSop: ({signal, ...input}) => workerPool.runTask('generateSop', input, {signal}),
    compareAttempt: ({signal, ...input}) => workerPool.runTask('compareAttempt', input, {signal}),
  };
}

/**
 * The entry point of analysis, for the worker and for bin/analyze.js. Create one per process: it keeps the models
 * loaded. Its methods reject with `AnalysisError` when the recording is at fault, and with `OutageError` when a model
 * server may answer later.
 * @param {object} settings From `readAnalysisSettings`.
 */
export function createAnalysisService(settings, {logger} = {}) {
  const threadCount = settings.threadCount ?? os.availableParallelism();
  const workerPool = createWorkerPool({threadCount: Math.min(MAX_WORKER_THREAD_COUNT, Math.ceil(threadCount / 2))});
  const transcriber = createTranscriber(settings, threadCount);
  const analyzer = createAnalyzer(settings, {workerPool, logger});

  async function transcribeVideo({videoPath, signal}) {
    return transcribeMedia(await probeMedia(videoPath, {signal}), transcriber, {signal});
  }

  return {
    /** Loads the models now instead of on first use. Rejects if the speech model is unusable. */
    async warmUp() {
      await Promise.all([transcriber?.warmUp?.(), workerPool.runTask('loadModels')]);
    },

    /** Takes `{inputPath, outputDirectory, onProgress, signal}`. Succeeds even if transcription fails. */
    ingestVideo: (request) => ingestVideo(request, {transcriber, workerPool, logger}),

    /** Resolves to `{narrationStatus, transcript}`. */
    transcribeVideo,

    /** True if `recording` was ingested while no transcriber worked, and one is configured now. */
    needsTranscript: (recording) => recording.narrationStatus === 'unavailable' && transcriber !== null,

    async transcribeRecording({recording, videoPath, signal}) {
      return {...recording, ...(await transcribeVideo({videoPath, signal}))};
    },

    /** Takes `{title, description, recording, signal}`; resolves to `{purpose, tools, steps}`. */
    generateSop: (request) => generateValidSop(request, {analyzer, logger}),

    /** Takes `{steps, reference, attempt, signal}`; resolves to `{verdicts, score}`. */
    compareAttempt: (request) => scoreAttempt(request, {analyzer, logger}),

    async close() {
      await Promise.all([transcriber?.close(), analyzer.close?.(), workerPool.close()]);
    },
  };
}
