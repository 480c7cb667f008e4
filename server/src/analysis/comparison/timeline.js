import {alignSteps} from './alignment/alignSteps.js';
import {createSegmentTable} from './alignment/segmentTable.js';
import {hasTimes} from './picture/scoredFrames.js';

// Costs of skipping and of starting a step, in natural logarithms of odds.
const SKIP_COST = 3.4;
const MID_SENTENCE_COST = 3;
// The more a trainee talks, the likelier it is that some sentence fits a step by chance.
const SENTENCE_COUNT_COST_WEIGHT = 1.5;
// Every interval has frames, so a segment that starts at a frame is weaker evidence than one that starts at a sentence.
const FRAME_COST = 2.5;

// An attempt may be shorter because the trainee is quick or because steps are missing. This splits the difference.
const PACE_EXPONENT = 0.5;

/** Returns how long each step should take in `attempt`, or null for a step without times. */
export function listExpectedSecs(steps, reference, attempt) {
  const pace = (attempt.durationSec / reference.durationSec) ** PACE_EXPONENT;
  return steps.map((step) => (hasTimes(step) ? pace * (step.endSec - step.startSec) : null));
}

/** Merges statements and frames into one sequence. Each lasts until the next, so a segment has no gaps. */
function listObservations({statements, scoredFrames, stepCount, durationSec}) {
  const sentenceCount = statements.filter(({startsSentence}) => startsSentence).length;
  const sentenceCountCost = SENTENCE_COUNT_COST_WEIGHT * Math.log(Math.max(1, sentenceCount / stepCount));
  const observations = [
    ...statements.map((statement) => ({
      statement,
      timeSec: statement.startSec,
      stepScores: statement.stepScores,
      startCost: (statement.startCost ?? sentenceCountCost) + (statement.startsSentence ? 0 : MID_SENTENCE_COST),
    })),
    ...scoredFrames.map((frame) => ({
      frame,
      timeSec: frame.timeSec,
      stepScores: frame.stepScores,
      startCost: FRAME_COST,
    })),
  ].sort((first, second) => first.timeSec - second.timeSec);
  const startSecs = observations.map(({frame, timeSec}, index) =>
    frame ? ((observations[index - 1]?.timeSec ?? 0) + timeSec) / 2 : timeSec,
  );
  return observations.map((observation, index) => ({
    ...observation,
    startSec: startSecs[index],
    endSec: Math.max(startSecs[index], startSecs[index + 1] ?? durationSec),
  }));
}

/**
 * @typedef {object} Location The part of the attempt that belongs to one step.
 * @property {?number} startSec Null if the step was not found.
 * @property {?number} endSec
 * @property {import('./narration/statements.js').Statement[]} statements
 * @property {import('./picture/scoredFrames.js').ScoredFrame[]} scoredFrames
 * @property {number} margin The log odds of this result against the next best: in order, moved or skipped.
 */

/**
 * Finds when each step is worked on, from the narration and the picture together.
 * A statement may bring its own `startCost`.
 * @returns {Location[]}
 */
export function locateSteps({expectedSecs, recording, statements, scoredFrames, skipCost = SKIP_COST}) {
  const observations = listObservations({
    statements,
    scoredFrames,
    stepCount: expectedSecs.length,
    durationSec: recording.durationSec,
  });
  const table = createSegmentTable({observations, expectedSecs, markerSecs: recording.markerSecs, skipCost});
  return alignSteps(table).map(({segment, margin}) => {
    const members = segment ? observations.slice(segment.start, segment.end) : [];
    return {
      startSec: members[0]?.startSec ?? null,
      endSec: members.at(-1)?.endSec ?? null,
      statements: members.flatMap(({statement}) => statement ?? []),
      scoredFrames: members.flatMap(({frame}) => frame ?? []),
      margin,
    };
  });
}
