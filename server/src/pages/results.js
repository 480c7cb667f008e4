import {isDoneWell, isUnconfirmed} from '../features/assessments/attempts/summary.js';

const MAX_SEGMENT_WEIGHT = 4;

export const VERDICT_STYLES = {
  done: {tone: 'success', icon: 'CheckCircle'},
  partly: {tone: 'warning', icon: 'CircleHalfFull'},
  missed: {tone: 'error', icon: 'CloseCircle'},
  out_of_order: {tone: 'order', icon: 'SwapHorizontal'},
};

const OUTCOME_STYLES = {
  not_passed: {tone: 'error', icon: 'CloseCircle'},
  critical_step_missed: {tone: 'error', icon: 'ShieldAlertOutline'},
  needs_review: {tone: 'warning', icon: 'HelpCircleOutline'},
  passed: {tone: 'success', icon: 'CheckCircle'},
};

/** Returns the tone, icon and message key of a scored attempt. */
export function getOutcome({outcome}) {
  return {...OUTCOME_STYLES[outcome], messageKey: `outcome.${outcome}`};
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
export function createTimeline(stepResults, workOrder) {
  const performedSteps = workOrder.map((id) => stepResults.find(({stepId}) => stepId === id));
  return {
    expert: createSegments(stepResults, ({startSec, endSec}) => getSpanSec(startSec, endSec)),
    trainee: createSegments(performedSteps, ({traineeSec, traineeEndSec}) => getSpanSec(traineeSec, traineeEndSec)),
  };
}
