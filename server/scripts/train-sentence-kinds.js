// Fits the classifier of sentence kinds, or prints its cross-validated precision and recall.
// Usage: node scripts/train-sentence-kinds.js [--cross-validate] VIDEOMAP_FILE
// Each line of VIDEOMAP_FILE is one video: {sentences: [{startSec, endSec, text, label}]}.
import {parseArgs} from 'node:util';
import {parseTranscript} from '../src/analysis/language/index.js';
import {listKindFeatures} from '../src/analysis/language/sentenceKinds.js';
import {predictLabels} from '../src/analysis/linearModel.js';
import {getMean} from '../src/analysis/statistics.js';
import {crossValidate, fitLinearModel, readJsonLines, writeModel} from './fitLinearModel.js';
import {readScripts, removePunctuation, trimChatter} from './narration/readScripts.js';

const MODEL_URL = new URL('../src/analysis/language/sentenceKinds.json', import.meta.url);
const LABELS = ['instruction', 'tool', 'warning', 'description', 'chatter'];
const KINDS_BY_VIDEOMAP_LABEL = {subgoal: 'instruction', goal: 'chatter', tip: 'description', other: 'description'};
const WARNING_WEIGHT = 1.5;

/** Parses labelled texts as one transcript. Each sentence gets the `kind` of the text that it came from. */
function parseLabelledTexts(texts) {
  const transcript = texts.map(({text}, index) => ({startSec: 10 * index, endSec: 10 * index + 1, text}));
  return parseTranscript(transcript).map((sentence, index, sentences) => ({
    features: listKindFeatures(sentences, index),
    kind: texts[Math.floor(sentence.startSec / 10)].kind,
  }));
}

function readRecordings(videomapPath) {
  const videos = readJsonLines(videomapPath).map(({sentences}, group) => ({
    source: 'videomap',
    group,
    texts: sentences.map(({text, label}) => ({text, kind: KINDS_BY_VIDEOMAP_LABEL[label] ?? label})),
  }));
  // A list of unrelated sentences has no context, so each of them is a recording of its own.
  const scripts = readScripts('training.txt')
    .flatMap(({tools, sentences}) => (tools.length > 0 ? [sentences] : sentences.map((sentence) => [sentence])))
    .flatMap((texts, index) =>
      [trimChatter(texts), texts.map(({text, kind}) => ({text: removePunctuation(text), kind}))].map((variant) => ({
        source: 'scripts',
        group: videos.length + index,
        texts: variant,
      })),
    );
  return [...videos, ...scripts].map((recording) => ({...recording, sentences: parseLabelledTexts(recording.texts)}));
}

function fitModel(recordings) {
  const examples = recordings.flatMap(({sentences, group}) =>
    sentences.map(({kind, features}) => ({
      features,
      targets: {[kind]: 1},
      weight: kind === 'warning' ? WARNING_WEIGHT : 1,
      group,
    })),
  );
  return fitLinearModel(examples, {labels: LABELS, weightDecay: 0.004, minGroupCount: 3});
}

function evaluateRecording({source, sentences}, model) {
  return sentences.map(({kind, features}) => {
    const kinds = predictLabels(model, features);
    return {
      source,
      expected: kind,
      actual: LABELS.reduce((best, label) => (kinds[label] > kinds[best] ? label : best)),
    };
  });
}

function printCrossValidation(recordings) {
  const results = crossValidate(recordings, {foldCount: 5, fit: fitModel, evaluate: evaluateRecording}).flat();
  for (const source of ['videomap', 'scripts']) {
    const getAccuracy = (isIncluded) =>
      getMean(
        results
          .filter((result) => result.source === source && isIncluded(result))
          .map(({expected, actual}) => Number(expected === actual)),
      ).toFixed(2);
    console.log(`${source}: accuracy ${getAccuracy(() => true)}`);
    for (const label of LABELS) {
      const [precision, recall] = ['actual', 'expected'].map((key) => getAccuracy((result) => result[key] === label));
      console.log(`  ${label}: precision ${precision}, recall ${recall}`);
    }
  }
}

const {values, positionals} = parseArgs({allowPositionals: true, options: {'cross-validate': {type: 'boolean'}}});
const recordings = readRecordings(positionals[0]);
if (values['cross-validate']) {
  printCrossValidation(recordings);
} else {
  writeModel(MODEL_URL, fitModel(recordings));
}
