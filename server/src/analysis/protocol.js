// The JSON Lines protocol of bin/analyze.js; docs/analysis.md describes it.
import path from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import Ajv from 'ajv';
import {AnalysisError} from '../base/AnalysisError.js';
import {OutageError} from './OutageError.js';
import {createRecording} from './recording.js';
import {createObjectSchema} from './schemas.js';

const ajv = new Ajv();

const STRING_SCHEMA = {type: 'string'};
const SECONDS_SCHEMA = {type: 'number', minimum: 0};
const SEGMENT_SCHEMA = createObjectSchema({startSec: SECONDS_SCHEMA, endSec: SECONDS_SCHEMA, text: STRING_SCHEMA});
const RECORDING_SCHEMA = {
  anyOf: [
    createObjectSchema({videoPath: STRING_SCHEMA}),
    createObjectSchema({durationSec: SECONDS_SCHEMA, transcript: {type: 'array', items: SEGMENT_SCHEMA}}),
  ],
};
const REQUEST_SCHEMAS = {
  transcribeVideo: createObjectSchema({videoPath: STRING_SCHEMA}),
  generateSop: createObjectSchema({title: STRING_SCHEMA, recording: RECORDING_SCHEMA}),
  compareAttempt: createObjectSchema({
    steps: {type: 'array', minItems: 1, items: createObjectSchema({title: STRING_SCHEMA})},
    reference: RECORDING_SCHEMA,
    attempt: RECORDING_SCHEMA,
  }),
};
const STEP_DEFAULTS = {detail: '', caution: null, startSec: null, endSec: null, isCritical: false};

function parseRequest(line) {
  try {
    return JSON.parse(line) ?? {};
  } catch (error) {
    throw new AnalysisError('invalid_request', `request is not JSON: ${error.message}`);
  }
}

function validateRequest(request) {
  if (!Object.hasOwn(REQUEST_SCHEMAS, request.operation)) {
    const names = Object.keys(REQUEST_SCHEMAS).join(', ');
    throw new AnalysisError('invalid_request', `operation ${request.operation} is not one of ${names}`);
  }
  if (!ajv.validate(REQUEST_SCHEMAS[request.operation], request)) {
    throw new AnalysisError('invalid_request', ajv.errorsText(ajv.errors, {dataVar: 'request'}));
  }
}

function getErrorCode(error) {
  if (error instanceof AnalysisError) {
    return error.code;
  }
  return error instanceof OutageError ? 'model_server_unavailable' : 'internal_error';
}

/** Returns a function from a request line to its response. Each video is ingested once, into `workDirectory`. */
export function createRequestHandler({analysis, workDirectory}) {
  const videosByPath = new Map();

  async function ingestRecording(inputPath, speechContext) {
    const outputDirectory = path.join(workDirectory, String(videosByPath.size));
    const {recording} = await analysis.ingestVideo({inputPath, outputDirectory, speechContext});
    return {...recording, videoPath: inputPath};
  }

  async function loadRecording({videoPath, durationSec, transcript, language = null, markerSecs = []}, speechContext) {
    if (videoPath === undefined) {
      return createRecording({durationSec, transcript, language, markerSecs});
    }
    if (!videosByPath.has(videoPath)) {
      videosByPath.set(videoPath, {recording: await ingestRecording(videoPath, speechContext), speechContext});
    }
    const video = videosByPath.get(videoPath);
    const hasOtherContext = speechContext && !isDeepStrictEqual(video.speechContext, speechContext);
    if (hasOtherContext || analysis.needsTranscript(video.recording)) {
      video.recording = await analysis.transcribeRecording({recording: video.recording, videoPath, speechContext});
      video.speechContext = speechContext;
    }
    return {...video.recording, markerSecs};
  }

  const operations = {
    transcribeVideo: ({videoPath, title, description, terms}) =>
      analysis.transcribeVideo({videoPath, speechContext: {title, description, terms}}),

    async generateSop({title, description, recording: source}) {
      const recording = await loadRecording(source, {title, description});
      const sop = await analysis.generateSop({title, description, recording});
      return {sop, narrationStatus: recording.narrationStatus};
    },

    async compareAttempt({steps, reference, attempt}) {
      const terms = attempt.videoPath && (await analysis.listRecognitionTerms({steps}));
      return analysis.compareAttempt({
        steps: steps.map((step) => ({...STEP_DEFAULTS, ...step})),
        reference: await loadRecording(reference),
        attempt: await loadRecording(attempt, {terms}),
      });
    },
  };

  return async function handleRequest(line) {
    let id = null;
    try {
      const request = parseRequest(line);
      id = request.id ?? null;
      validateRequest(request);
      return {id, ...(await operations[request.operation](request))};
    } catch (error) {
      return {id, error: {code: getErrorCode(error), message: error.message}};
    }
  };
}
