import {scoreOpening} from '../segmentation/cues.js';
import {computeLogit, computeSigmoid, getMean, getMedian, getSum} from '../../statistics.js';
import {getActionSec} from '../transcript/sentences.js';
import {listBinFeatures} from './bins.js';
import {listSpans, selectSpans} from './spans.js';

const MAX_COMMENTARY_PAUSE_SEC = 1;
const MIN_COMMENTARY_WORD_COUNT = 120;
const MAX_INSTRUCTION_SHARE = 0.7;
const MIN_SPAN_SCORE = 0.19;

/** Tells whether the speaker talks throughout the job, mostly on other topics than the next action. */
export function isCommentary(sentences) {
  const pauseSecs = sentences.slice(1).map(({startSec}, index) => startSec - sentences[index].endSec);
  return (
    getSum(sentences.map(({words}) => words.length)) >= MIN_COMMENTARY_WORD_COUNT &&
    getMedian(pauseSecs) < MAX_COMMENTARY_PAUSE_SEC &&
    getMean(sentences.map((sentence) => Number(scoreOpening(sentence) > 0))) < MAX_INSTRUCTION_SHARE
  );
}

/**
 * Segments running commentary, where pauses say little. Only spans in which an action is named can be steps.
 * @param {{binWeights: number[][], spanWeights: number[]}} model Fitted by `scripts/train-commentary-model.js`.
 * @returns {{startSec: number, endSec: number}[]}
 */
export function segmentCommentary(sentences, durationSec, {binWeights, spanWeights}) {
  const actionSecs = sentences.filter(({phrases}) => phrases.length > 0).map(getActionSec);
  const spans = listSpans(listBinFeatures(sentences, durationSec), binWeights)
    .map((span) => ({...span, gain: computeSigmoid(computeLogit(spanWeights, span.features)) - MIN_SPAN_SCORE}))
    .filter(
      ({gain, startSec, endSec}) => gain > 0 && actionSecs.some((timeSec) => timeSec >= startSec && timeSec < endSec),
    );
  return selectSpans(spans).map(({startSec, endSec}) => ({startSec, endSec: Math.min(endSec, durationSec)}));
}
