// The rules that the output of every analyzer must meet.
import Ajv from 'ajv';
import {FACT_MESSAGES} from '../base/strings/comments.js';
import {InvalidOutputError} from './InvalidOutputError.js';
import {createObjectSchema} from './schemas.js';

export const MAX_STEP_COUNT = 60;
export const MAX_TOOL_COUNT = 50;
export const MAX_LENGTHS = {purpose: 1000, tool: 80, title: 120, detail: 2000, caution: 500, comment: 2000};
/** Analyzers may round a time up. */
const TIME_TOLERANCE_SEC = 0.5;

const ajv = new Ajv({allowUnionTypes: true});

/** PostgreSQL cannot store U+0000. */
const createTextSchema = (maxLength) => ({type: 'string', maxLength, pattern: '^[^\\u0000]*$'});
const createNameSchema = (maxLength) => ({allOf: [createTextSchema(maxLength), {type: 'string', pattern: '\\S'}]});
const allowNull = (schema) => ({...schema, type: [schema.type, 'null']});
const TIME_SCHEMA = {type: 'number', minimum: 0};

const matchesSopSchema = ajv.compile(
  createObjectSchema({
    purpose: createTextSchema(MAX_LENGTHS.purpose),
    tools: {type: 'array', maxItems: MAX_TOOL_COUNT, items: createNameSchema(MAX_LENGTHS.tool)},
    steps: {
      type: 'array',
      maxItems: MAX_STEP_COUNT,
      items: createObjectSchema({
        title: createNameSchema(MAX_LENGTHS.title),
        detail: createTextSchema(MAX_LENGTHS.detail),
        caution: allowNull(createTextSchema(MAX_LENGTHS.caution)),
        startSec: TIME_SCHEMA,
        endSec: TIME_SCHEMA,
        needsReview: {type: 'boolean'},
      }),
    },
  }),
);

const FACT_SCHEMA = {
  type: 'object',
  required: ['code'],
  properties: {code: {enum: Object.keys(FACT_MESSAGES.en)}, text: createNameSchema(MAX_LENGTHS.comment)},
};

const matchesFindingsSchema = ajv.compile({
  type: 'array',
  items: createObjectSchema({
    completeness: {enum: ['done', 'partly', 'missed']},
    traineeSec: allowNull(TIME_SCHEMA),
    traineeEndSec: allowNull(TIME_SCHEMA),
    facts: {type: 'array', minItems: 1, items: FACT_SCHEMA},
    needsReview: {type: 'boolean'},
    evidence: createObjectSchema({
      basis: {enum: ['said_and_seen', 'said_only', 'seen_only', 'declined', 'none']},
      quote: {type: ['string', 'null']},
    }),
  }),
});

function assertSchema(matchesSchema, value, name) {
  if (!matchesSchema(value)) {
    throw new InvalidOutputError(ajv.errorsText(matchesSchema.errors, {dataVar: name}));
  }
}

/** @throws {InvalidOutputError} */
export function assertWithinVideo(name, timeSec, durationSec) {
  if (timeSec > durationSec + TIME_TOLERANCE_SEC) {
    throw new InvalidOutputError(`${name} ${timeSec} is past durationSec ${durationSec}`);
  }
}

/** Checks the SOP of part of a video, which may have no step. @throws {InvalidOutputError} */
export function validateSopPart(sop, durationSec) {
  assertSchema(matchesSopSchema, sop, 'sop');
  sop.steps.forEach(({startSec, endSec}, index) => {
    assertWithinVideo(`steps[${index}].endSec`, endSec, durationSec);
    if (startSec >= Math.min(endSec, durationSec)) {
      throw new InvalidOutputError(`steps[${index}] is empty: startSec ${startSec}, endSec ${endSec}`);
    }
  });
}

/** @throws {InvalidOutputError} */
export function validateSop(sop, durationSec) {
  validateSopPart(sop, durationSec);
  if (sop.steps.length === 0) {
    throw new InvalidOutputError('sop has no steps');
  }
}

/** @throws {InvalidOutputError} */
export function validateFindings(findings, stepCount, durationSec) {
  assertSchema(matchesFindingsSchema, findings, 'findings');
  if (findings.length !== stepCount) {
    throw new InvalidOutputError(`got ${findings.length} findings for ${stepCount} steps`);
  }
  findings.forEach(({traineeSec, traineeEndSec}, index) => {
    assertWithinVideo(`findings[${index}].traineeSec`, traineeSec, durationSec);
    assertWithinVideo(`findings[${index}].traineeEndSec`, traineeEndSec, durationSec);
  });
}
