import {listQuantities} from '../language/quantities.js';
import {createClosedObjectSchema} from '../schemas.js';
import {validateSopPart} from '../validation.js';
import {clampToWindow} from './session.js';
import {appendWindowSteps, limitStepCount, listDistinctTools} from './sopMerging.js';
import {createSlots, createWindowParts, isOverlapping} from './timeline.js';

const WINDOW_INSTRUCTIONS = `You write a standard operating procedure from one window of an expert's video.
List the work steps in the window, or none if it shows only talk or waiting. Write in the narration's language.
title: a short imperative. detail: how to do it. caution: a stated or visible hazard, else "".
Never add a value, tool or caution that is not said or seen. Set isCertain to false if you had to guess.
startSec and endSec are times in the whole video, within the window.
Set continuesPreviousStep to true if your first step is the rest of previousStep.`;

const PURPOSE_INSTRUCTIONS = `State the purpose of this procedure in one sentence, in the language of its steps.
Use only what the data says.`;

const PURPOSE_PROPERTIES = {purpose: {type: 'string'}};
const WINDOW_PROPERTIES = {
  tools: {type: 'array', items: {type: 'string'}},
  continuesPreviousStep: {type: 'boolean'},
  steps: {
    type: 'array',
    items: createClosedObjectSchema({
      title: {type: 'string'},
      detail: {type: 'string'},
      caution: {type: 'string'},
      startSec: {type: 'number'},
      endSec: {type: 'number'},
      isCertain: {type: 'boolean'},
    }),
  },
};

function readWindowReply(reply, slots, durationSec) {
  const steps = reply.steps
    .map((step) => ({
      title: step.title.trim(),
      detail: step.detail.trim(),
      caution: step.caution.trim() || null,
      ...clampToWindow(step, slots, durationSec),
      needsReview: !step.isCertain,
    }))
    .sort((first, second) => first.startSec - second.startSec);
  const sop = {purpose: '', tools: reply.tools.map((tool) => tool.trim()).filter(Boolean), steps};
  validateSopPart(sop, durationSec);
  return {...sop, continuesPreviousStep: reply.continuesPreviousStep};
}

const listNumbers = (text) => listQuantities(text).flatMap(({min, max}) => [min, max]);

/** Tells whether a step has narration, and every number in its text was said there. A model can make up a value. */
function isSupported(step, transcript) {
  const texts = transcript.filter((segment) => isOverlapping(segment, step)).map((segment) => segment.text);
  const spokenNumbers = listNumbers(texts.join('. '));
  const writtenNumbers = listNumbers([step.title, step.detail, step.caution].join('. '));
  return texts.length > 0 && writtenNumbers.every((number) => spokenNumbers.includes(number));
}

function requestPurpose(session, {title, description}, sop, durationSec) {
  const stepTitles = sop.steps.map((step) => step.title);
  return session.request({
    availableSize: stepTitles.length,
    createPrompt: (stepCount) => ({
      instructions: PURPOSE_INSTRUCTIONS,
      properties: PURPOSE_PROPERTIES,
      parts: [{data: {title, description, stepTitles: stepTitles.slice(0, stepCount)}}],
    }),
    readReply(reply) {
      validateSopPart({...sop, purpose: reply.purpose}, durationSec);
      return reply.purpose.trim();
    },
  });
}

/** Asks for the steps of each window of the recording, and merges them into one SOP. */
export async function generateSop({title, description, recording, signal}, session) {
  const {durationSec, markerSecs, transcript} = recording;
  const slots = await createSlots(recording, {markerSecs, signal});
  const tools = [];
  let steps = [];
  const replies = session.requestWindows(slots, {
    createPrompt: (windowSlots) => ({
      instructions: WINDOW_INSTRUCTIONS,
      properties: WINDOW_PROPERTIES,
      parts: createWindowParts(windowSlots, {title, previousStep: steps.at(-1)?.title ?? null}),
    }),
    readReply: (reply, windowSlots) => readWindowReply(reply, windowSlots, durationSec),
  });
  for await (const window of replies) {
    tools.push(...window.tools);
    steps = appendWindowSteps(steps, window, markerSecs);
  }

  const sop = {
    purpose: '',
    tools: listDistinctTools(tools),
    steps: limitStepCount(steps).map((step) => ({
      ...step,
      needsReview: step.needsReview || !isSupported(step, transcript),
    })),
  };
  if (steps.length === 0) {
    return sop;
  }
  return {...sop, purpose: await requestPurpose(session, {title, description}, sop, durationSec)};
}
