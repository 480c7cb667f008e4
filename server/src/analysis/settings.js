import {cleanEnv, makeValidator, str} from 'envalid';
import {throwOnInvalidSettings} from '../settingsReporter.js';
import {findSpeechModel} from './speech/modelDownload.js';

const MIN_CONTEXT_TOKENS = 4096;

function createIntegerValidator(minimum) {
  return makeValidator((text) => {
    if (!Number.isInteger(Number(text)) || Number(text) < minimum) {
      throw new Error(`expected an integer of at least ${minimum}, got "${text}"`);
    }
    return Number(text);
  });
}

const createUrlValidator = makeValidator((text) => {
  if (!/^https?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error('expected a URL that starts with http:// or https://');
  }
  return text;
});

const VALIDATORS = {
  ANALYSIS_THREAD_COUNT: createIntegerValidator(1)({default: undefined}),
  TRANSCRIPTION_SERVER_URL: createUrlValidator({default: undefined}),
  TRANSCRIPTION_MODEL: str({default: undefined, requiredWhen: (values) => values.TRANSCRIPTION_SERVER_URL}),
  TRANSCRIPTION_API_KEY: str({default: undefined}),
  TRANSCRIPTION_LANGUAGE: str({default: undefined}),
  ANALYZER_SERVER_URL: createUrlValidator({default: undefined}),
  ANALYZER_MODEL: str({default: undefined, requiredWhen: (values) => values.ANALYZER_SERVER_URL}),
  ANALYZER_API_KEY: str({default: undefined}),
  ANALYZER_CONTEXT_TOKENS: createIntegerValidator(MIN_CONTEXT_TOKENS)({default: MIN_CONTEXT_TOKENS}),
  ANALYZER_IMAGES_PER_REQUEST: createIntegerValidator(1)({default: 4}),
};

/** Returns the settings of `createAnalysisService`. An empty variable counts as unset. */
export function readAnalysisSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const values = cleanEnv(variables, VALIDATORS, {reporter: throwOnInvalidSettings});
  return {
    speechModelDirectory: findSpeechModel({environment}),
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
