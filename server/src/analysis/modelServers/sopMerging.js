import {MAX_LENGTHS, MAX_STEP_COUNT, MAX_TOOL_COUNT} from '../validation.js';

const isSameText = (first, second) => first.toLowerCase() === second.toLowerCase();

/** Joins the texts that add something. One that would pass `maxLength` is left out whole. */
function joinTexts(texts, maxLength) {
  return texts.filter(Boolean).reduce((joined, text) => {
    const candidate = `${joined} ${text}`.trim();
    return joined.includes(text) || candidate.length > maxLength ? joined : candidate;
  }, '');
}

function mergeSteps(first, second) {
  const detail = joinTexts([first.detail, second.detail], MAX_LENGTHS.detail);
  const caution = joinTexts([first.caution, second.caution], MAX_LENGTHS.caution);
  const isTextLost = !detail.includes(second.detail) || !caution.includes(second.caution ?? '');
  return {
    ...first,
    detail,
    caution: caution || null,
    endSec: Math.max(first.endSec, second.endSec),
    needsReview: first.needsReview || second.needsReview || isTextLost,
  };
}

/** Returns `steps` followed by the steps of the next window, whose first may continue the last of `steps`. */
export function appendWindowSteps(steps, {steps: windowSteps, continuesPreviousStep}, markerSecs) {
  const [previousStep, firstStep] = [steps.at(-1), windowSteps[0]];
  const isBetweenSteps = (markerSec) => markerSec >= previousStep.endSec && markerSec <= firstStep.startSec;
  const canContinue = previousStep && firstStep && !markerSecs.some(isBetweenSteps);
  if (canContinue && (continuesPreviousStep || isSameText(previousStep.title, firstStep.title))) {
    return [...steps.slice(0, -1), mergeSteps(previousStep, firstStep), ...windowSteps.slice(1)];
  }
  return [...steps, ...windowSteps];
}

/** Merges the shortest neighbors until at most `MAX_STEP_COUNT` steps remain. Merged steps need review. */
export function limitStepCount(allSteps) {
  const steps = [...allSteps];
  while (steps.length > MAX_STEP_COUNT) {
    const pairDurations = steps.slice(1).map((step, index) => step.endSec - steps[index].startSec);
    const index = pairDurations.indexOf(Math.min(...pairDurations));
    const {title, detail} = steps[index + 1];
    steps.splice(index, 2, mergeSteps(steps[index], {...steps[index + 1], detail: detail || title, needsReview: true}));
  }
  return steps;
}

export function listDistinctTools(tools) {
  return tools
    .filter((tool, index) => tools.findIndex((other) => isSameText(tool, other)) === index)
    .slice(0, MAX_TOOL_COUNT);
}
