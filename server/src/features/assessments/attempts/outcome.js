import {computeScore} from '../../../analysis/comparison/score.js';

function countCriticalMisses(stepResults) {
  return stepResults.filter(({isCritical, verdict}) => isCritical && verdict !== 'done').length;
}

function scoreSteps(stepResults) {
  return computeScore(stepResults.map(({verdict}) => verdict));
}

function findFailure(stepResults, passMark) {
  if (scoreSteps(stepResults) < passMark) {
    return 'not_passed';
  }
  return countCriticalMisses(stepResults) > 0 ? 'critical_step_missed' : null;
}

/**
 * The only definition of an attempt's outcome.
 * @param {{verdict: string, isCritical: boolean, needsReview: boolean}[]} stepResults No step of a confirmed result
 *   needs review.
 * @returns {'not_passed'|'critical_step_missed'|'needs_review'|'passed'}
 */
export function computeOutcome(stepResults, passMark) {
  const worstCase = stepResults.map((step) => (step.needsReview ? {...step, verdict: 'missed'} : step));
  return findFailure(stepResults, passMark) ?? (findFailure(worstCase, passMark) ? 'needs_review' : 'passed');
}

/** The columns of a scored attempt that follow from its verdicts. */
export function computeResultColumns(stepResults, {passMark, isConfirmed}) {
  const score = scoreSteps(stepResults);
  const criticalMissCount = countCriticalMisses(stepResults);
  return {
    score,
    passed: score >= passMark,
    outcome: computeOutcome(stepResults, passMark),
    criticalMissCount,
    needsReview: !isConfirmed && (criticalMissCount > 0 || stepResults.some((step) => step.needsReview)),
  };
}
