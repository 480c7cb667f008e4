import {cleanEnv, str} from 'envalid';
import {throwOnInvalidSettings} from '../base/settings/reporter.js';
import {httpUrl, integerBetween, omitEmptyVariables} from '../base/settings/validators.js';
import {findSpeechModel, readSpeechModelName} from './speech/modelDownload.js';

const MIN_CONTEXT_TOKENS = 4096;
const MAX_INTEGER = 100_000_000;
const positiveInteger = integerBetween(1, MAX_INTEGER);

const VALIDATORS = {
  ANALYSIS_THREAD_COUNT: positiveInteger({default: undefined}),
  TRANSCRIPTION_SERVER_URL: httpUrl({default: undefined}),
  TRANSCRIPTION_MODEL: str({default: undefined, requiredWhen: (values) => values.TRANSCRIPTION_SERVER_URL}),
  TRANSCRIPTION_API_KEY: str({default: undefined}),
  TRANSCRIPTION_LANGUAGE: str({default: undefined}),
  ANALYZER_SERVER_URL: httpUrl({default: undefined}),
  ANALYZER_MODEL: str({default: undefined, requiredWhen: (values) => values.ANALYZER_SERVER_URL}),
  ANALYZER_API_KEY: str({default: undefined}),
  ANALYZER_CONTEXT_TOKENS: integerBetween(MIN_CONTEXT_TOKENS, MAX_INTEGER)({default: MIN_CONTEXT_TOKENS}),
  ANALYZER_IMAGES_PER_REQUEST: positiveInteger({default: 4}),
};

/** Returns the settings of `createAnalysisService`. An empty variable counts as unset. */
export function readAnalysisSettings(environment) {
  const values = cleanEnv(omitEmptyVariables(environment), VALIDATORS, {reporter: throwOnInvalidSettings});
  return {
    speechModelDirectory: findSpeechModel({environment}),
    speechModelName: readSpeechModelName(environment),
    threadCount: values.ANALYSIS_THREAD_COUNT,
    transcriptionServer: values.TRANSCRIPTION_SERVER_URL && {
      url: values.TRANSCRIPTION_SERVER_URL,
      model: values.TRANSCRIPTION_MODEL,
      apiKey: values.TRANSCRIPTION_API_KEY,
      language: values.TRANSCRIPTION_LANGUAGE,
    },
    analyzerServer: values.ANALYZER_SERVER_URL && {
      url: values.ANALYZER_SERVER_URL,
      model: values.ANALYZER_MODEL,
      apiKey: values.ANALYZER_API_KEY,
      contextTokens: values.ANALYZER_CONTEXT_TOKENS,
      imagesPerRequest: values.ANALYZER_IMAGES_PER_REQUEST,
    },
  };
}

export function hasTranscriber(settings) {
  return Boolean(settings.transcriptionServer || settings.speechModelDirectory);
}
