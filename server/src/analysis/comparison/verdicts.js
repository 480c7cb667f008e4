import {composeComment} from '../../base/strings/comments.js';
import {findAmbiguousIndexes, findLongestIncreasingSubsequence} from './order.js';

const hasTime = (finding) => finding.completeness !== 'missed' && typeof finding.traineeSec === 'number';

// When two orders explain the times equally well, a partial step is the misordered one, or else the step that came
// late: people forget a step and make up for it more often than they anticipate one.
const getOrderPriority = (findings, index) => (findings[index].completeness === 'done' ? findings.length : 0) + index;

function analyzeOrder(findings) {
  const timedIndexes = [...findings.keys()].filter((index) => hasTime(findings[index]));
  const times = timedIndexes.map((index) => findings[index].traineeSec);
  const priorities = timedIndexes.map((index) => getOrderPriority(findings, index));
  const toStepIndexes = (positions) => positions.map((position) => timedIndexes[position]);
  return {
    orderedIndexes: toStepIndexes(findLongestIncreasingSubsequence(times, priorities)),
    ambiguousIndexes: toStepIndexes(findAmbiguousIndexes(times)),
  };
}

function createOrderFact(index, {findings, steps, orderedIndexes}) {
  const {traineeSec} = findings[index];
  const createFact = (code, stepIndex) => ({code, stepNumber: stepIndex + 1, title: steps[stepIndex].title});
  const overtakingIndex = orderedIndexes.find((other) => other > index && findings[other].traineeSec < traineeSec);
  if (overtakingIndex !== undefined) {
    return createFact('too_late', overtakingIndex);
  }
  const overtakenIndex = orderedIndexes.findLast((other) => other < index && findings[other].traineeSec > traineeSec);
  return createFact('too_early', overtakenIndex);
}

/**
 * Adds `verdict` and an English `comment` to each finding.
 * A step outside the longest increasing subsequence of `traineeSec` is `out_of_order`,
 * unless it is `partly`. An ambiguous order, or a critical step that is not `done`, sets `needsReview`.
 *
 * @param {{completeness: 'done'|'partly'|'missed', traineeSec: ?number, facts: object[], needsReview: boolean}[]} findings
 * @param {{title: string, isCritical?: boolean}[]} steps One per finding, in the order of the SOP.
 */
export function createVerdicts(findings, steps) {
  if (findings.length !== steps.length) {
    throw new RangeError(`findings.length ${findings.length} does not match steps.length ${steps.length}`);
  }
  const {orderedIndexes, ambiguousIndexes} = analyzeOrder(findings);
  return findings.map((finding, index) => {
    const isMisordered = hasTime(finding) && !orderedIndexes.includes(index);
    const verdict = isMisordered && finding.completeness === 'done' ? 'out_of_order' : finding.completeness;
    const isCriticalFailure = Boolean(steps[index].isCritical) && verdict !== 'done';
    const orderFacts = isMisordered ? [createOrderFact(index, {findings, steps, orderedIndexes})] : [];
    const facts = [...orderFacts, ...finding.facts];
    return {
      ...finding,
      verdict,
      facts,
      comment: composeComment(facts, 'en'),
      needsReview: finding.needsReview || isCriticalFailure || ambiguousIndexes.includes(index),
    };
  });
}
