import {parseTools} from './content';

// The limits of PUT /sops/{id}/steps in server/openapi.yaml.
export const MAX_STEP_COUNT = 60;
export const MAX_CAPTION_LENGTH = 4000;
const STEP_MAX_LENGTHS = {title: 200, detail: 4000, caution: 1000};
const DETAIL_MAX_LENGTHS = {title: 80, description: 2000, purpose: 2000};
const MIN_TITLE_LENGTH = 3;
const MAX_TOOL_COUNT = 50;
const MAX_TOOL_LENGTH = 100;

/** @typedef {Record<string, {key: string, limit?: number}>} FieldErrors The string key of each invalid field. */

// The server counts code points.
const countCharacters = (text) => [...text.trim()].length;

function findLengthErrors(values, maxLengths) {
  const exceededLimits = Object.entries(maxLengths).filter(([field, limit]) => countCharacters(values[field]) > limit);
  return Object.fromEntries(exceededLimits.map(([field, limit]) => [field, {key: 'sops.editor.tooLong', limit}]));
}

/** @returns {FieldErrors} */
export function validateStep(step) {
  const errors = findLengthErrors(step, STEP_MAX_LENGTHS);
  if (countCharacters(step.title) === 0) {
    errors.title = {key: 'sops.editor.stepTitleRequired'};
  }
  return errors;
}

/** @returns {FieldErrors} */
export function validateDetails(content) {
  const errors = findLengthErrors(content, DETAIL_MAX_LENGTHS);
  const tools = parseTools(content.tools);
  if (countCharacters(content.title) < MIN_TITLE_LENGTH) {
    errors.title = {key: 'sops.editor.tooShort', limit: MIN_TITLE_LENGTH};
  }
  if (tools.length > MAX_TOOL_COUNT) {
    errors.tools = {key: 'sops.editor.tooManyTools', limit: MAX_TOOL_COUNT};
  } else if (tools.some((tool) => countCharacters(tool) > MAX_TOOL_LENGTH)) {
    errors.tools = {key: 'sops.editor.toolTooLong', limit: MAX_TOOL_LENGTH};
  }
  return errors;
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

/**
 * Returns the first reason that `content` cannot be saved, or null. `routeName` is the screen that corrects it.
 * @returns {{key: string, routeName?: string, stepId?: string, number?: number, limit?: number} | null}
 */
export function findProblem(content) {
  if (hasErrors(validateDetails(content))) {
    return {key: 'sops.editor.detailsInvalid', routeName: 'SopDetailsEditor'};
  }
  if (content.steps.length === 0 || content.steps.length > MAX_STEP_COUNT) {
    return {key: 'sops.editor.stepCountInvalid', limit: MAX_STEP_COUNT};
  }
  const invalidIndex = content.steps.findIndex((step) => hasErrors(validateStep(step)));
  if (invalidIndex === -1) {
    return null;
  }
  const stepId = content.steps[invalidIndex].id;
  return {key: 'sops.editor.stepInvalid', routeName: 'StepEditor', stepId, number: invalidIndex + 1};
}
