import fs from 'node:fs';
import {computeSoftmax} from '../src/analysis/linearModel.js';

const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.1;
// A prime stride visits the examples in a scattered but repeatable order.
const EXAMPLE_STRIDE = 104_729;
const DECIMAL_COUNT = 3;

/** Lists the features that occur in at least `minGroupCount` recordings. Rarer ones would only memorize a speaker. */
function listCommonFeatures(examples, minGroupCount) {
  const groupsByName = new Map();
  for (const {features, group} of examples) {
    for (const name of Object.keys(features)) {
      groupsByName.set(name, (groupsByName.get(name) ?? new Set()).add(group));
    }
  }
  return [...groupsByName].filter(([, groups]) => groups.size >= minGroupCount).map(([name]) => name);
}

function updateParameters({weights, squaredGradients}, {offsets, values, targets, weight}, weightDecay) {
  const logits = targets.map((_, label) => {
    let logit = 0;
    for (let index = 0; index < offsets.length; index += 1) {
      logit += weights[offsets[index] + label] * values[index];
    }
    return logit;
  });
  computeSoftmax(logits).forEach((probability, label) => {
    const error = weight * (probability - targets[label]);
    for (let index = 0; index < offsets.length; index += 1) {
      const position = offsets[index] + label;
      const gradient = error * values[index] + weightDecay * weights[position];
      squaredGradients[position] += gradient * gradient;
      weights[position] -= (LEARNING_RATE * gradient) / Math.sqrt(squaredGradients[position]);
    }
  });
}

/**
 * Fits a multinomial logistic regression with AdaGrad.
 * @param {{features: Features, targets: Record<string, number>, weight: number, group: *}[]} examples `targets` holds
 *   the probability of each label, and `group` identifies the recording.
 * @returns {LinearModel}
 */
export function fitLinearModel(examples, {labels, weightDecay, minGroupCount}) {
  const names = listCommonFeatures(examples, minGroupCount).sort();
  const offsetsByName = new Map(names.map((name, index) => [name, index * labels.length]));
  const parameters = {
    weights: new Float64Array(names.length * labels.length),
    squaredGradients: new Float64Array(names.length * labels.length).fill(1),
  };
  const rows = examples.map(({features, targets, weight}) => {
    const knownNames = Object.keys(features).filter((name) => offsetsByName.has(name));
    return {
      offsets: Int32Array.from(knownNames, (name) => offsetsByName.get(name)),
      values: Float64Array.from(knownNames, (name) => features[name]),
      targets: labels.map((label) => targets[label] ?? 0),
      weight,
    };
  });
  for (let update = 0; update < EPOCH_COUNT * rows.length; update += 1) {
    updateParameters(parameters, rows[(update * EXAMPLE_STRIDE) % rows.length], weightDecay);
  }
  const listWeights = (offset) => labels.map((_, label) => +parameters.weights[offset + label].toFixed(DECIMAL_COUNT));
  return {labels, weights: Object.fromEntries([...offsetsByName].map(([name, offset]) => [name, listWeights(offset)]))};
}

/** Returns `evaluate(recording, model)` for each recording, with a model that was fitted without that recording. */
export function crossValidate(recordings, {foldCount, fit, evaluate}) {
  const models = Array.from({length: foldCount}, (_, fold) =>
    fit(recordings.filter(({group}) => group % foldCount !== fold)),
  );
  return recordings.map((recording) => evaluate(recording, models[recording.group % foldCount]));
}

export function readJsonLines(path) {
  return fs.readFileSync(path, 'utf8').trim().split('\n').map(JSON.parse);
}

/** Writes one feature per line, so that a diff is readable. */
export function writeModel(fileUrl, model) {
  fs.writeFileSync(fileUrl, `${JSON.stringify(model).replaceAll('],"', '],\n"')}\n`);
}
