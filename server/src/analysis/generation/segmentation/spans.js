// Segments narration: scores every run of passages as a step, and selects the best runs that do not overlap.
import fs from 'node:fs';
import {findHeadNoun} from '../../language/phrases.js';
import {joinWords} from '../../language/tokens.js';
import {predictLabels} from '../../linearModel.js';
import {getSum} from '../../statistics.js';
import {MIN_ACTION_SCORE, MIN_CLEAR_ACTION_SCORE} from '../passages.js';
import {listPassageFeatures, listSpanFeatures} from './features.js';

/** Fitted by scripts/train-segmenter.js. */
const MODEL = JSON.parse(fs.readFileSync(new URL('model.json', import.meta.url), 'utf8'));
const MAX_SPAN_PASSAGE_COUNT = 12;
// Selecting a span pays from about half the F1 that the model reaches, which is higher where the speaker pauses.
const MIN_STEP_PROBABILITIES = {fluent: 0.14, paused: 0.35};
// What it is worth to keep an instruction in some step, in the same unit.
const INSTRUCTION_GAINS = {fluent: 0.01, paused: 0.45};
// What it costs to leave a clear action out of every title.
const OMISSION_COSTS = {fluent: 0, paused: 0.3};
const ORDINAL = /\b(first|second|third|next|finally|last|lastly|step|after that)\b/;
const MIN_WORK_PAUSE_SEC = 1.3;
const MIN_DOUBTFUL_START_PROBABILITY = 0.4;
const MAX_TITLE_ACTION_COUNT = 2;

const interpolate = ({fluent, paused}, pausing) => fluent + (paused - fluent) * pausing;

/** Tells whether the speaker says outright that a step starts: "next, close the valve". */
function isAnnouncedStep({actions, startsSentence, pausing}) {
  const action = actions.find(({score}) => score >= MIN_CLEAR_ACTION_SCORE);
  const lead = action ? joinWords([...actions[0].clause.lead, ...action.clause.lead]) : '';
  return (
    ORDINAL.test(lead) ||
    (startsSentence && pausing > 0.5 && /^(then|now)\b/.test(lead) && Boolean(findHeadNoun(action.clause.object)))
  );
}

/** Lists the runs of passages that name an action, in order of their end. A run lasts until the next passage. */
export function listSpans(passages, durationSec) {
  let [actionIndex, announcedIndex] = [-1, 0];
  return passages.flatMap((passage, lastIndex) => {
    const endIndex = lastIndex + 1;
    const endSec = passages[endIndex]?.startSec ?? durationSec;
    actionIndex = passage.actionScore >= MIN_ACTION_SCORE ? lastIndex : actionIndex;
    announcedIndex = isAnnouncedStep(passage) ? lastIndex : announcedIndex;
    const spans = [];
    for (
      let startIndex = Math.max(0, endIndex - MAX_SPAN_PASSAGE_COUNT, announcedIndex);
      startIndex <= actionIndex;
      startIndex += 1
    ) {
      const {startSec, pausing} = passages[startIndex];
      spans.push({startIndex, endIndex, startSec, endSec, pausing, durationSec});
    }
    return spans.filter(({startIndex, startSec}) => startSec < endSec && !passages[startIndex].isFraming);
  });
}

/** Selects the spans without overlap whose `gain` has the greatest sum. `spans` must be in order of their end. */
function selectSpans(spans) {
  // selections[index] is the best selection among the passages before `index`.
  const selections = [{gain: 0, spans: []}];
  for (const span of spans) {
    while (selections.length <= span.endIndex) {
      selections.push(selections.at(-1));
    }
    const before = selections[span.startIndex];
    if (before.gain + span.gain > selections[span.endIndex].gain) {
      selections[span.endIndex] = {gain: before.gain + span.gain, spans: [...before.spans, span]};
    }
  }
  return selections.at(-1).spans;
}

/** Tells whether a passage names a clear action of its own after a pause for work, with nothing to tie it to the last. */
function isIndependentAction({actions, pauseSec, tokens}) {
  const isClear = ({score, isInferred}) => score >= MIN_CLEAR_ACTION_SCORE && !isInferred;
  return pauseSec >= MIN_WORK_PAUSE_SEC && tokens[0].word !== 'and' && actions.some(isClear);
}

/** Counts the clear actions that the title of a step would leave out. */
function countOmittedActions([first, ...rest]) {
  const clearActions = [first, ...rest]
    .flatMap(({actions}) => actions)
    .filter(({score}) => score >= MIN_CLEAR_ACTION_SCORE);
  // The title of an announced step takes no second action from another sentence, so such an action counts twice.
  const independentCount = isAnnouncedStep(first) ? rest.filter(isIndependentAction).length : 0;
  return Math.max(0, clearActions.length - MAX_TITLE_ACTION_COUNT) + 2 * independentCount;
}

function computeGain({startIndex, endIndex, pausing}, probability, passages) {
  const included = passages.slice(startIndex, endIndex);
  const instructionGains = included.map(
    (passage) =>
      interpolate(INSTRUCTION_GAINS, passage.pausing) *
      Math.max(passage.actionScore, passage.kinds.instruction - passage.kinds.chatter),
  );
  const omissionCost = interpolate(OMISSION_COSTS, pausing) * countOmittedActions(included);
  return probability - interpolate(MIN_STEP_PROBABILITIES, pausing) + getSum(instructionGains) - omissionCost;
}

/**
 * @returns {{startSec: number, endSec: number, mayHideStep: boolean}[]} In order; what lies between them is no part of
 *   the work. `mayHideStep` tells that an action inside the interval could also be a step of its own.
 */
export function segmentNarration(passages, durationSec, {passageModel, spanModel} = MODEL) {
  const roles = passages.map((_, index) => predictLabels(passageModel, listPassageFeatures(passages, index)));
  const spans = listSpans(passages, durationSec).map((span) => {
    const {step} = predictLabels(spanModel, listSpanFeatures(span, roles));
    return {...span, gain: computeGain(span, step, passages)};
  });
  const mayStartStep = ({actionScore, pausing}, {start}) =>
    actionScore >= MIN_ACTION_SCORE && start * pausing >= MIN_DOUBTFUL_START_PROBABILITY;
  const doubts = passages.map((passage, index) => mayStartStep(passage, roles[index]));
  return selectSpans(spans).map(({startIndex, endIndex, startSec, endSec}) => ({
    startSec,
    endSec,
    mayHideStep: doubts.slice(startIndex + 1, endIndex).includes(true),
  }));
}
