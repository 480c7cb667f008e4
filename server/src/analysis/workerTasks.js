// The entry point of the analysis threads. Each export is a task; see workerPool.js.
import {AnalysisError} from '../base/AnalysisError.js';
import {readModelFiles, SPEECH_MODELS} from './speech/modelFiles.js';
import {attachFrameSampler} from './vision/frameSampler.js';
import {createLazyLoader} from './lazyLoader.js';

const getFrameEmbedder = createLazyLoader(async () => (await import('./vision/frameEmbedder.js')).loadFrameEmbedder());
const getVoiceDetector = createLazyLoader(async () => (await import('./speech/voice/detector.js')).loadVoiceDetector());
const getRecognizer = createLazyLoader(async (model) => {
  const {loadRecognizer} = await import('./speech/whisper/recognizer.js');
  return loadRecognizer(await readModelFiles(model), SPEECH_MODELS[model.name].alignmentHeads);
});
const importGeneration = () => import('./generation/index.js');
const importComparison = () => import('./comparison/index.js');

/** Returns an `AnalysisError` as data, because its class and code do not survive the trip between threads. */
function defineTask(runTask) {
  return async (input) => {
    try {
      return {output: await runTask(input)};
    } catch (error) {
      if (error instanceof AnalysisError) {
        return {analysisError: {code: error.code, message: error.message}};
      }
      throw error;
    }
  };
}

async function embedFrameFiles(frameFiles) {
  return (await getFrameEmbedder())(frameFiles);
}

export const loadModels = defineTask(async () => {
  await Promise.all([getFrameEmbedder(), getVoiceDetector(), importGeneration(), importComparison()]);
});

export const loadSpeechModel = defineTask(async (model) => {
  await getRecognizer(model);
});

export const detectVoice = defineTask(async (samples) => (await getVoiceDetector())(samples));

export const recognizeSpeech = defineTask(async ({model, ...request}) => (await getRecognizer(model))(request));

export const embedFrames = defineTask(embedFrameFiles);

export const generateSop = defineTask(async ({title, description, recording}) => {
  const generation = await importGeneration();
  return generation.generateSop({title, description, recording: attachFrameSampler(recording, embedFrameFiles)});
});

export const listRecognitionTerms = defineTask(async ({steps, tools}) =>
  (await importComparison()).listRecognitionTerms(steps, tools),
);

export const compareAttempt = defineTask(async ({steps, reference, attempt}) => {
  const comparison = await importComparison();
  return comparison.compareAttempt({
    steps,
    reference: attachFrameSampler(reference, embedFrameFiles),
    attempt: attachFrameSampler(attempt, embedFrameFiles),
  });
});

export const alignOutline = defineTask(async ({steps, recording}) => {
  const comparison = await importComparison();
  return comparison.alignOutline({steps, recording: attachFrameSampler(recording, embedFrameFiles)});
});

export const assertUsableAttempt = defineTask(async ({reference, attempt}) => {
  const screening = await import('./comparison/screening.js');
  await screening.assertUsableAttempt({
    reference: attachFrameSampler(reference, embedFrameFiles),
    attempt: attachFrameSampler(attempt, embedFrameFiles),
  });
});
