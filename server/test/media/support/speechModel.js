import {findSpeechModel, readSpeechModelName} from '../../../src/analysis/speech/modelDownload.js';

const MISSING_MODEL_REASON =
  'no speech model: run "npm run download-model --prefix server", or set SPEECH_MODEL_DIRECTORY';

/** Settings for `createAnalysisService` that never name a model server, whatever the environment holds. */
export function getTestAnalysisSettings() {
  return {
    speechModelDirectory: findSpeechModel({environment: process.env}),
    speechModelName: readSpeechModelName(process.env),
    threadCount: 2,
  };
}

/** Returns the options of a test that needs speech: skipped without a model, and an error under `CI=true`. */
export function requireSpeechModel() {
  if (getTestAnalysisSettings().speechModelDirectory) {
    return {};
  }
  if (process.env.CI === 'true') {
    throw new Error(MISSING_MODEL_REASON);
  }
  return {skip: MISSING_MODEL_REASON};
}
