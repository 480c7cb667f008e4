import os from 'node:os';
import {probeMedia} from '../base/media/probe.js';
import {convertVideo, ingestVideo, transcribeMedia} from './ingestion.js';
import {createServerAnalyzer} from './modelServers/analyzer.js';
import {createServerTranscriber} from './modelServers/transcriber.js';
import {addClipImages, generateValidSop, scoreAttempt} from './operations.js';
import {DEFAULT_SPEECH_MODEL} from './speech/modelFiles.js';
import {createWhisperTranscriber} from './speech/whisperTranscriber.js';
import {createWorkerPool} from './workerPool.js';

/** Each analysis thread holds its own copy of the speech, image and language models. */
const MAX_DEFAULT_THREAD_COUNT = 4;

function createTranscriber({transcriptionServer, speechModelDirectory, speechModelName}, workerPool) {
  if (transcriptionServer) {
    return createServerTranscriber(transcriptionServer, {workerPool});
  }
  const model = {directory: speechModelDirectory, name: speechModelName ?? DEFAULT_SPEECH_MODEL};
  return speechModelDirectory ? createWhisperTranscriber({model, workerPool}) : null;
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
  const threadCount = settings.threadCount ?? Math.min(MAX_DEFAULT_THREAD_COUNT, os.availableParallelism());
  const workerPool = createWorkerPool({threadCount});
  const transcriber = createTranscriber(settings, workerPool);
  const analyzer = createAnalyzer(settings, {workerPool, logger});

  async function transcribeVideo({videoPath, speechContext, signal}) {
    return transcribeMedia(await probeMedia(videoPath, {signal}), transcriber, {speechContext, signal});
  }

  return {
    /** Loads the models now instead of on first use. Rejects if the speech model is unusable. */
    async warmUp() {
      await transcriber?.warmUp?.();
      await workerPool.runTaskOnEachThread('loadModels');
    },

    /** Takes `{inputPath, outputDirectory, speechContext, onProgress, signal}`. Succeeds even if transcription fails. */
    ingestVideo: (request) => ingestVideo(request, {transcriber, workerPool, logger}),

    /** Takes `{inputPath, outputPath, signal}`. */
    convertVideo,

    /** Takes `{videoPath, speechContext, signal}`; resolves to `{narrationStatus, language, transcript}`. */
    transcribeVideo,

    /** True if `recording` has no transcript or an outdated one, and a transcriber is configured. */
    needsTranscript: ({narrationStatus, isTranscriptOutdated}) =>
      transcriber !== null && (narrationStatus === 'unavailable' || isTranscriptOutdated === true),

    async transcribeRecording({recording, ...request}) {
      return {...recording, ...(await transcribeVideo(request)), isTranscriptOutdated: false};
    },

    /** Takes `{title, description, recording, signal}`; resolves to `{purpose, tools, steps}`. */
    generateSop: (request) => generateValidSop(request, {analyzer, logger}),

    /** Takes an SOP's `{steps, tools}`; resolves to the `terms` with which a trainee's video is transcribed. */
    listRecognitionTerms: (sop) => workerPool.runTask('listRecognitionTerms', sop),

    /** Takes `{steps, reference, attempt, signal}`; resolves to `{verdicts, score}`. */
    compareAttempt: (request) => scoreAttempt(request, {analyzer, logger}),

    /**
     * Takes `{steps, recording, signal}`; resolves to `{startSec, endSec, imageSec, needsReview}` for each step, with
     * null times if it is not in the recording. It never uses a model server.
     */
    async alignOutline({steps, recording, signal}) {
      return addClipImages(await workerPool.runTask('alignOutline', {steps, recording}, {signal}), recording);
    },

    async close() {
      await Promise.all([transcriber?.close?.(), analyzer.close?.(), workerPool.close()]);
    },
  };
}
