// Fits the weights of src/analysis/comparison/narration/model.json on benchmark/comparison/scripts/, and prints
// cross-validated figures. No procedure or wording is in both the training and the test part of a fold.
//
//   node scripts/train-comparison-model.js
import fs from 'node:fs';
import {formatMetrics, runAttempts, summarizeAttempts} from '../benchmark/comparison/measurement.js';
import {readProcedures, readSmallTalk, readWordings} from '../benchmark/comparison/scripts.js';
import {MODEL_URL, scoreFeatures} from '../src/analysis/comparison/narration/model.js';
import {getMean} from '../src/analysis/statistics.js';
import {fitChoiceModel} from './comparison/choiceModel.js';
import * as examples from './comparison/examples.js';

const FOLD_COUNT = 5;
const REMARK_GROUP_COUNT = 5 * FOLD_COUNT;
const ATTEMPT_COUNT = 8;

const isWordFeature = (name) => name.includes(' ');
const OPTIONS = {
  subject: {getPrecision: (name) => (isWordFeature(name) ? 1.5 : 0.3), minSourceCount: 6},
  refusal: {getPrecision: (name) => (isWordFeature(name) ? 2 : 0.3), minSourceCount: 3},
  coverage: {getPrecision: (name) => (name === 'bias' ? 0.01 : 2)},
  relevance: {getPrecision: () => 0.01},
};

const smallTalk = readSmallTalk();
const scripts = readProcedures('tuning').map(examples.addProfiles);
// Each remark goes to the procedures of one fold only.
const listRemarks = (index) =>
  smallTalk.filter((_, remarkIndex) => remarkIndex % REMARK_GROUP_COUNT === index % REMARK_GROUP_COUNT);
const addFold = (groups) =>
  groups.flatMap((group, index) => group.map((item) => ({...item, fold: index % FOLD_COUNT})));
const model = {};
const foldModels = Array.from({length: FOLD_COUNT}, () => ({}));

function fitPart(part, partExamples) {
  model[part] = fitChoiceModel(partExamples, OPTIONS[part]);
  foldModels.forEach((foldModel, fold) => {
    foldModel[part] = fitChoiceModel(
      partExamples.filter((example) => example.fold !== fold),
      OPTIONS[part],
    );
  });
  const hits = partExamples.map(({choices, answer, fold}) => {
    const logits = choices.map((features) => scoreFeatures(foldModels[fold][part], features));
    return logits[answer] === Math.max(...logits);
  });
  console.log(`${part}: ${formatMetrics({exampleCount: hits.length, accuracy: getMean(hits)})}`);
}

fitPart('subject', addFold(scripts.map((script, index) => examples.listSubjectExamples(script, listRemarks(index)))));
fitPart('refusal', [
  ...addFold(scripts.map(examples.listRefusalExamples)),
  ...addFold(readWordings().map((wording) => examples.listWordingExamples(wording, scripts))),
]);
fitPart('coverage', addFold(scripts.map(examples.listCoverageExamples)));
fitPart('relevance', addFold(scripts.map((script) => examples.listRelevanceExamples(script, scripts, model))));
fs.writeFileSync(MODEL_URL, `${JSON.stringify(model, null, 2)}\n`);

const results = [];
for (const [fold, foldModel] of foldModels.entries()) {
  const testScripts = scripts.filter((_, index) => index % FOLD_COUNT === fold);
  results.push(...(await runAttempts(testScripts, {attemptCount: ATTEMPT_COUNT, model: foldModel})));
}
console.log(`verdicts: ${formatMetrics(summarizeAttempts(results))}`);
