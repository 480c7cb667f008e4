// Fits the two models that find steps in narration, or prints their cross-validated F1.
// Usage: node scripts/train-segmenter.js [--cross-validate] YOUCOOK2_FILE
// Each line of YOUCOOK2_FILE is {durationSec, transcript: [{startSec, endSec, text}], steps: [{startSec, endSec}]}.
import {parseArgs} from 'node:util';
import {readPassages} from '../src/analysis/generation/index.js';
import {listPassageFeatures, listSpanFeatures} from '../src/analysis/generation/segmentation/features.js';
import {listSpans, segmentNarration} from '../src/analysis/generation/segmentation/spans.js';
import {predictLabels} from '../src/analysis/linearModel.js';
import {getMean} from '../src/analysis/statistics.js';
import {crossValidate, fitLinearModel, readJsonLines, writeModel} from './fitLinearModel.js';
import {createTimeline, readScripts, trimChatter} from './narration/readScripts.js';
import {computeIou} from './narration/scoreDrafts.js';

const MODEL_URL = new URL('../src/analysis/generation/segmentation/model.json', import.meta.url);
// People place the boundaries of a step in a video loosely; those of a script are exact.
const IOU_THRESHOLDS = {youcook2: [0.3, 0.5, 0.7, 0.9], scripts: [0.7, 0.9]};
/** Keeps the first sentence of a script and the first of each step, as a speaker who only lists the steps. */
const listStepsOnly = (sentences) => sentences.filter(({titleWords}, index) => titleWords || index === 0);
const SCRIPT_VARIANTS = [
  {pauseSec: 1, stepPauseSec: 5, isPunctuated: true, selectSentences: trimChatter},
  {pauseSec: 1.5, isPunctuated: true},
  {pauseSec: 3.5, isPunctuated: true},
  {pauseSec: 3.5, isPunctuated: false},
  {pauseSec: 3, isPunctuated: false},
  {pauseSec: 3.5, isPunctuated: true, selectSentences: listStepsOnly},
];
const SPAN_SAMPLING_INTERVALS = {youcook2: 5, scripts: 1};

/** Returns the share of the thresholds at which `interval` matches one of `others`. */
function scoreMatch(interval, others, source) {
  const iou = Math.max(0, ...others.map((other) => computeIou(interval, other)));
  return getMean(IOU_THRESHOLDS[source].map((threshold) => Number(iou > threshold)));
}

function findRole(passages, index, steps) {
  const {startSec, endSec} = passages[index];
  const isNearest = (timeSec) =>
    [index - 1, index + 1].every(
      (other) => !(Math.abs(passages[other]?.startSec - timeSec) < Math.abs(startSec - timeSec)),
    );
  if (steps.some((step) => isNearest(step.startSec))) {
    return 'start';
  }
  const middleSec = (startSec + endSec) / 2;
  return steps.some((step) => step.startSec <= middleSec && middleSec < step.endSec) ? 'inside' : 'outside';
}

function readRecordings(youcook2Path) {
  const videos = readJsonLines(youcook2Path).map((video, group) => ({...video, source: 'youcook2', group}));
  const scripts = readScripts('training.txt')
    .filter(({tools}) => tools.length > 0)
    .flatMap((script, index) =>
      SCRIPT_VARIANTS.map((variant, variantIndex) => ({
        ...createTimeline(
          {sentences: variant.selectSentences?.(script.sentences) ?? script.sentences},
          {
            ...variant,
            seed: 10 * index + variantIndex,
          },
        ),
        source: 'scripts',
        group: videos.length + index,
      })),
    );
  return [...videos, ...scripts].map((recording) => {
    const passages = readPassages(recording);
    const passageExamples = passages.map((_, index) => ({
      features: listPassageFeatures(passages, index),
      targets: {[findRole(passages, index, recording.steps)]: 1},
      weight: 1,
      group: recording.group,
    }));
    return {...recording, passages, passageExamples};
  });
}

function listSpanExamples({passages, passageExamples, durationSec, steps, source, group}, passageModel) {
  const roles = passageExamples.map(({features}) => predictLabels(passageModel, features));
  return listSpans(passages, durationSec)
    .filter((_, index) => index % SPAN_SAMPLING_INTERVALS[source] === 0)
    .map((span) => {
      const step = scoreMatch(span, steps, source);
      return {features: listSpanFeatures(span, roles), targets: {step, other: 1 - step}, weight: 1, group};
    });
}

function fitModel(recordings) {
  const passageExamples = recordings.flatMap((recording) => recording.passageExamples);
  const options = {weightDecay: 0.03, minGroupCount: 12};
  const passageModel = fitLinearModel(passageExamples, {...options, labels: ['start', 'inside', 'outside']});
  const spanExamples = recordings.flatMap((recording) => listSpanExamples(recording, passageModel));
  return {
    passageModel,
    spanModel: fitLinearModel(spanExamples, {...options, labels: ['step', 'other'], weightDecay: 0}),
  };
}

function evaluateRecording({passages, durationSec, steps, source}, model) {
  const intervals = segmentNarration(passages, durationSec, model);
  return {
    source,
    precision: getMean(intervals.map((interval) => scoreMatch(interval, steps, source))),
    recall: getMean(steps.map((step) => scoreMatch(step, intervals, source))),
  };
}

function printCrossValidation(recordings) {
  const results = crossValidate(recordings, {foldCount: 4, fit: fitModel, evaluate: evaluateRecording});
  for (const source of Object.keys(IOU_THRESHOLDS)) {
    const [precision, recall] = ['precision', 'recall'].map((key) =>
      getMean(results.filter((result) => result.source === source).map((result) => result[key])),
    );
    console.log(`${source}: F1 ${((2 * precision * recall) / (precision + recall)).toFixed(3)}`);
  }
}

const {values, positionals} = parseArgs({allowPositionals: true, options: {'cross-validate': {type: 'boolean'}}});
const recordings = readRecordings(positionals[0]);
if (values['cross-validate']) {
  printCrossValidation(recordings);
} else {
  writeModel(MODEL_URL, fitModel(recordings));
}
