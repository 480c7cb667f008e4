import fs from 'node:fs';

/**
 * @typedef {Object<string, number | boolean>} Features By name. A missing one is 0.
 *
 * @typedef {object} Model Weights by feature name, which scripts/train-comparison-model.js fits.
 * @property {object} subject Which step a statement is about.
 * @property {object} refusal Whether a sentence says that a step is not done.
 * @property {object} coverage Whether the words cover only a part of a step.
 * @property {object} relevance Whether a narration is about the procedure.
 */

export const MODEL_URL = new URL('model.json', import.meta.url);

/** @type {Model} */
export const MODEL = JSON.parse(fs.readFileSync(MODEL_URL, 'utf8'));

export function scoreFeatures(weights, features) {
  return Object.entries(features).reduce((sum, [name, value]) => sum + (weights[name] ?? 0) * value, 0);
}

export function createIndicators(names) {
  return Object.fromEntries(names.map((name) => [name, 1]));
}
