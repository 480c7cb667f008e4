import {isDoneWell, isUnconfirmed} from '../features/assessments/attempts/summary.js';

const MAX_SEGMENT_WEIGHT = 4;

export const VERDICT_STYLES = {
  done: {tone: 'success', icon: 'CheckCircle'},
  partly: {tone: 'warning', icon: 'CircleHalfFull'},
  missed: {tone: 'error', icon: 'CloseCircle'},
  out_of_order: {tone: 'order', icon: 'SwapHorizontal'},
};

/** Returns the tone, icon and message key of a scored attempt. A doubtful pass is never shown as a plain pass. */
export function getOutcome({passed, needsReview}) {
  if (!passed) {
    return {
      tone: 'error',
      icon: 'CloseCircle',
      messageKey: needsReview ? 'outcome.notPassedNeedsReview' : 'outcome.notPassed',
    };
  }
  return needsReview
    ? {tone: 'warning', icon: 'HelpCircleOutline', messageKey: 'outcome.passedNeedsReview'}
    : {tone: 'success', icon: 'CheckCircle', messageKey: 'outcome.passed'};
}

/** Splits `stepResults` into "Needs work", "Not yet certain" and "Done well", and omits an empty group. */
export function groupByVerdict(stepResults) {
  return [
    {messageKey: 'result.needsWork', stepResults: stepResults.filter(({verdict}) => verdict !== 'done')},
    {messageKey: 'result.unconfirmed', stepResults: stepResults.filter(isUnconfirmed)},
    {messageKey: 'result.doneWell', stepResults: stepResults.filter(isDoneWell)},
  ].filter((group) => group.stepResults.length > 0);
}

function createSegments(stepResults, getDurationSec) {
  const longestSec = Math.max(1, ...stepResults.map(getDurationSec));
  return stepResults.map((stepResult) => ({
    number: stepResult.index + 1,
    verdict: stepResult.verdict,
    tone: isUnconfirmed(stepResult) ? 'neutral' : VERDICT_STYLES[stepResult.verdict].tone,
    weight: Math.max(1, Math.round((MAX_SEGMENT_WEIGHT * getDurationSec(stepResult)) / longestSec)),
  }));
}

function getSpanSec(startSec, endSec) {
  return startSec === null || endSec === null ? 0 : endSec - startSec;
}

/**
 * Lists the steps in the SOP's order and in the order in which the trainee did them.
 *
 * @returns {{expert: Segment[], trainee: Segment[]}} A Segment is `{number, verdict, tone, weight}`, where `weight` is its
 *   relative duration from 1 to 4.
 */
export function createTimeline(stepResults) {
  const performedSteps = stepResults
    .filter(({verdict, traineeSec}) => verdict !== 'missed' && traineeSec !== null)
    .sort((first, second) => first.traineeSec - second.traineeSec);
  return {
    expert: createSegments(stepResults, ({startSec, endSec}) => getSpanSec(startSec, endSec)),
    trainee: createSegments(performedSteps, ({traineeSec, traineeEndSec}) => getSpanSec(traineeSec, traineeEndSec)),
  };
}
