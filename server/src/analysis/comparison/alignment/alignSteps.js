import {computePrefixScores, computeSuffixScores, findBestPath, findBestSegment} from './segmentation.js';

// Scores and costs are natural logarithms of odds.
const MOVE_COST = 3.8;
const MAX_PASS_COUNT = 4;

/** A position is in order if it has no earlier step after it and no later step before it, moved steps aside. */
function isInOrder(stepIndex, position, otherSteps, movedSteps) {
  return otherSteps.every(
    (otherStep, otherPosition) => movedSteps.has(otherStep) || otherStep < stepIndex === otherPosition < position,
  );
}

/** Scores three hypotheses about one step, with the other steps in their current order: in order, moved and skipped. */
function scoreHypotheses(table, stepIndex, {order, movedSteps}) {
  const otherSteps = order.filter((otherStep) => otherStep !== stepIndex);
  const prefixRows = computePrefixScores(table, otherSteps);
  const suffixRows = computeSuffixScores(table, otherSteps);
  const best = {inOrder: {score: -Infinity}, moved: {score: -Infinity}};
  prefixRows.forEach((prefixRow, position) => {
    const hypothesis = isInOrder(stepIndex, position, otherSteps, movedSteps) ? 'inOrder' : 'moved';
    const cost = hypothesis === 'moved' ? MOVE_COST : 0;
    const score = findBestSegment(table, stepIndex, prefixRow, suffixRows[position]).score - cost;
    if (score > best[hypothesis].score) {
      best[hypothesis] = {score, order: otherSteps.toSpliced(position, 0, stepIndex)};
    }
  });
  return {...best, skipped: {score: suffixRows[0][0] - table.skipCost}};
}

function computeMargin(hypotheses) {
  const [bestScore, secondScore] = Object.values(hypotheses)
    .map(({score}) => score)
    .sort((first, second) => second - first);
  return bestScore - secondScore;
}

const computeMoveGain = ({inOrder, moved, skipped}) => moved.score - Math.max(inOrder.score, skipped.score);

function repositionStep(sequence, stepIndex, hypotheses) {
  const otherMovedSteps = [...sequence.movedSteps].filter((movedStep) => movedStep !== stepIndex);
  return computeMoveGain(hypotheses) > 0
    ? {order: hypotheses.moved.order, movedSteps: new Set([...otherMovedSteps, stepIndex])}
    : {order: hypotheses.inOrder.order, movedSteps: new Set(otherMovedSteps)};
}

/**
 * Finds the part of the attempt that belongs to each step. It starts from the order of the SOP, and moves a step only
 * when the evidence for the move outweighs `MOVE_COST`.
 *
 * @param {import('./segmentation.js').SegmentTable} table With at least 1 observation.
 * @returns {{segment: ?{start: number, end: number}, margin: number}[]} Per step: its observations (null if skipped),
 *   and by how much its best hypothesis beats the second best.
 */
export function alignSteps(table) {
  const stepIndexes = [...table.scores.keys()];
  let sequence = {order: stepIndexes, movedSteps: new Set()};
  let hypothesesByStep;
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    hypothesesByStep = stepIndexes.map((stepIndex) => scoreHypotheses(table, stepIndex, sequence));
    const gains = hypothesesByStep.map(computeMoveGain);
    const changedSteps = stepIndexes
      .filter((stepIndex) => gains[stepIndex] > 0 !== sequence.movedSteps.has(stepIndex))
      .sort((first, second) => gains[second] - gains[first]);
    if (changedSteps.length === 0) {
      break;
    }
    for (const stepIndex of changedSteps) {
      sequence = repositionStep(sequence, stepIndex, scoreHypotheses(table, stepIndex, sequence));
    }
  }
  const segments = findBestPath(table, sequence.order);
  return stepIndexes.map((stepIndex) => ({
    segment: segments.get(stepIndex) ?? null,
    margin: computeMargin(hypothesesByStep[stepIndex]),
  }));
}
